import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RecordRow } from '../../../../components/organisms/RecordRow';
import { useAppData } from '../../../../context/StoreContext';
import { listItemsOnDate } from '../../../../domain/collections/monthlyLists';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { sortRecordsByStart } from '../../../../domain/records/studyRecord';
import { useLocale } from '../../../../i18n/LocaleContext';
import { DayTimeline } from './DayTimeline';

export function DayRecordsCard({ date }: { date: LocalDate }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const records = useAppData(data => data.records);
  const dayRecords = sortRecordsByStart(listItemsOnDate(records, date));

  return (
    <Card gap="sm">
      <CardHeader title={t('plans.review.timeline')} />
      <DayTimeline date={date} records={dayRecords} />
      {dayRecords.length > 0 ? (
        <PagedList items={dayRecords} initialCount={12}>
          {visibleRecords => (
            <DividedList>
              {visibleRecords.map(record => (
                <RecordRow key={record.id} record={record} />
              ))}
            </DividedList>
          )}
        </PagedList>
      ) : (
        <Caption>{t('plans.review.noRecords')}</Caption>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('plans.review.addRecord')}
        onPress={() => navigation.navigate('RecordEditor', { prefill: { date } })}
      />
    </Card>
  );
}
