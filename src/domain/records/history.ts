import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists } from '../collections/monthlyLists';
import { isInRange, type DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { createRecordMatcher } from './recordSearch';
import { sortRecordsByStart, sumRecordMinutes, type StudyRecord } from './studyRecord';

export interface HistoryFilter {
  /** See `createRecordMatcher`. */
  query: string;
  subjectId: string | null;
  bookId: string | null;
  range?: DateRange;
}

export interface HistoryDay {
  date: LocalDate;
  records: readonly StudyRecord[];
  totalMinutes: number;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = { query: '', subjectId: null, bookId: null };

function createHistoryDay(date: LocalDate, records: readonly StudyRecord[]): HistoryDay {
  return { date, records, totalMinutes: sumRecordMinutes(records) };
}

const listMonthDays = memoizeByIdentity((monthRecords: readonly StudyRecord[]) =>
  Array.from(
    groupBy(monthRecords, record => record.date),
    ([date, dayRecords]) => createHistoryDay(date, sortRecordsByStart(dayRecords).reverse()),
  ).sort((first, second) => compareByDate(second, first)),
);

/** Returns the records that match `filter`, grouped by day. Days and records are newest first. */
export function listHistoryDays(
  { records, ...namedEntities }: Pick<AppData, 'records' | 'subjects' | 'books'>,
  { query, subjectId, bookId, range }: HistoryFilter,
): HistoryDay[] {
  const monthDays = getMonthLists(records, range).reverse().flatMap(listMonthDays);
  const days = range ? monthDays.filter(day => isInRange(day.date, range)) : monthDays;
  if (query === '' && subjectId === null && bookId === null) {
    return days;
  }
  const matchesQuery = createRecordMatcher(namedEntities, query);
  const isMatch = (record: StudyRecord) =>
    (subjectId === null || record.subjectId === subjectId) &&
    (bookId === null || record.bookId === bookId) &&
    matchesQuery(record);
  return days
    .map(day => createHistoryDay(day.date, day.records.filter(isMatch)))
    .filter(day => day.records.length > 0);
}
