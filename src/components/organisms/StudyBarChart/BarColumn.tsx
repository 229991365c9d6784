import { useLocale } from '../../../i18n/LocaleContext';
import { applyOpacity, createThemedStyles, LIMITED_FONT_SCALE, radii } from '../../../theme';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import type { StudyBar } from './types';

export const X_AXIS_HEIGHT = 26;

interface BarColumnProps {
  bar: StudyBar;
  hasAxisLabel: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** The full-height touch target, axis label and accessibility label of one bar. */
export function BarColumn({ bar, hasAxisLabel, isSelected, onPress }: BarColumnProps) {
  const { formatDuration, formatLabel } = useLocale();
  const styles = useStyles();
  const label = formatLabel([
    `${bar.title}: ${formatDuration(bar.totalMinutes)}`,
    ...(bar.segments ?? []).map(
      ({ subject, minutes }) => `${subject.name} ${formatDuration(minutes)}`,
    ),
  ]);

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      {hasAxisLabel && (
        <Stack align="center" justify="center" style={styles.axisLabel}>
          <Text
            preset={bar.isCurrent ? 'badge' : 'axis'}
            color={bar.isCurrent ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {bar.axisLabel}
          </Text>
        </Stack>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: radii.sm },
  // Translucent, because the column lies over its bar.
  selectedColumn: { backgroundColor: applyOpacity(colors.text, 0.06) },
  // Wider than a column of a dense chart, so that the label does not wrap.
  axisLabel: { width: 56, height: X_AXIS_HEIGHT, pointerEvents: 'none' },
}));
