import { groupBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import {
  countDaysInRange,
  getElapsedRange,
  getMonthRange,
  getYearRange,
  listUnitRanges,
  type DateRange,
} from '../dates/dateRange';
import { getMonth, type LocalDate } from '../dates/localDate';
import { getHistoryRange } from '../records/recordSelection';
import type { StudyRecord } from '../records/studyRecord';
import {
  calculateRangeTotal,
  listStudyDays,
  sumDayTotals,
  type StudyTotal,
} from '../records/studyTotals';
import { getComparisonRange, type Period } from './period';

/** The length of time that one bar covers. */
export type BucketUnit = 'day' | 'month' | 'year';

export interface Bucket extends StudyTotal {
  range: DateRange;
}

export interface PeriodSummary {
  totalMinutes: number;
  /** Over the days of the period up to today. */
  dailyAverageMinutes: number;
  /** Against `getComparisonRange`. Null if no record is older than the period. */
  changeMinutes: number | null;
}

export interface SubjectShare {
  subjectId: string;
  minutes: number;
  /** From 0 to 1. */
  ratio: number;
}

const MAX_DAY_COUNT_FOR_MONTH_UNIT = 731;

/** The dates of one unit share their first `prefixLength` characters. */
const UNITS: Record<BucketUnit, { prefixLength: number; getRange(date: LocalDate): DateRange }> = {
  day: {
    prefixLength: 'YYYY-MM-DD'.length,
    getRange: date => ({ startDate: date, endDate: date }),
  },
  month: { prefixLength: 'YYYY-MM'.length, getRange: date => getMonthRange(getMonth(date)) },
  year: { prefixLength: 'YYYY'.length, getRange: getYearRange },
};

export function getBucketUnit({ kind, range }: Period): BucketUnit {
  if (kind === 'week' || kind === 'month') {
    return 'day';
  }
  return countDaysInRange(range) <= MAX_DAY_COUNT_FOR_MONTH_UNIT ? 'month' : 'year';
}

/** Returns one total for each `unit` that overlaps `range`, including those with no record. */
export function listBuckets(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
  unit: BucketUnit,
): Bucket[] {
  const { prefixLength, getRange } = UNITS[unit];
  const getKey = (date: LocalDate) => date.slice(0, prefixLength);
  const daysByKey = groupBy(listStudyDays(records, range), day => getKey(day.date));
  return listUnitRanges(range, getRange).map(unitRange => ({
    range: unitRange,
    ...sumDayTotals(daysByKey.get(getKey(unitRange.startDate)) ?? []),
  }));
}

function calculatePriorMinutes(
  records: MonthlyLists<StudyRecord>,
  { kind, range }: Period,
  today: LocalDate,
): number | null {
  if (kind === 'all' || getHistoryRange(records, today).startDate >= range.startDate) {
    return null;
  }
  return calculateRangeTotal(records, getComparisonRange(kind, range, today)).totalMinutes;
}

export function summarizePeriod(
  records: MonthlyLists<StudyRecord>,
  period: Period,
  today: LocalDate,
): PeriodSummary {
  const { totalMinutes } = calculateRangeTotal(records, period.range);
  const elapsedDayCount = countDaysInRange(getElapsedRange(period.range, today));
  const priorMinutes = calculatePriorMinutes(records, period, today);

  return {
    totalMinutes,
    dailyAverageMinutes: totalMinutes / Math.max(1, elapsedDayCount),
    changeMinutes: priorMinutes === null ? null : totalMinutes - priorMinutes,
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
