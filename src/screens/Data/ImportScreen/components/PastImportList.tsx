import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { SplitRow } from '../../../../components/atoms/SplitRow';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useDialogs } from '../../../../context/DialogContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { toLocalTime } from '../../../../domain/dates/localTime';
import { toStudyDate } from '../../../../domain/dates/studyDate';
import type { PastImport } from '../../../../domain/import/importHistory';
import { useTask } from '../../../../hooks/useTask';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import { undoImport } from '../../../../stores/importActions';
import { spacing } from '../../../../theme';

function PastImportRow({ importedAtMs, recordCount, minutes }: PastImport) {
  const { t, formatDuration, formatLabel, formatRelativeDate, formatTime } = useLocale();
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();
  const store = useAppStore();
  const today = useToday();
  const date = useAppData(data => toStudyDate(importedAtMs, data.settings.dayStartHour));
  const { isRunning, runTask } = useTask();
  const duration = formatDuration(minutes);
  const countText = t('csvImport.recordCount', { count: recordCount });
  const importTime = [formatRelativeDate(date, today), formatTime(toLocalTime(importedAtMs))];

  async function handleUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('csvImport.undo.dialogTitle'),
      message: t('csvImport.undo.dialogMessage', { count: recordCount, duration }),
      confirmLabel: t('csvImport.undo.confirmLabel'),
    });
    if (isConfirmed) {
      await runTask(async () => {
        undoImport(store, importedAtMs);
        showToast({ message: t('csvImport.undo.done') });
      }, t('csvImport.undo.failed'));
    }
  }

  return (
    <View style={styles.row}>
      <SplitRow
        trailing={
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('common.undo')}
            aria-label={t('csvImport.undo.label')}
            accessibilityHint={formatLabel([countText, duration, ...importTime])}
            isBusy={isRunning}
            onPress={handleUndo}
          />
        }
      >
        <Stack fill>
          <Row wrap style={styles.totals}>
            <Text preset="bodyStrong">{countText}</Text>
            <Text>{duration}</Text>
          </Row>
          <Caption>{formatDetails(importTime)}</Caption>
        </Stack>
      </SplitRow>
    </View>
  );
}

export function PastImportList({ pastImports }: { pastImports: readonly PastImport[] }) {
  const { t } = useLocale();

  return (
    <PagedList items={pastImports}>
      {visibleImports => (
        <RowGroup title={t('csvImport.undo.listTitle')}>
          {visibleImports.map(pastImport => (
            <PastImportRow key={pastImport.importedAtMs} {...pastImport} />
          ))}
        </RowGroup>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm }, totals: { rowGap: 0 } });
