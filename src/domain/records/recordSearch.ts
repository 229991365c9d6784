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

/**
 * Returns the key of each record's note. One call converts them all, a line each, which costs less
 * than a call per note. Cached, because each typed character searches every note again.
 */
const listNoteKeys = memoizeByIdentity((records: readonly StudyRecord[]) =>
  toSearchKey(records.map(({ note }) => note.replaceAll('\n', ' ')).join('\n')).split('\n'),
);

function listMatchingIds(entries: readonly { id: string; key: string }[], word: string): string[] {
  return entries.filter(({ key }) => key.includes(word)).map(({ id }) => id);
}

/** Returns a filter for the records with each word of `query` in their note, subject name or book title. */
export function createRecordSearch(
  { subjects, books }: Pick<AppData, 'subjects' | 'books'>,
  query: string,
) {
  const subjectKeys = subjects.map(({ id, name }) => ({ id, key: toSearchKey(name) }));
  const bookKeys = books.map(({ id, title }) => ({ id, key: toSearchKey(title) }));
  const terms = (toSearchKey(query).match(/\S+/g) ?? []).map(word => ({
    word,
    subjectIds: listMatchingIds(subjectKeys, word),
    bookIds: listMatchingIds(bookKeys, word),
  }));

  return (records: readonly StudyRecord[]) => {
    const noteKeys = terms.length > 0 ? listNoteKeys(records) : [];
    return records.filter(({ subjectId, bookId }, index) =>
      terms.every(
        ({ word, subjectIds, bookIds }) =>
          noteKeys[index]?.includes(word) ||
          subjectIds.includes(subjectId) ||
          (bookId !== null && bookIds.includes(bookId)),
      ),
    );
  };
}
