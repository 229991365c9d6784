import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useBackupRowProps } from '../../../../hooks/useBackupRowProps';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backupRowProps = useBackupRowProps();

  return (
    <RowGroup title={t('data.title')} footnote={t('data.footnote')}>
      <ListRow {...backupRowProps} />
      <ListRow
        icon={ArchiveRestore}
        label={t('data.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon={FileSpreadsheet}
        label={t('data.export.title')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon={Trash}
        label={t('data.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </RowGroup>
  );
}
