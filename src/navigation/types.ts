import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period, PeriodKind } from '../domain/analysis/period';
import type { DateRange } from '../domain/dates/dateRange';
import type { LocalDate } from '../domain/dates/localDate';
import type { RecordPrefill } from '../domain/records/newRecord';
import type { TestType } from '../domain/scores/score';
import type { TrendFilter } from '../domain/scores/trend';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Timer: undefined;
  Tests: undefined;
  Books: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `recordId`, or creates a record from `prefill`. */
  RecordEditor: { recordId?: string; prefill?: RecordPrefill } | undefined;
  Settings: undefined;
  Subjects: undefined;
  SubjectEditor: { subjectId: string } | undefined;
  Analysis: { periodKind?: PeriodKind } | undefined;
  AnalysisShare: { period: Period; subjectId: string | null };
  History: { range?: DateRange; subjectId?: string; bookId?: string } | undefined;
  Goals: undefined;
  BookDetail: { bookId: string };
  BookQuotaDays: { bookId: string; passId: string };
  DayReview: { date: LocalDate };
  SubjectTrend: TrendFilter;
  Legal: { page: 'terms' | 'privacy' };
  Export: undefined;
  Restore: undefined;
  Import: undefined;
  DeleteAllData: undefined;
  GoalEditor: { goalId: string } | undefined;
  /** Edits `passId` (default: the current pass) of the book. */
  BookEditor: { bookId: string; passId?: string; startsNewPass?: boolean } | undefined;
  /** With `recordId`, asks only for the amount of that timed record. */
  LogProgress: { bookId: string; passId?: string; date?: LocalDate; recordId?: string };
  PlanEditor: { date: LocalDate; planId?: string };
  /**
   * Edits `testId`, or creates a test of `testType` (default: the type of the newest test) that
   * includes `subjectId`, or another attempt at `pastPaper`.
   */
  TestEditor: {
    testId?: string;
    testType?: TestType | null;
    subjectId?: string;
    pastPaper?: { name: string; examYear: number | null };
  };
  Purchase: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
