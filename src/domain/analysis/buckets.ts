import type { MonthlyLists } from '../collections/monthlyLists';
import {
  countDaysInRange,
  getMonthRange,
  intersectRanges,
  isInRange,
  listUnitRanges,
  type DateRange,
} from '../dates/dateRange';
import { addDays, getMonth, type LocalDate, type Weekday } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { calculateRangeTotal, listStudyDays, type StudyTotal } from '../records/studyTotals';
import { getPeriodRange, subtractPeriod, type CalendarPeriodKind, type Period } from './period';
import type { AnalysisScope } from './scope';

/** The length of time that one bar covers. */
type BucketUnit = 'day' | CalendarPeriodKind;

interface Bucket extends StudyTotal {
  /** The part of one unit that is in the period. */
  range: DateRange;
}

interface RunningTotal {
  /** Null after today. */
  minutes: number | null;
  /** At the same point of the prior period; null if that is before the first record. */
  priorMinutes: number | null;
}

/** The longest period that each unit divides. A summer holiday still has a bar per day. */
const MAX_DAY_COUNTS = { day: 45, week: 182, month: 731 };

export function getBucketUnit({ kind, range }: Period): BucketUnit {
  const units = kind === 'all' ? (['month'] as const) : (['day', 'week', 'month'] as const);
  return units.find(unit => countDaysInRange(range) <= MAX_DAY_COUNTS[unit]) ?? 'year';
}

/** Divides `period` by its unit. Units with no record are included. */
export function listBuckets(
  records: MonthlyLists<StudyRecord>,
  period: Period,
  weekStartsOn: Weekday,
): Bucket[] {
  const unit = getBucketUnit(period);
  return listUnitRanges(period.range, date => getPeriodRange(unit, date, weekStartsOn))
    .map(unitRange => intersectRanges(unitRange, period.range))
    .map(range => ({ range, ...calculateRangeTotal(records, range) }));
}

/** Returns the date of the prior period that corresponds to the end of `range`, or to today in it. */
function getPriorEndDate(range: DateRange, { period, today }: AnalysisScope): LocalDate {
  if (isInRange(today, range)) {
    return subtractPeriod(today, period);
  }
  const date = subtractPeriod(range.endDate, period);
  const isMonthEnd =
    period.kind === 'year' || (period.kind === 'month' && range.endDate === period.range.endDate);
  // The corresponding month can be longer.
  return isMonthEnd ? getMonthRange(getMonth(date)).endDate : date;
}

/** Adds to each of `buckets` the period's total at its end, or so far if it contains today. */
export function listRunningTotals<Item extends Pick<Bucket, 'range' | 'totalMinutes'>>(
  scope: AnalysisScope,
  buckets: readonly Item[],
): (Item & RunningTotal)[] {
  const { records, period, historyRange, today } = scope;
  const remainingPriorDays = listStudyDays(records, {
    startDate: subtractPeriod(period.range.startDate, period),
    endDate: addDays(period.range.startDate, -1),
  }).values();
  let priorDay = remainingPriorDays.next().value;
  let minutes = 0;
  let priorMinutes = 0;

  return buckets.map(bucket => {
    const priorEndDate = getPriorEndDate(bucket.range, scope);
    minutes += bucket.totalMinutes;
    while (priorDay && priorDay.date <= priorEndDate) {
      priorMinutes += priorDay.totalMinutes;
      priorDay = remainingPriorDays.next().value;
    }
    return {
      ...bucket,
      minutes: bucket.range.startDate <= today ? minutes : null,
      priorMinutes: priorEndDate >= historyRange.startDate ? priorMinutes : null,
    };
  });
}
