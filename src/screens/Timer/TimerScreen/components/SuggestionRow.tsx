import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Icon } from '../../../../components/atoms/Icon';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import type { TimerSuggestion } from '../../../../domain/timer/timerSuggestions';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDetails } from '../../../../i18n/formatters';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../../theme';

interface SuggestionContentProps {
  color: string;
  name: string;
  details: string;
  duration: string | null;
}

/** Memoised, because a start changes only the label and the action of each row. */
const SuggestionContent = memo(({ color, name, details, duration }: SuggestionContentProps) => {
  const styles = useStyles();

  return (
    <>
      <ColorDot color={color} />
      <Stack fill>
        <Text preset="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {details ? <Caption>{details}</Caption> : null}
      </Stack>
      {duration ? <Caption>{duration}</Caption> : null}
      <View style={styles.playIcon}>
        <Icon source={Play} size={18} />
      </View>
    </>
  );
});

interface SuggestionRowProps {
  suggestion: TimerSuggestion;
  isSwitch: boolean;
  onSelect(target: TimerTarget): void;
}

export function SuggestionRow({ suggestion, isSwitch, onSelect }: SuggestionRowProps) {
  const { t, formatDuration, formatLabel, formatTime } = useLocale();
  const { formatUnits } = useBookFormatters();
  const styles = useStyles();
  const { target, subject, book, plan, missingUnits, todayMinutes } = suggestion;

  function formatPlan() {
    if (!plan) {
      return null;
    }
    const time = plan.startTime && formatTime(plan.startTime);
    if (plan.title) {
      return formatDetails([time, plan.title]);
    }
    return time
      ? t('timer.suggestions.plannedAt', { time })
      : t('timer.suggestions.plannedDuration', { duration: formatDuration(plan.plannedMinutes) });
  }

  const name = book?.title ?? subject.name;
  const quota =
    book &&
    missingUnits > 0 &&
    t('timer.suggestions.unitsToGo', { units: formatUnits(missingUnits, book.unitLabel) });
  const details = [book && subject.name, quota, formatPlan()];
  const duration = todayMinutes > 0 ? formatDuration(todayMinutes) : null;

  return (
    <Touchable
      aria-label={t(isSwitch ? 'timer.suggestions.switchTo' : 'timer.startSubject', { name })}
      accessibilityHint={formatLabel([...details, duration && t('timer.todayTotal', { duration })])}
      onPress={() => onSelect(target)}
      style={styles.row}
    >
      <SuggestionContent
        color={subject.color}
        name={name}
        details={formatDetails(details)}
        duration={duration}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  playIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
}));
