import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/atoms/Button';
import { Caption } from '../../../components/atoms/Caption';
import { Card } from '../../../components/atoms/Card';
import { Divider } from '../../../components/atoms/Divider';
import { CardHeader } from '../../../components/molecules/CardHeader';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { StatRow } from '../../../components/molecules/StatRow';
import { BackupRow } from '../../../components/organisms/BackupRow';
import { Screen } from '../../../components/templates/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import { createDeletionFormSchema } from '../../../domain/backup/deletionForm';
import { COUNTED_ENTITIES } from '../../../domain/backup/entityCounts';
import { useDataReplacement } from '../../../hooks/useDataReplacement';
import { useEntityCounts } from '../../../hooks/useEntityCounts';
import { useTask } from '../../../hooks/useTask';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteAllData } from '../../../stores/dataActions';

const STATS_PER_ROW = 3;

export function DeleteAllDataScreen({ navigation }: StackScreenProps<'DeleteAllData'>) {
  const { t } = useLocale();
  const services = useServices();
  const store = useAppStore();
  const counts = useEntityCounts();
  const backupRunner = useTask();
  const { isReplacing, runReplacement } = useDataReplacement(
    t('data.deletion.outcomes', { returnObjects: true }),
  );
  const form = useForm({
    resolver: zodResolver(createDeletionFormSchema(t('data.deletion.wordMismatch'))),
    defaultValues: { confirmation: '' },
  });

  const handleDelete = form.handleSubmit(() =>
    runReplacement(() => deleteAllData(store, services)),
  );
  const stats = COUNTED_ENTITIES.map(name => ({
    label: t(`data.entities.${name}`),
    value: String(counts[name]),
  }));

  return (
    <Screen title={t('data.deletion.title')} onBack={navigation.goBack}>
      <Card>
        <CardHeader title={t('data.deletion.heading')} />
        <StatRow hasEqualColumns stats={stats.slice(0, STATS_PER_ROW)} />
        <StatRow hasEqualColumns stats={stats.slice(STATS_PER_ROW)} />
        <Divider />
        <Caption>{t('data.deletion.details')}</Caption>
      </Card>
      <RowGroup>
        <BackupRow runner={backupRunner} disabled={isReplacing} />
      </RowGroup>
      <Card>
        <CardHeader title={t('data.deletion.warning')} />
        <FormTextField
          control={form.control}
          name="confirmation"
          label={t('data.deletion.fieldLabel')}
          autoCapitalize="characters"
          returnKeyType="done"
        />
        <Button
          variant="danger"
          size="large"
          icon={Trash}
          label={t(isReplacing ? 'data.deletion.working' : 'data.deletion.submit')}
          isBusy={isReplacing}
          disabled={backupRunner.isRunning}
          onPress={() => handleDelete()}
        />
      </Card>
    </Screen>
  );
}
