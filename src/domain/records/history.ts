import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists } from '../collections/monthlyLists';
import { isInRange, type DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { createRecordSearch } from './recordSearch';
import { sortRecordsByStart, sumRecordMinutes, type StudyRecord } from './studyRecord';

export interface HistoryFilter {
  /** See `createRecordSearch`. */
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

/** Keeps the order of `records`. */
function groupIntoDays(records: readonly StudyRecord[]): HistoryDay[] {
  return Array.from(
    groupBy(records, record => record.date),
    ([date, dayRecords]) => ({
      date,
      records: dayRecords,
      totalMinutes: sumRecordMinutes(dayRecords),
    }),
  );
}

const listMonthDays = memoizeByIdentity((monthRecords: readonly StudyRecord[]) =>
  groupIntoDays(monthRecords)
    .map(day => ({ ...day, records: sortRecordsByStart(day.records).reverse() }))
    .sort((first, second) => compareByDate(second, first)),
);

const sortNewestFirst = memoizeByIdentity((monthRecords: readonly StudyRecord[]) =>
  listMonthDays(monthRecords).flatMap(day => day.records),
);

/** Returns a function that lists one month's days with only their matching records. */
function createMonthFilter(
  namedEntities: Pick<AppData, 'subjects' | 'books'>,
  { query, subjectId, bookId }: HistoryFilter,
) {
  const searchRecords = createRecordSearch(namedEntities, query);
  const isMatch = (record: StudyRecord) =>
    (subjectId === null || record.subjectId === subjectId) &&
    (bookId === null || record.bookId === bookId);

  return (monthRecords: readonly StudyRecord[]) =>
    groupIntoDays(searchRecords(sortNewestFirst(monthRecords)).filter(isMatch));
}

/** Returns the records that match `filter`, grouped by day. Days and records are newest first. */
export function listHistoryDays(
  data: Pick<AppData, 'records' | 'subjects' | 'books'>,
  filter: HistoryFilter,
): HistoryDay[] {
  const { query, subjectId, bookId, range } = filter;
  const isFiltered = query !== '' || subjectId !== null || bookId !== null;
  const days = getMonthLists(data.records, range)
    .reverse()
    .flatMap(isFiltered ? createMonthFilter(data, filter) : listMonthDays);
  return range ? days.filter(day => isInRange(day.date, range)) : days;
}
