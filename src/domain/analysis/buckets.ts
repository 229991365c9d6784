import type { MonthlyLists } from '../collections/monthlyLists';
import {
  countDaysInRange,
  intersectRanges,
  isInRange,
  listUnitRanges,
  type DateRange,
} from '../dates/dateRange';
import { addDays, type Weekday } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { calculateRangeTotal, type StudyTotal } from '../records/studyTotals';
import { getComparisonRange, getPeriodRange, type CalendarPeriodKind, type Period } from './period';
import { hasPriorPeriod } from './periodTotals';
import type { AnalysisScope } from './scope';

/** The length of time that one bar covers. */
export type BucketUnit = 'day' | CalendarPeriodKind;

export interface Bucket extends StudyTotal {
  /** The part of one unit that is in the period. */
  range: DateRange;
}

export interface RunningTotal {
  /** Null after today. */
  minutes: number | null;
  /** At the same point of the prior period; null if there is none. */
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

/** Adds to each of `buckets` the period's total at its end, or so far if it contains today. */
export function listRunningTotals<Item extends Pick<Bucket, 'range' | 'totalMinutes'>>(
  scope: AnalysisScope,
  buckets: readonly Item[],
): (Item & RunningTotal)[] {
  const { records, period, today } = scope;
  const hasPrior = hasPriorPeriod(scope);
  let minutes = 0;
  let priorMinutes = 0;
  let priorStartDate = getComparisonRange(period, today).startDate;

  function getComparisonDate(range: DateRange) {
    if (isInRange(today, range)) {
      return today;
    }
    // The end of a period compares with all of the prior one, which can be a longer month.
    return range.endDate === period.range.endDate ? addDays(range.endDate, 1) : range.endDate;
  }

  return buckets.map(bucket => {
    const { endDate } = getComparisonRange(period, getComparisonDate(bucket.range));
    minutes += bucket.totalMinutes;
    priorMinutes += calculateRangeTotal(records, {
      startDate: priorStartDate,
      endDate,
    }).totalMinutes;
    priorStartDate = addDays(endDate, 1);
    return {
      ...bucket,
      minutes: bucket.range.startDate <= today ? minutes : null,
      priorMinutes: hasPrior ? priorMinutes : null,
    };
  });
}
