import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange } from '../domain/dates/dateRange';
import type { LocalDate } from '../domain/dates/localDate';
import type { RecordPrefill } from '../domain/records/recordForm';
import type { TestType } from '../domain/scores/score';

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
  Analysis: undefined;
  History: { range?: DateRange; subjectId?: string; bookId?: string } | undefined;
  Goals: undefined;
  BookDetail: { bookId: string };
  BookQuotaDays: { bookId: string; passId: string };
  DayReview: { date: LocalDate };
  /** A null `testType` shows all types. */
  SubjectTrend: { subjectId: string; testType: TestType | null };
  Legal: { page: 'terms' | 'privacy' };
  Export: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
  GoalEditor: { goalId: string } | undefined;
  BookEditor: { bookId: string; startsNewPass?: boolean } | undefined;
  LogProgress: { bookId: string; date?: LocalDate };
  PlanEditor: { date: LocalDate; planId?: string };
  /** Edits `testId`, or creates a test of `testType` (default: the type of the newest test). */
  TestEditor: { testId?: string; testType?: TestType | null };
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
