import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { Card } from '../../../components/atoms/Card';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { Screen } from '../../../components/templates/Screen';
import { useEntityCounts } from '../../../hooks/useEntityCounts';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { useCsvExport } from './hooks/useCsvExport';

const EXPORTS = [
  { kind: 'records', icon: Clock },
  { kind: 'tests', icon: ClipboardCheck },
  { kind: 'books', icon: LibraryBig },
] as const;

export function ExportScreen({ navigation }: StackScreenProps<'Export'>) {
  const { t } = useLocale();
  const counts = useEntityCounts();
  const { runningKind, exportCsv } = useCsvExport();

  return (
    <Screen title={t('data.export.title')} onBack={navigation.goBack}>
      <Card>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('data.export.heading')}
          message={t('data.export.introduction')}
        />
      </Card>
      <RowGroup footnote={t('data.export.footnote')}>
        {EXPORTS.map(({ kind, icon }) => {
          const count = counts[kind];
          const countText =
            count > 0 ? t(`data.counts.${kind}`, { count }) : t('data.export.empty');
          const isBusy = kind === runningKind;
          return (
            <ListRow
              key={kind}
              icon={icon}
              label={t(`data.export.kinds.${kind}`)}
              description={isBusy ? t('data.export.working') : countText}
              isBusy={isBusy}
              disabled={count === 0 || (runningKind !== null && !isBusy)}
              onPress={() => exportCsv(kind)}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
