import { StyleSheet, useWindowDimensions } from 'react-native';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Text } from '../../../../components/atoms/Text';
import { clampNumber } from '../../../../domain/input/numberInput';
import type { PomodoroConfig } from '../../../../domain/timer/pomodoro';
import { formatTimerDigits, type TimerProgress } from '../../../../domain/timer/timerProgress';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatPhase } from '../../../../i18n/timerLabels';
import { LIMITED_FONT_SCALE, useTheme } from '../../../../theme';

const MIN_DIAMETER = 200;
const MAX_DIAMETER = 320;
const WINDOW_WIDTH_RATIO = 0.74;
/** Leaves room for the buttons without scrolling on a small phone. */
const WINDOW_HEIGHT_RATIO = 0.35;
const RING_THICKNESS = 12;
/** Font size per point of diameter, for `18:04` and for `1:18:04`. */
const SHORT_DIGITS_RATIO = 0.25;
const LONG_DIGITS_RATIO = 0.18;
const LINE_HEIGHT_RATIO = 1.2;

interface TimerDialProps {
  pomodoro: PomodoroConfig | null;
  progress: TimerProgress;
  /** The line under the digits. */
  detail: string;
  isPaused?: boolean;
}

export function TimerDial({ pomodoro, progress, detail, isPaused }: TimerDialProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const availableDiameter = Math.min(width * WINDOW_WIDTH_RATIO, height * WINDOW_HEIGHT_RATIO);
  const diameter = clampNumber(Math.round(availableDiameter), MIN_DIAMETER, MAX_DIAMETER);
  const digits = formatTimerDigits(progress.displayMs);
  const hasHours = digits.length > '00:00'.length;
  const fontSize = diameter * (hasHours ? LONG_DIGITS_RATIO : SHORT_DIGITS_RATIO);
  const phaseColor = progress.phase?.kind === 'break' ? colors.warning : colors.accent;

  return (
    <ProgressRing
      label={t('timer.progress')}
      progress={progress.ratio}
      size={diameter}
      thickness={RING_THICKNESS}
      color={isPaused ? colors.outline : phaseColor}
    >
      <Text color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE} aria-live="polite">
        {formatPhase(t, pomodoro, progress.phase)}
      </Text>
      <Text
        role="timer"
        preset="figure"
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
      >
        {digits}
      </Text>
      <Text
        preset={isPaused ? 'captionStrong' : 'caption'}
        color={isPaused ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {isPaused ? t('timer.paused') : detail}
      </Text>
    </ProgressRing>
  );
}

// Digits of equal width do not shift on a tick.
const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
