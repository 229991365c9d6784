import { findItem, removeItem } from '../domain/collections/monthlyLists';
import { upsertLinkedRecord } from '../domain/plans/planEdits';
import type { StudyRecord } from '../domain/records/studyRecord';
import type { AppStore } from './appStore';

export function saveRecord(store: AppStore, record: StudyRecord): void {
  store.setState(data => upsertLinkedRecord(data, record));
}

export function deleteRecord(store: AppStore, recordId: string): void {
  store.setState(({ records }) => {
    const record = findItem(records, recordId);
    return { records: record ? removeItem(records, record) : records };
  });
}
