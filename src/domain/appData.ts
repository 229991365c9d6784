import type { Book } from './books/book';
import type { MonthlyLists } from './collections/monthlyLists';
import type { Goal } from './goals/goal';
import type { Plan, PlanSeries } from './plans/plan';
import type { StudyRecord } from './records/studyRecord';
import type { Test, TestResult } from './scores/score';
import { DEFAULT_SETTINGS, type Settings } from './settings/settings';
import type { Subject } from './subjects/subject';
import type { TimerSession } from './timer/timerSession';

/** Everything that is persisted. Totals, streaks, quota days and plan occurrences derive from it. */
export interface AppData {
  subjects: readonly Subject[];
  records: MonthlyLists<StudyRecord>;
  plans: MonthlyLists<Plan>;
  planSeries: readonly PlanSeries[];
  books: readonly Book[];
  goals: readonly Goal[];
  tests: readonly Test[];
  testResults: readonly TestResult[];
  settings: Settings;
  timerSession: TimerSession | null;
}

export const EMPTY_APP_DATA: AppData = {
  subjects: [],
  records: {},
  plans: {},
  planSeries: [],
  books: [],
  goals: [],
  tests: [],
  testResults: [],
  settings: DEFAULT_SETTINGS,
  timerSession: null,
};
