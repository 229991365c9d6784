// The data with which a restore and Delete all replace the current data.
import { EMPTY_APP_DATA, type AppData } from '../appData';
import { createCoverFileName } from '../books/book';
import { groupByMonth } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { DEFAULT_SETTINGS } from '../settings/settings';
import type { Backup } from './backup';

/** Gives each book's cover a new name, so that writing it overwrites no current cover. */
export function renameCovers(backup: Backup): Backup {
  const covers: Backup['covers'] = {};
  const books = backup.lists.books.map(book => {
    const base64 = book.coverFileName && backup.covers[book.coverFileName];
    if (!base64) {
      return { ...book, coverFileName: null };
    }
    const coverFileName = createCoverFileName();
    covers[coverFileName] = base64;
    return { ...book, coverFileName };
  });
  return { ...backup, covers, lists: { ...backup.lists, books } };
}

/** The result has no timer, because a running one references the entities that are replaced. */
export function toRestoredData(
  { settings, lists }: Backup,
  lastBackupDate: LocalDate | null,
): AppData {
  return {
    ...lists,
    records: groupByMonth(lists.records),
    plans: groupByMonth(lists.plans),
    settings: { ...DEFAULT_SETTINGS, ...settings, lastBackupDate },
    timerSession: null,
  };
}

export function keepEntitlement(replacement: AppData, current: AppData): AppData {
  const { entitlement, lastEntitlementCheck, pendingPurchase } = current.settings;
  return {
    ...replacement,
    settings: { ...replacement.settings, entitlement, lastEntitlementCheck, pendingPurchase },
  };
}

/** Returns a fresh install's data, with the entitlement, language and appearance of `current`. */
export function clearData(current: AppData): AppData {
  const { language, appearance } = current.settings;
  const settings = { ...DEFAULT_SETTINGS, language, appearance };
  return keepEntitlement({ ...EMPTY_APP_DATA, settings }, current);
}
