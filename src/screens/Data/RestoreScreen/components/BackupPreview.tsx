import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Notice } from '../../../../components/molecules/Notice';
import { useDialogs } from '../../../../context/DialogContext';
import { useServices } from '../../../../context/ServicesContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { Backup } from '../../../../domain/backup/backup';
import { countEntities, hasEntities } from '../../../../domain/backup/entityCounts';
import { useDataReplacement } from '../../../../hooks/useDataReplacement';
import { useEntityCounts } from '../../../../hooks/useEntityCounts';
import { useLocale } from '../../../../i18n/LocaleContext';
import { restoreBackup } from '../../../../stores/restoreActions';
import { CountTable } from './CountTable';

interface BackupPreviewProps {
  backup: Backup;
  onChooseFile(): void;
}

export function BackupPreview({ backup, onChooseFile }: BackupPreviewProps) {
  const { t, formatDate } = useLocale();
  const { requestConfirmation } = useDialogs();
  const services = useServices();
  const store = useAppStore();
  const today = useToday();
  const hasTimer = useAppData(data => data.timerSession !== null);
  const currentCounts = useEntityCounts();
  const hasCurrentData = hasEntities(currentCounts);
  const { isReplacing, runReplacement } = useDataReplacement(
    t('data.restore.outcomes', { returnObjects: true }),
  );

  async function handleRestore() {
    const dialog = t('data.restore.dialog', { returnObjects: true });
    if (!isReplacing && (!hasCurrentData || (await requestConfirmation(dialog)))) {
      const options = { date: today, missingSubjectName: t('subjects.unknown') };
      await runReplacement(() => restoreBackup(store, services, backup, options));
    }
  }

  return (
    <>
      <Card gap="xs">
        <Stack accessible>
          <Caption>{t('data.restore.backupDate')}</Caption>
          <Text preset="title">{formatDate(backup.date, 'weekdayMonthDayYear')}</Text>
        </Stack>
        <CountTable currentCounts={currentCounts} backupCounts={countEntities(backup.lists)} />
      </Card>
      {hasCurrentData && <Notice message={t('data.restore.replaceWarning')} />}
      {hasTimer && <Notice message={t('data.restore.timerWarning')} />}
      <Button
        size="large"
        icon={ArchiveRestore}
        label={t(isReplacing ? 'data.restore.working' : 'data.restore.submit')}
        isBusy={isReplacing}
        onPress={handleRestore}
      />
      <Button
        variant="link"
        label={t('data.restore.chooseAnotherFile')}
        disabled={isReplacing}
        onPress={onChooseFile}
      />
    </>
  );
}
