import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { RecordRow } from '../../../../components/organisms/RecordRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listItemsOnDate } from '../../../../domain/collections/monthlyLists';
import { sortRecordsByStart } from '../../../../domain/records/studyRecord';
import { useLocale } from '../../../../i18n/LocaleContext';

export function TodayRecordsCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.records);
  const todayRecords = sortRecordsByStart(listItemsOnDate(records, today));

  return (
    <Card gap="sm">
      <CardHeader
        title={t('home.todayRecords')}
        detail={t('history.title')}
        link={{ label: t('history.title'), onPress: () => navigation.navigate('History') }}
      />
      {todayRecords.length === 0 ? (
        <Caption>{t('home.noRecordsToday')}</Caption>
      ) : (
        <DividedList>
          {todayRecords.map(record => (
            <RecordRow key={record.id} record={record} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
