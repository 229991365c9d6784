import { toEntityLists } from '../../src/domain/backup/backup';
import { parseBackupFile } from '../../src/domain/backup/backupFile';
import { openAppStore } from '../../src/stores/appStore';
import { restoreBackup } from '../../src/stores/restoreActions';
import { buildAppData, buildStudyRecord, ENGLISH, TODAY } from '../builders';
import { buildBook } from '../builders/books';
import { BACKUP_DATE, COMPLETE_DATA, COVERS } from '../builders/data';
import { createFakeServices } from '../fakes';
import { createFakeCoverStorage } from '../fakes/fakeCoverStorage';

export const BACKUP_OPTIONS = { date: TODAY, missingSubjectName: 'Unknown subject' };

/** Its cover has the name of the backup's cover, and other contents. */
const OLD_DATA = buildAppData({
  subjects: [ENGLISH],
  records: [buildStudyRecord({ subjectId: ENGLISH.id, date: '2026-11-30' })],
  books: [buildBook({ id: 'grammar', subjectId: ENGLISH.id, coverFileName: 'calculus.jpg' })],
  settings: { pomoFocus: 40, lastBackupDate: '2026-12-24' },
});
export const OLD_COVERS = { 'calculus.jpg': 'b2xk' };

/** What `readStoredData` returns before and after the restore of `buildBackupText()`. */
export const EXPECTED_DATA = {
  old: normalizeData(OLD_DATA, OLD_COVERS),
  new: normalizeData(
    buildAppData({ ...COMPLETE_DATA, settings: { lastBackupDate: BACKUP_DATE } }),
    COVERS,
  ),
};

/** Implementations for a service method. After a kill no later step runs, and no error handler. */
export const FAULTS = [
  ['a failure', () => Promise.reject(new Error('The call was rejected'))],
  ['a process kill', () => new Promise(() => {})],
];

export async function openStore(data = OLD_DATA, covers = OLD_COVERS) {
  const services = { ...createFakeServices(), coverStorage: createFakeCoverStorage(covers) };
  const store = await openAppStore(services.storage);
  await store.persistence.replaceData(() => data);
  const restoreText = text =>
    restoreBackup(store, services, parseBackupFile(text).backup, BACKUP_OPTIONS);
  return { store, services, restoreText };
}

/** Flattens the monthly lists, and replaces each cover's name, which a restore changes, by its contents. */
export function normalizeData(data, covers) {
  const books = data.books.map(({ coverFileName, ...book }) => ({
    ...book,
    cover: covers[coverFileName],
  }));
  return { ...data, ...toEntityLists(data), books };
}

/** Returns what a new launch would load. */
export async function readStoredData({ storage, coverStorage }) {
  const store = await openAppStore(storage);
  return normalizeData(store.getState(), Object.fromEntries(coverStorage.files));
}
