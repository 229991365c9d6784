import { MAX_BACKUP_MEGABYTES } from '../domain/backup/backup';
import type { BackupFileError } from '../domain/backup/backupFile';
import { COUNTED_ENTITIES, type EntityCounts } from '../domain/backup/entityCounts';
import type { Locale } from '.';

/** Returns a label such as `3 records` for each of `counts` that is not zero. */
export function listCountLabels({ t }: Locale, counts: EntityCounts): string[] {
  return COUNTED_ENTITIES.filter(name => counts[name] > 0).map(name =>
    t(`data.counts.${name}`, { count: counts[name] }),
  );
}

export function formatBackupFileError({ t }: Locale, error: BackupFileError): string {
  return t(`data.restore.errors.${error}`, { megabytes: MAX_BACKUP_MEGABYTES });
}
