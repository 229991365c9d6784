import type { MonthlyLists } from '../collections/monthlyLists';
import { selectItemsInRange } from '../collections/selectItemsInRange';
import { intersectRanges, type DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { getHistoryRange, selectSubjectRecords } from '../records/recordSelection';
import type { StudyRecord } from '../records/studyRecord';
import type { Period } from './period';

interface AnalysisFilter {
  period: Period;
  /** Null selects all subjects. */
  subjectId: string | null;
}

/** The selection that every figure of Analysis reports on. */
export interface AnalysisScope extends AnalysisFilter {
  today: LocalDate;
  /** From the first record of any subject to today. */
  historyRange: DateRange;
  /** The dates of the period that are in `historyRange`. Averages divide by these. */
  countedRange: DateRange;
  /** The records of `subjectId` in `historyRange`. */
  records: MonthlyLists<StudyRecord>;
}

export function createAnalysisScope(
  allRecords: MonthlyLists<StudyRecord>,
  { period, subjectId }: AnalysisFilter,
  today: LocalDate,
): AnalysisScope {
  const historyRange = getHistoryRange(allRecords, today);
  return {
    period,
    subjectId,
    today,
    historyRange,
    countedRange: intersectRanges(period.range, historyRange),
    records: selectItemsInRange(selectSubjectRecords(allRecords, subjectId), historyRange),
  };
}
