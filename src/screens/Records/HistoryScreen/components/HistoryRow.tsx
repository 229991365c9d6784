import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { RecordRow } from '../../../../components/organisms/RecordRow';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { copyRecord } from '../../../../domain/records/newRecord';
import { countAvailableMinutes } from '../../../../domain/records/recordChecks';
import type { StudyRecord } from '../../../../domain/records/studyRecord';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDayLimitError } from '../../../../i18n/recordFormatters';
import { deleteRecord, saveRecord } from '../../../../stores/recordActions';
import { spacing } from '../../../../theme';

/** Memoised, because a new record gives every day of its month a new identity. */
export const HistoryRow = memo(function HistoryRowContent({ record }: { record: StudyRecord }) {
  const locale = useLocale();
  const { t, formatDuration } = locale;
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const { name } = useSubjectLookup()(record.subjectId);
  const description = { name, duration: formatDuration(record.minutes) };

  function handleLogAgain() {
    const data = store.getState();
    const copy = copyRecord(data, record, today);
    const availableMinutes = countAvailableMinutes(data.records, copy);
    if (copy.minutes > availableMinutes) {
      showToast({ message: formatDayLimitError(locale, availableMinutes), isFailure: true });
      return;
    }
    saveRecord(store, copy);
    showToast({
      message: t('history.loggedAgain', description),
      action: { label: t('common.undo'), onPress: () => deleteRecord(store, copy.id) },
    });
  }

  return (
    <Row gap="none" align="flex-start">
      <Stack fill>
        <RecordRow record={record} />
      </Stack>
      <IconButton
        icon={CopyPlus}
        variant="link"
        label={t('history.logAgain', description)}
        onPress={handleLogAgain}
        style={styles.logAgainButton}
      />
    </Row>
  );
});

// The margin aligns the icon with the card's content edge.
const styles = StyleSheet.create({ logAgainButton: { marginRight: -spacing.md } });
