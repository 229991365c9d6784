import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppData } from '../../context/StoreContext';
import { findById } from '../../domain/collections/entity';
import { getTime } from '../../domain/dates/localTime';
import type { StudyRecord } from '../../domain/records/studyRecord';
import { useSubjectLookup } from '../../hooks/useSubjectLookup';
import { useLocale } from '../../i18n/LocaleContext';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { formatDetails } from '../../i18n/formatters';
import { radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

function RecordRowContent({ record }: { record: StudyRecord }) {
  const { formatDuration, formatLabel, formatTime } = useLocale();
  const { formatEntries } = useBookFormatters();
  const navigation = useNavigation();
  const subject = useSubjectLookup()(record.subjectId);
  const book = useAppData(data => findById(data.books, record.bookId));

  const duration = formatDuration(record.minutes);
  const units = book && formatEntries(record.progressEntries, book.unitLabel);
  const details = [record.startAt && formatTime(getTime(record.startAt)), book?.title, units];
  const label = formatLabel([subject.name, duration, ...details, record.note]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('RecordEditor', { recordId: record.id })}
      style={styles.target}
    >
      <View style={[styles.colorBar, { backgroundColor: subject.color }]} />
      <Stack fill>
        <Row wrap style={styles.heading}>
          <Text preset="bodyStrong">{subject.name}</Text>
          <Text preset="bodyStrong" style={styles.duration}>
            {duration}
          </Text>
        </Row>
        {details.some(Boolean) && <Caption>{formatDetails(details)}</Caption>}
        {record.note !== '' && <Text preset="caption">{record.note}</Text>}
      </Stack>
    </Touchable>
  );
}

export const RecordRow = memo(RecordRowContent);

const styles = StyleSheet.create({
  target: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  heading: { rowGap: 0 },
  duration: { marginLeft: 'auto' },
  colorBar: { width: 4, borderRadius: radii.pill },
});
