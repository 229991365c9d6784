import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { useAppStore } from '../../../../context/StoreContext';
import type { PastImport } from '../../../../domain/import/importHistory';
import { useLocale } from '../../../../i18n/LocaleContext';

export function ResultCard({ finishedImport }: { finishedImport: PastImport }) {
  const { t, formatDuration } = useLocale();
  const navigation = useNavigation();
  const hasSaveFailed = useStore(useAppStore().persistence.status, status => status.hasSaveFailed);

  return (
    <Card>
      {hasSaveFailed ? (
        <EmptyState
          icon={TriangleAlert}
          title={t('csvImport.result.unsavedTitle')}
          message={t('csvImport.result.unsavedMessage')}
        />
      ) : (
        <EmptyState
          icon={Check}
          title={t('csvImport.result.title', { count: finishedImport.recordCount })}
          message={t('csvImport.result.message', {
            duration: formatDuration(finishedImport.minutes),
          })}
        >
          <Button
            icon={ChartColumn}
            label={t('csvImport.result.showGraphs')}
            onPress={() => navigation.navigate('Analysis', { periodKind: 'all' })}
          />
          <Button variant="link" label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Card>
  );
}
