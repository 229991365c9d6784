import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Backup } from '../../domain/backup/backup';
import { countEntities } from '../../domain/backup/entityCounts';
import { toStudyDate } from '../../domain/dates/studyDate';
import { useTaskRunner } from '../../hooks/useTask';
import { useLocale } from '../../i18n/LocaleContext';
import { formatBackupFileError, listCountLabels } from '../../i18n/dataFormatters';
import { readBackup, restoreAfterLoadFailure } from '../../stores/restoreActions';
import { Button } from '../atoms/Button';
import { Notice } from '../molecules/Notice';
import { FailureScreen } from '../templates/FailureScreen';

/** Offers Retry and a restore. It confirms and reports inline, because it has no dialog or toast provider. */
export function LoadFailure({ onReload }: { onReload(): void }) {
  const locale = useLocale();
  const { t, formatDate, formatLabel } = locale;
  const services = useServices();
  const [backup, setBackup] = useState<Backup>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isRunning, runTask } = useTaskRunner(setErrorMessage);

  async function chooseBackup() {
    const file = await services.fileExchange.pickFile();
    const result = file && (await readBackup(file));
    setBackup(result?.backup);
    setErrorMessage(result?.error && formatBackupFileError(locale, result.error));
  }

  async function restoreAndReload(chosenBackup: Backup) {
    const options = { date: toStudyDate(Date.now(), 0), missingSubjectName: t('subjects.unknown') };
    await restoreAfterLoadFailure(services, chosenBackup, options);
    onReload();
  }

  function handleCancel() {
    setBackup(undefined);
    setErrorMessage(undefined);
  }

  const errorNotice = errorMessage ? <Notice tone="danger" message={errorMessage} /> : null;

  if (!backup) {
    return (
      <FailureScreen
        title={t('common.failures.loadTitle')}
        message={t('common.failures.loadMessage')}
        onRetry={onReload}
      >
        <Button
          variant="secondary"
          label={t(isRunning ? 'common.checkingFile' : 'data.restore.title')}
          isBusy={isRunning}
          onPress={() => runTask(chooseBackup, t('data.restore.readFailed'))}
        />
        {errorNotice}
      </FailureScreen>
    );
  }
  return (
    <FailureScreen
      title={t('data.restore.dialog.title')}
      message={t('data.restore.overwriteWarning', {
        date: formatDate(backup.date, 'monthDayYear'),
        counts:
          formatLabel(listCountLabels(locale, countEntities(backup.lists))) ||
          t('data.counts.records', { count: 0 }),
      })}
    >
      <Button
        variant="danger"
        label={t(isRunning ? 'data.restore.working' : 'data.restore.submit')}
        isBusy={isRunning}
        onPress={() => runTask(() => restoreAndReload(backup), t('data.restore.outcomes.failed'))}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={isRunning}
        onPress={handleCancel}
      />
      {errorNotice}
    </FailureScreen>
  );
}
