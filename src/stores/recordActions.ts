import { removeItem, upsertItem } from '../domain/collections/monthlyLists';
import type { StudyRecord } from '../domain/records/studyRecord';
import type { AppStore } from './appStore';

export function saveRecord(store: AppStore, record: StudyRecord): void {
  store.setState(({ records }) => ({ records: upsertItem(records, record) }));
}

export function deleteRecord(store: AppStore, record: StudyRecord): void {
  store.setState(({ records }) => ({ records: removeItem(records, record) }));
}
