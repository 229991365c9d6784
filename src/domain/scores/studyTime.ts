import type { MonthlyLists } from '../collections/monthlyLists';
import { addDays, type LocalDate } from '../dates/localDate';
import { getHistoryRange } from '../records/recordSelection';
import type { StudyRecord } from '../records/studyRecord';
import { calculateRangeTotal, type StudyTotal } from '../records/studyTotals';
import type { Test } from './score';

/** Returns the last of `tests` (oldest first) that has the type of `test` and was taken before it. */
export function findLastTakenTest(
  tests: readonly Test[],
  test: Test,
  today: LocalDate,
): Test | undefined {
  return tests
    .filter(({ type, date }) => type === test.type && date < test.date && date <= today)
    .at(-1);
}

/**
 * Sums the records from the day after `previousTest` (default: the first record) through the date
 * of `test`, so that a day counts toward one test only.
 */
export function calculateStudyTimeBetween(
  records: MonthlyLists<StudyRecord>,
  previousTest: Test | undefined,
  test: Test,
): StudyTotal {
  const startDate = previousTest
    ? addDays(previousTest.date, 1)
    : getHistoryRange(records, test.date).startDate;
  return calculateRangeTotal(records, { startDate, endDate: test.date });
}
