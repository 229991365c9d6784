import { upsertById } from '../collections/entity';
import type { MonthlyLists } from '../collections/monthlyLists';
import { getMonth } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import type { Book, BookPass } from './book';
import {
  calculateBookProgress,
  findReplayedRecord,
  listLatestRecords,
  listPassProgress,
  type BookProgress,
} from './bookProgress';
import type { PassCoverage } from './coverage';
import type { ReplayedRecord } from './passReplay';
import { appendEntries, type ProgressEntry } from './progressEntry';

/** How many records of each pass a prefill looks back on. */
const RECENT_RECORD_COUNT = 20;

/** The record that the amount field adds its entries to. It need not be stored yet. */
export interface AmountTarget {
  record: StudyRecord;
  /** All records, `record` included. */
  records: MonthlyLists<StudyRecord>;
  progress: BookProgress;
  /** The coverage that the entries apply to. It excludes the records after `record`. */
  coverage: PassCoverage;
  /** The saved entries that the field edits, if any. */
  storedEntries?: readonly ProgressEntry[];
}

/** `upsertItem` would search every month for a new `record`, on each keystroke. */
function upsertInMonth(records: MonthlyLists<StudyRecord>, record: StudyRecord) {
  const month = getMonth(record.date);
  return { ...records, [month]: upsertById(records[month] ?? [], record) };
}

/** `storedRecords` must not hold `baseRecord` in another month. */
export function createAmountTarget(
  storedRecords: MonthlyLists<StudyRecord>,
  book: Book,
  pass: BookPass,
  baseRecord: StudyRecord,
): AmountTarget {
  const record = { ...baseRecord, bookId: book.id, bookPassId: pass.id };
  const records = upsertInMonth(storedRecords, record);
  const progress = calculateBookProgress(book, records, pass);
  const { coverage } = findReplayedRecord(progress, record)?.change ?? progress;
  return { record, records, progress, coverage };
}

export function addRecordEntries(
  record: StudyRecord,
  entries: readonly ProgressEntry[],
): StudyRecord {
  return { ...record, progressEntries: appendEntries(record.progressEntries, entries) };
}

/** Returns the progress that saving `entries` would give. */
export function previewProgress(
  { record, records, progress: { book, pass } }: AmountTarget,
  entries: readonly ProgressEntry[],
): BookProgress {
  return calculateBookProgress(
    book,
    upsertInMonth(records, addRecordEntries(record, entries)),
    pass,
  );
}

/** Returns the latest records of `book`, newest pass first. */
export function listRecentRecords(
  book: Book,
  records: MonthlyLists<StudyRecord>,
): ReplayedRecord[] {
  return listPassProgress([book], records)
    .reverse()
    .flatMap(progress => listLatestRecords(progress, RECENT_RECORD_COUNT));
}
