import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getDayTotal } from '../../../../domain/records/studyTotals';
import { formatTimerDigits, getFocusMinutes } from '../../../../domain/timer/timerProgress';
import { getSessionDate } from '../../../../domain/timer/timerResult';
import { useTimerProgress } from '../../../../hooks/useTimerProgress';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatPhase } from '../../../../i18n/timerLabels';
import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  textPresets,
  useTheme,
} from '../../../../theme';
import { usePomodoroConfig } from '../hooks/usePomodoroConfig';
import { StartTimeButton } from './StartTimeButton';

/** Leaves room for the buttons without scrolling on a small phone. */
const DIAMETER = 240;
const RING_THICKNESS = 12;
/** For `18:04`, and for `1:18:04`. */
const SHORT_DIGITS_FONT_SIZE = 58;
const LONG_DIGITS_FONT_SIZE = 44;

/** Returns today's recorded minutes, plus `sessionMinutes` if the session counts on today. */
function useTodayMinutes(sessionMinutes: number): number {
  const today = useToday();
  return useAppData(({ records, timerSession, settings }) => {
    const isToday = timerSession && getSessionDate(timerSession, settings.dayStartHour) === today;
    return getDayTotal(records, today).totalMinutes + (isToday ? sessionMinutes : 0);
  });
}

/** The only part of the screen that re-renders on a tick. */
export function TimerDial() {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const session = useAppData(data => data.timerSession);
  const pomodoro = usePomodoroConfig();
  const progress = useTimerProgress(session, pomodoro);
  const todayMinutes = useTodayMinutes(getFocusMinutes(progress));

  const isPaused = session?.status === 'paused';
  const digits = formatTimerDigits(progress.displayMs);
  const hasHours = digits.length > '00:00'.length;
  const fontSize = hasHours ? LONG_DIGITS_FONT_SIZE : SHORT_DIGITS_FONT_SIZE;
  const phaseColor = progress.phase?.kind === 'break' ? colors.warning : colors.accent;
  const todayTotal = t('timer.todayTotal', { duration: formatDuration(todayMinutes) });

  return (
    <ProgressRing
      label={t('timer.progress')}
      progress={progress.ratio}
      size={DIAMETER}
      thickness={RING_THICKNESS}
      color={isPaused ? colors.outline : phaseColor}
    >
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        aria-live={pomodoro ? 'polite' : 'off'}
      >
        {pomodoro ? formatPhase(t, pomodoro, progress.phase) : todayTotal}
      </Text>
      <Text
        role="timer"
        preset="figure"
        allowFontScaling={false}
        style={[styles.digits, { fontSize }]}
      >
        {digits}
      </Text>
      <Stack justify="center" style={styles.detail}>
        {session ? (
          <StartTimeButton session={session} />
        ) : (
          <Caption maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {pomodoro
              ? t('timer.plannedFocus', {
                  duration: formatDuration(pomodoro.focusMinutes * pomodoro.cycleCount),
                })
              : t('timer.ready')}
          </Caption>
        )}
      </Stack>
      {(isPaused || pomodoro) && (
        <Text
          preset={isPaused ? 'captionStrong' : 'caption'}
          color={isPaused ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.footer}
        >
          {isPaused ? t('timer.paused') : todayTotal}
        </Text>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  // Digits of equal width do not shift on a tick.
  digits: { lineHeight: 66, fontVariant: ['tabular-nums'] },
  detail: { height: MIN_TOUCH_SIZE, marginVertical: -spacing.xs },
  // Takes no height, so that the digits do not move on Pause.
  footer: { top: spacing.xs, marginBottom: -textPresets.caption.lineHeight },
});
