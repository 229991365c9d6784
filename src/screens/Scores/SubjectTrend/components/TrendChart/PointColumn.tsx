import { Caption } from '../../../../../components/atoms/Caption';
import { Touchable } from '../../../../../components/atoms/Touchable';
import { getYear, type LocalDate } from '../../../../../domain/dates/localDate';
import type { TrendPoint } from '../../../../../domain/scores/trend';
import { useLocale } from '../../../../../i18n/LocaleContext';
import {
  formatScore,
  formatScorePercentage,
  useScoreFormatters,
} from '../../../../../i18n/scoreFormatters';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, spacing } from '../../../../../theme';
import { PLOT_HEIGHT, PLOT_TOP } from './plotLayout';

interface PointColumnProps {
  point: TrendPoint;
  /** The date of the column before. The year is shown only where it differs from that date's. */
  previousDate?: LocalDate;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

/** The full-height touch target, date label and accessibility label of one result. */
export function PointColumn({ point, previousDate, width, isSelected, onPress }: PointColumnProps) {
  const { formatDate, formatLabel } = useLocale();
  const { listResultDetails, listTestDetails } = useScoreFormatters();
  const styles = useStyles();
  const { test, result } = point;
  const year = getYear(test.date);
  const label = formatLabel([
    `${test.name}: ${formatScorePercentage(result)}`,
    formatScore(result),
    ...listResultDetails(result),
    ...listTestDetails(test),
  ]);

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn, { width }]}
    >
      <Caption preset="axis" numberOfLines={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {formatDate(test.date, 'monthDayShort')}
      </Caption>
      {!previousDate?.startsWith(year) && (
        <Caption preset="badge" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {year}
        </Caption>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: PLOT_TOP + PLOT_HEIGHT + spacing.sm,
    borderRadius: radii.sm,
  },
  selectedColumn: { backgroundColor: colors.muted },
}));
