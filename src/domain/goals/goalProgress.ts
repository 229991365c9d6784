import type { MonthlyLists } from '../collections/monthlyLists';
import {
  countDaysInRange,
  getTrailingRange,
  getWeekRange,
  listDates,
  listUnitRanges,
  type DateRange,
} from '../dates/dateRange';
import type { LocalDate, Weekday } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { calculateRangeTotal } from '../records/studyTotals';
import { getTargetMinutes, type MinutesGoal } from './goal';

export interface GoalContext {
  records: MonthlyLists<StudyRecord>;
  today: LocalDate;
  weekStartsOn: Weekday;
}

/** The study time of one day or one week of a goal. */
interface GoalResult {
  range: DateRange;
  doneMinutes: number;
  /** 0 if `range` has no target. */
  targetMinutes: number;
  /** `doneMinutes / targetMinutes`, or 0 without a target; 1 or more means that the goal is met. */
  ratio: number;
}

export interface GoalProgress extends GoalResult {
  remainingMinutes: number;
  /** Includes today. */
  remainingDayCount: number;
  /** `remainingMinutes / remainingDayCount`, rounded up. */
  requiredDailyMinutes: number;
}

function getGoalRange(goal: MinutesGoal, date: LocalDate, weekStartsOn: Weekday): DateRange {
  return goal.kind === 'weeklyMinutes'
    ? getWeekRange(date, weekStartsOn)
    : { startDate: date, endDate: date };
}

/** Returns the last target in `range`. A week that ends paused keeps it only if it is met. */
function getRangeTarget(goal: MinutesGoal, range: DateRange, doneMinutes: number): number {
  const targets = listDates(range).map(date => getTargetMinutes(goal, date));
  const lastTarget = targets.filter(minutes => minutes > 0).at(-1) ?? 0;
  const endsPaused = targets.at(-1) === 0;
  return endsPaused && doneMinutes < lastTarget ? 0 : lastTarget;
}

function calculateResult(
  goal: MinutesGoal,
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): GoalResult {
  const { totalMinutes, minutesBySubjectId } = calculateRangeTotal(records, range);
  const doneMinutes =
    goal.subjectId === null ? totalMinutes : (minutesBySubjectId.get(goal.subjectId) ?? 0);
  const targetMinutes = getRangeTarget(goal, range, doneMinutes);
  return { range, doneMinutes, targetMinutes, ratio: targetMinutes && doneMinutes / targetMinutes };
}

/** Returns the progress of `goal` in the current day or week. */
export function calculateGoalProgress(
  goal: MinutesGoal,
  { records, today, weekStartsOn }: GoalContext,
): GoalProgress {
  const result = calculateResult(goal, records, getGoalRange(goal, today, weekStartsOn));
  const remainingMinutes = Math.max(0, result.targetMinutes - result.doneMinutes);
  const remainingDayCount = countDaysInRange({ ...result.range, startDate: today });
  return {
    ...result,
    remainingMinutes,
    remainingDayCount,
    requiredDailyMinutes: Math.ceil(remainingMinutes / remainingDayCount),
  };
}

/** Returns the last `resultCount` days or weeks, ending with the current one. */
export function listRecentResults(
  goal: MinutesGoal,
  { records, today, weekStartsOn }: GoalContext,
  resultCount: number,
): GoalResult[] {
  const getRange = (date: LocalDate) => getGoalRange(goal, date, weekStartsOn);
  const currentRange = getRange(today);
  const recentRange = getTrailingRange(
    currentRange.endDate,
    resultCount * countDaysInRange(currentRange),
  );
  return listUnitRanges(recentRange, getRange).map(range => calculateResult(goal, records, range));
}
