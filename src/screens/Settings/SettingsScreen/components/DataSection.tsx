import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { BackupRow } from '../../../../components/organisms/BackupRow';
import { useLocale } from '../../../../i18n/LocaleContext';

export function DataSection() {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('data.title')} footnote={t('data.footnote')}>
      <BackupRow />
      <ListRow
        icon={ArchiveRestore}
        label={t('data.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon={FileInput}
        label={t('csvImport.title')}
        onPress={() => navigation.navigate('Import')}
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
