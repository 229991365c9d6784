import { findItem, removeItem } from '../domain/collections/monthlyLists';
import { upsertLinkedRecord } from '../domain/plans/planEdits';
import type { StudyRecord } from '../domain/records/studyRecord';
import type { AppStore } from './appStore';
import { applyProgressEdit } from './bookActions';

export function saveRecord(store: AppStore, record: StudyRecord): void {
  applyProgressEdit(store, data => upsertLinkedRecord(data, record));
}

export function deleteRecord(store: AppStore, recordId: string): void {
  applyProgressEdit(store, ({ records }) => {
    const record = findItem(records, recordId);
    return { records: record ? removeItem(records, record) : records };
  });
}
