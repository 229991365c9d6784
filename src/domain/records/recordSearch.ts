import type { AppData } from '../appData';
import { memoizeByIdentity } from '../collections/memoize';
import type { StudyRecord } from './studyRecord';

/** The accents of Latin letters. Japanese voicing marks are outside this block, and stay. */
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES = /[‘’ʼ`´′]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

/** Ignores case, width, accents, the kind of apostrophe, and hiragana against katakana. */
function toSearchKey(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Cached, because each typed character searches every note again. */
const getNoteKey = memoizeByIdentity(({ note }: StudyRecord) => toSearchKey(note));

/** Returns a test of whether each word of `query` is in a record's note, subject name or book title. */
export function createRecordMatcher(
  { subjects, books }: Pick<AppData, 'subjects' | 'books'>,
  query: string,
) {
  const words = toSearchKey(query).match(/\S+/g) ?? [];
  const subjectKeys = new Map(subjects.map(({ id, name }) => [id, toSearchKey(name)]));
  const bookKeys = new Map<string | null, string>(
    books.map(({ id, title }) => [id, toSearchKey(title)]),
  );

  return (record: StudyRecord) =>
    words.every(
      word =>
        subjectKeys.get(record.subjectId)?.includes(word) ||
        bookKeys.get(record.bookId)?.includes(word) ||
        (record.note !== '' && getNoteKey(record).includes(word)),
    );
}
