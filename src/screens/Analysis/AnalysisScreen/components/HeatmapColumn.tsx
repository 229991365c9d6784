import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Stack } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { HeatmapWeek } from '../../../../domain/analysis/heatmap';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, LIMITED_FONT_SCALE } from '../../../../theme';
import { useHeatmapColor } from '../hooks/useHeatmapColor';

const CELL_SIZE_RATIO = 0.84;

interface HeatmapColumnProps {
  week: HeatmapWeek;
  title: string;
  axisLabel?: string;
  width: number;
  /** Cells after this date are faded. */
  lastDate: LocalDate;
  isSelected: boolean;
  onPress(): void;
}

/** One week is one touch target, because a single day is too small to tap. */
export function HeatmapColumn({
  week,
  title,
  axisLabel,
  width,
  lastDate,
  isSelected,
  onPress,
}: HeatmapColumnProps) {
  const { t, formatDuration } = useLocale();
  const getColor = useHeatmapColor();
  const styles = useStyles();
  const cellSize = width * CELL_SIZE_RATIO;
  const cellStyle = {
    width: cellSize,
    height: cellSize,
    margin: (width - cellSize) / 2,
    borderRadius: cellSize / 4,
  };

  return (
    <Touchable
      aria-label={t('analysis.heatmapWeek', {
        title,
        duration: formatDuration(week.totalMinutes),
        count: week.days.filter(day => day.totalMinutes > 0).length,
      })}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      <Stack
        align="center"
        justify="center"
        style={[styles.axisLabel, { marginBottom: week.firstDayIndex * width }]}
      >
        {axisLabel !== undefined && (
          <Caption preset="axis" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {axisLabel}
          </Caption>
        )}
      </Stack>
      {week.days.map(({ date, totalMinutes }) => (
        <View
          key={date}
          style={[
            cellStyle,
            { backgroundColor: getColor(totalMinutes) },
            isSelected && styles.selectedCell,
            date > lastDate && styles.futureCell,
          ]}
        />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { alignItems: 'center' },
  // Wider than its column, so that the label does not wrap.
  axisLabel: { width: 56, height: 24, pointerEvents: 'none' },
  selectedCell: { borderWidth: 1.5, borderColor: colors.selected },
  futureCell: { opacity: 0.4 },
}));
