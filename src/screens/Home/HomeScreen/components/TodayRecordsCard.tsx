import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RecordRow } from '../../../../components/organisms/RecordRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listItemsOnDate } from '../../../../domain/collections/monthlyLists';
import { sortRecordsByStart } from '../../../../domain/records/studyRecord';
import { useLocale } from '../../../../i18n/LocaleContext';

/** More sessions than a day of study has. Only an import exceeds it. */
const INITIAL_RECORD_COUNT = 40;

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
        <PagedList items={todayRecords} initialCount={INITIAL_RECORD_COUNT}>
          {visibleRecords => (
            <DividedList>
              {visibleRecords.map(record => (
                <RecordRow key={record.id} record={record} />
              ))}
            </DividedList>
          )}
        </PagedList>
      )}
    </Card>
  );
}
