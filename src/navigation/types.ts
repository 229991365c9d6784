import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordPrefill } from '../domain/records/recordForm';

export type TabParamList = {
  Home: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `recordId`, or creates a record from `prefill`. */
  RecordEditor: { recordId?: string; prefill?: RecordPrefill } | undefined;
  Settings: undefined;
  Subjects: undefined;
  SubjectEditor: { subjectId: string } | undefined;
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
