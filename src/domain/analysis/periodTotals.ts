import { sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import { countDaysInRange, type DateRange } from '../dates/dateRange';
import type { StudyRecord } from '../records/studyRecord';
import { calculateRangeTotal, listStudyDays } from '../records/studyTotals';
import { getComparisonRange } from './period';
import type { AnalysisScope } from './scope';

export interface PeriodSummary {
  totalMinutes: number;
  /** The length of the scope's `countedRange`. */
  dayCount: number;
  studyDayCount: number;
  dailyAverageMinutes: number;
  bestDayMinutes: number;
  /** Against `getComparisonRange`. Null if that range ends before the first record. */
  changeMinutes: number | null;
}

interface SubjectShare {
  subjectId: string;
  minutes: number;
  /** From 0 to 1. */
  ratio: number;
}

export function summarizePeriod(scope: AnalysisScope): PeriodSummary {
  const dayMinutes = listStudyDays(scope.records, scope.countedRange).map(day => day.totalMinutes);
  const totalMinutes = sumBy(dayMinutes, minutes => minutes);
  const dayCount = countDaysInRange(scope.countedRange);
  const priorRange = getComparisonRange(scope.period, scope.today);
  return {
    totalMinutes,
    dayCount,
    studyDayCount: dayMinutes.length,
    dailyAverageMinutes: totalMinutes / Math.max(1, dayCount),
    bestDayMinutes: Math.max(0, ...dayMinutes),
    changeMinutes:
      priorRange.endDate < scope.historyRange.startDate
        ? null
        : totalMinutes - calculateRangeTotal(scope.records, priorRange).totalMinutes,
  };
}

/** Returns the subjects that have time in `range`, largest first. */
export function listSubjectShares(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): SubjectShare[] {
  const { totalMinutes, minutesBySubjectId } = calculateRangeTotal(records, range);
  return Array.from(minutesBySubjectId, ([subjectId, minutes]) => ({
    subjectId,
    minutes,
    ratio: minutes / totalMinutes,
  })).sort((first, second) => second.minutes - first.minutes);
}
