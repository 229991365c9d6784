import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useModalRegistration } from '../../../../context/ModalCountContext';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { getTime, type LocalTime } from '../../../../domain/dates/localTime';
import { findOverlappingRecord } from '../../../../domain/records/recordChecks';
import { getLatestStartTime } from '../../../../domain/timer/timerCorrections';
import { toRecordPrefill } from '../../../../domain/timer/timerResult';
import { getSessionStartAt, type TimerSession } from '../../../../domain/timer/timerSession';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { moveTimerStart } from '../../../../stores/timerActions';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, spacing } from '../../../../theme';

/** Shows the start of `session`, and opens the picker that moves it. */
export const StartTimeButton = memo(({ session }: { session: TimerSession }) => {
  const { t, formatTime } = useLocale();
  const { TimePicker } = useServices();
  const navigation = useNavigation();
  const styles = useStyles();
  const store = useAppStore();
  const showToast = useToast();
  const getSubject = useSubjectLookup();
  const [isOpen, setIsOpen] = useState(false);
  const startTime = getTime(getSessionStartAt(session));
  const label = t('timer.startedAt', { time: formatTime(startTime) });

  // Android's picker is a system dialog, which does not register itself.
  useModalRegistration(isOpen);

  /** An earlier start can reach into the previous record, whose minutes would then count twice. */
  function reportOverlap(movedSession: TimerSession) {
    const { records, settings } = store.getState();
    const prefill = toRecordPrefill(movedSession, settings.dayStartHour);
    const record = findOverlappingRecord(records, { id: '', minutes: 0, ...prefill });
    if (record) {
      showToast({
        message: t('timer.startOverlap', { name: getSubject(record.subjectId).name }),
        isFailure: true,
        action: {
          label: t('timer.editRecord'),
          onPress: () => navigation.navigate('RecordEditor', { recordId: record.id }),
        },
      });
    }
  }

  function handleConfirm(time: LocalTime) {
    setIsOpen(false);
    if (time === startTime) {
      return;
    }
    const movedSession = moveTimerStart(store, time);
    if (movedSession) {
      reportOverlap(movedSession);
    } else {
      const latestTime = formatTime(getLatestStartTime(session, Date.now()));
      showToast({ message: t('timer.startTooLate', { time: latestTime }), isFailure: true });
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('timer.startHint')}
        onPress={() => setIsOpen(true)}
      >
        <Row style={styles.pill}>
          <Text preset="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {label}
          </Text>
          <Icon source={Pencil} size={13} />
        </Row>
      </Touchable>
      {isOpen && (
        <TimePicker
          title={t('common.startTime')}
          initialTime={startTime}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 32,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
}));
