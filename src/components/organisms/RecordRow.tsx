import { StyleSheet, View } from 'react-native';
import type { Book } from '../../domain/books/book';
import { sumAmounts } from '../../domain/books/progressEntry';
import { getTime } from '../../domain/dates/localTime';
import type { StudyRecord } from '../../domain/records/studyRecord';
import type { Subject } from '../../domain/subjects/subject';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { formatDetails, useFormatters } from '../../i18n/formatters';
import { radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface RecordRowProps {
  record: StudyRecord;
  subject: Subject;
  book?: Book;
  onPress(): void;
}

export function RecordRow({ record, subject, book, onPress }: RecordRowProps) {
  const { formatDuration, formatLabel } = useFormatters();
  const { formatUnits } = useBookFormatters();
  const duration = formatDuration(record.minutes);
  const units =
    book && sumAmounts(record.progressEntries)
      ? formatUnits(sumAmounts(record.progressEntries), book.unitLabel)
      : null;
  const details = [record.startAt && getTime(record.startAt), book?.title, units];
  const label = formatLabel([subject.name, duration, ...details, record.note]);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Row gap="md">
        <View style={[styles.colorBar, { backgroundColor: subject.color }]} />
        <Stack fill>
          <Row align="flex-start">
            <Text preset="bodyStrong" fill>
              {subject.name}
            </Text>
            <Text preset="bodyStrong">{duration}</Text>
          </Row>
          {details.some(Boolean) && <Caption>{formatDetails(details)}</Caption>}
          {record.note !== '' && <Text preset="caption">{record.note}</Text>}
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.md },
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
});
