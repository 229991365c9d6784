import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { Notice } from '../../../../components/molecules/Notice';
import { getTime } from '../../../../domain/dates/localTime';
import type { ImportEntry } from '../../../../domain/import/importPreview';
import { MAX_NOTE_LENGTH } from '../../../../domain/records/studyRecord';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import { spacing } from '../../../../theme';

const RECORD_COUNT = 3;

function EntryRow({ session, subject }: ImportEntry) {
  const { formatDate, formatDuration, formatTime } = useLocale();
  const { date, startAt, minutes, note } = session;

  return (
    <Stack accessible style={styles.row}>
      <Row>
        <ColorDot color={subject.color} />
        <Text preset="bodyStrong" fill>
          {subject.name}
        </Text>
        <Text preset="bodyStrong">{formatDuration(minutes)}</Text>
      </Row>
      <Caption>
        {formatDetails([
          formatDate(date, 'weekdayMonthDayYear'),
          startAt && formatTime(getTime(startAt)),
        ])}
      </Caption>
      {note !== '' && (
        <Text preset="caption" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function FirstRecordsCard({ entries }: { entries: readonly ImportEntry[] }) {
  const { t } = useLocale();
  const shortenedCount = entries.filter(entry => entry.session.isNoteShortened).length;

  return (
    <Card gap="xs">
      <CardHeader title={t('csvImport.firstRecords')} />
      <DividedList>
        {entries.slice(0, RECORD_COUNT).map((entry, index) => (
          <EntryRow key={index} {...entry} />
        ))}
      </DividedList>
      {shortenedCount > 0 && (
        <Notice
          message={t('csvImport.shortenedNotes', {
            count: shortenedCount,
            length: MAX_NOTE_LENGTH,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
