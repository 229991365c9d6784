import Archive from 'lucide-react-native/icons/archive';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAppData, useAppStore } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/TodayContext';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backup';
import type { TaskRunner } from '../../hooks/useTask';
import { useLocale } from '../../i18n/LocaleContext';
import { saveBackup } from '../../stores/dataActions';
import { ListRow } from '../molecules/ListRow';

interface BackupRowProps {
  /** The screen owns it, so that it can disable whatever would replace the data during a backup. */
  runner: TaskRunner;
  disabled: boolean;
}

/** Saves a backup and shows the date of the last one. */
export function BackupRow({ runner: { isRunning, runTask }, disabled }: BackupRowProps) {
  const { t, formatRelativeDate } = useLocale();
  const { showAlert } = useDialogs();
  const showToast = useToast();
  const services = useServices();
  const store = useAppStore();
  const today = useToday();
  const lastBackupDate = useAppData(data => data.settings.lastBackupDate);

  async function backUpData() {
    const options = { date: today, missingSubjectName: t('subjects.unknown') };
    const outcome = await saveBackup(store, services, options);
    if (outcome === 'tooLarge') {
      showAlert({
        title: t('data.backup.tooLargeTitle'),
        message: t('data.backup.tooLargeMessage', { megabytes: MAX_BACKUP_MEGABYTES }),
      });
    } else if (outcome === 'saved') {
      showToast({ message: t('data.backup.done') });
    }
  }

  const status = lastBackupDate
    ? t('data.backup.lastBackup', { date: formatRelativeDate(lastBackupDate, today) })
    : t('data.backup.noBackup');

  return (
    <ListRow
      icon={Archive}
      label={t('data.backup.title')}
      description={isRunning ? t('data.backup.working') : status}
      isBusy={isRunning}
      disabled={disabled}
      onPress={() => runTask(backUpData, t('data.backup.failed'))}
    />
  );
}
