import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { ChooseFileCard } from '../../../components/molecules/ChooseFileCard';
import { Notice } from '../../../components/molecules/Notice';
import { Screen } from '../../../components/templates/Screen';
import { useServices } from '../../../context/ServicesContext';
import type { BackupFileResult } from '../../../domain/backup/backupFile';
import { useTask } from '../../../hooks/useTask';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatBackupFileError } from '../../../i18n/dataFormatters';
import type { StackScreenProps } from '../../../navigation/types';
import { readBackup } from '../../../stores/restoreActions';
import { BackupPreview } from './components/BackupPreview';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>) {
  const locale = useLocale();
  const { t } = locale;
  const { fileExchange } = useServices();
  const { isRunning, runTask } = useTask();
  const [result, setResult] = useState<BackupFileResult | null>(null);

  function handleChooseFile() {
    setResult(null);
    runTask(async () => {
      const file = await fileExchange.pickFile();
      // Cancelling the picker restores the previous result.
      setResult(file ? await readBackup(file) : result);
    }, t('data.restore.readFailed'));
  }

  const importAction = { label: t('csvImport.title'), onPress: () => navigation.replace('Import') };

  return (
    <Screen title={t('data.restore.title')} onBack={navigation.goBack}>
      {result?.error && (
        <Notice
          scrollsIntoView
          tone={result.error === 'csv' ? 'warning' : 'danger'}
          message={formatBackupFileError(locale, result.error)}
          action={result.error === 'csv' ? importAction : undefined}
        />
      )}
      {result?.backup ? (
        <BackupPreview backup={result.backup} onChooseFile={handleChooseFile} />
      ) : (
        <ChooseFileCard
          icon={ArchiveRestore}
          title={t('data.restore.heading')}
          message={t('data.restore.introduction')}
          isReading={isRunning}
          onChooseFile={handleChooseFile}
        />
      )}
    </Screen>
  );
}
