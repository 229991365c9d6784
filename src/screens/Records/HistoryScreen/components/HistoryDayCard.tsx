import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { RecordRow } from '../../../../components/organisms/RecordRow';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import type { HistoryDay } from '../../../../domain/records/history';
import { copyRecord } from '../../../../domain/records/newRecord';
import { countAvailableMinutes } from '../../../../domain/records/recordChecks';
import type { StudyRecord } from '../../../../domain/records/studyRecord';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { getLocale } from '../../../../i18n';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDayLimitError } from '../../../../i18n/recordFormatters';
import { deleteRecord, saveRecord } from '../../../../stores/recordActions';
import { spacing } from '../../../../theme';

export const HistoryDayCard = memo(function HistoryDayCardContent({ day }: { day: HistoryDay }) {
  const { t, formatDuration, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const title = formatRelativeDate(day.date, today);
  const total = formatDuration(day.totalMinutes);

  const describeRecord = (record: StudyRecord) => ({
    name: getSubject(record.subjectId).name,
    duration: formatDuration(record.minutes),
  });

  function handleLogAgain(record: StudyRecord) {
    const data = store.getState();
    const copy = copyRecord(data, record, today);
    const availableMinutes = countAvailableMinutes(data.records, copy);
    if (copy.minutes > availableMinutes) {
      showToast({ message: formatDayLimitError(getLocale(), availableMinutes), isFailure: true });
      return;
    }
    saveRecord(store, copy);
    showToast({
      message: t('history.loggedAgain', describeRecord(copy)),
      action: { label: t('common.undo'), onPress: () => deleteRecord(store, copy.id) },
    });
  }

  return (
    <Card gap="sm" style={styles.card}>
      <CardHeader
        title={title}
        detail={total}
        link={{
          label: t('common.labelledValue', { label: title, value: total }),
          onPress: () => navigation.navigate('DayReview', { date: day.date }),
        }}
      />
      <DividedList>
        {day.records.map(record => (
          <Row key={record.id} gap="none" align="flex-start">
            <Stack fill>
              <RecordRow record={record} />
            </Stack>
            <IconButton
              icon={CopyPlus}
              variant="link"
              label={t('history.logAgain', describeRecord(record))}
              onPress={() => handleLogAgain(record)}
              style={styles.logAgainButton}
            />
          </Row>
        ))}
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingBottom: spacing.sm },
  // Aligns the icon with the card's content edge.
  logAgainButton: { marginRight: -spacing.md },
});
