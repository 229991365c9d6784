import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { BackupRow } from '../../../../components/organisms/BackupRow';
import { useServices } from '../../../../context/ServicesContext';
import type { UndoFile } from '../../../../domain/backup/undoFiles';
import { useTask } from '../../../../hooks/useTask';
import { useLocale } from '../../../../i18n/LocaleContext';
import { logWarning } from '../../../../services/logger';
import { listUndoFiles } from '../../../../stores/restoreActions';
import { UndoRestoreRow } from './UndoRestoreRow';

function useLatestUndoFile(): UndoFile | undefined {
  const { undoStorage } = useServices();
  const [undoFiles, setUndoFiles] = useState<UndoFile[]>([]);

  useFocusEffect(
    useCallback(() => {
      listUndoFiles(undoStorage).then(setUndoFiles, error =>
        logWarning('listUndoFiles failed', error),
      );
    }, [undoStorage]),
  );

  return undoFiles[0];
}

export function DataSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const undoFile = useLatestUndoFile();
  const backupRunner = useTask();
  const undoRunner = useTask();
  const isBusy = backupRunner.isRunning || undoRunner.isRunning;

  return (
    <RowGroup title={t('data.title')} footnote={t('data.footnote')}>
      <BackupRow runner={backupRunner} disabled={undoRunner.isRunning} />
      <ListRow
        icon={ArchiveRestore}
        label={t('data.restore.title')}
        disabled={isBusy}
        onPress={() => navigation.navigate('Restore')}
      />
      {undoFile && (
        <UndoRestoreRow undoFile={undoFile} runner={undoRunner} disabled={backupRunner.isRunning} />
      )}
      <ListRow
        icon={FileInput}
        label={t('csvImport.title')}
        disabled={isBusy}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon={FileSpreadsheet}
        label={t('data.export.title')}
        disabled={isBusy}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon={Trash}
        label={t('data.deletion.title')}
        isDestructive
        disabled={isBusy}
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </RowGroup>
  );
}
