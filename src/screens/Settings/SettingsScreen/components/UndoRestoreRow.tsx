import Undo2 from 'lucide-react-native/icons/undo-2';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useDialogs } from '../../../../context/DialogContext';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStore } from '../../../../context/StoreContext';
import { toEntityLists, type Backup } from '../../../../domain/backup/backup';
import { countMissingEntities } from '../../../../domain/backup/entityCounts';
import type { UndoFile } from '../../../../domain/backup/undoFiles';
import { toLocalTime } from '../../../../domain/dates/localTime';
import { toStudyDate } from '../../../../domain/dates/studyDate';
import { useDataReplacement } from '../../../../hooks/useDataReplacement';
import type { TaskRunner } from '../../../../hooks/useTask';
import { useLocale } from '../../../../i18n/LocaleContext';
import { listCountLabels } from '../../../../i18n/dataFormatters';
import { readUndoFile, undoRestore } from '../../../../stores/restoreActions';

interface UndoRestoreRowProps {
  undoFile: UndoFile;
  runner: TaskRunner;
  disabled: boolean;
}

export function UndoRestoreRow({ undoFile, runner, disabled }: UndoRestoreRowProps) {
  const locale = useLocale();
  const { t, formatDate, formatLabel, formatTime } = locale;
  const { requestConfirmation } = useDialogs();
  const services = useServices();
  const store = useAppStore();
  const outcomes = t('data.undo.outcomes', { returnObjects: true });
  const { runReplacement } = useDataReplacement(outcomes);
  const restoredAt = {
    date: formatDate(toStudyDate(undoFile.restoredAtMs, 0), 'monthDayYear'),
    time: formatTime(toLocalTime(undoFile.restoredAtMs)),
  };

  function describeChanges({ lists }: Backup): string {
    const data = store.getState();
    const currentLists = toEntityLists(data);
    const addedItems = formatLabel([
      ...listCountLabels(locale, countMissingEntities(lists, currentLists)),
      t('data.undo.earlierSettings'),
    ]);
    const removedItems = formatLabel([
      ...listCountLabels(locale, countMissingEntities(currentLists, lists)),
      data.timerSession && t('data.undo.timer'),
      t('data.undo.laterChanges'),
    ]);
    return t('data.undo.dialog.message', { ...restoredAt, addedItems, removedItems });
  }

  async function confirmAndUndo() {
    const backup = await readUndoFile(services.undoStorage, undoFile);
    const isConfirmed = await requestConfirmation({
      title: t('data.undo.dialog.title'),
      message: describeChanges(backup),
      confirmLabel: t('data.undo.dialog.confirmLabel'),
    });
    if (isConfirmed) {
      await runReplacement(() => undoRestore(store, services, backup, undoFile));
    }
  }

  return (
    <ListRow
      icon={Undo2}
      label={t('data.undo.title')}
      description={t('data.undo.description', restoredAt)}
      isBusy={runner.isRunning}
      disabled={disabled}
      onPress={() => runner.runTask(confirmAndUndo, outcomes.failed)}
    />
  );
}
