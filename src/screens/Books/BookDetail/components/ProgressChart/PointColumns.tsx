import { View } from 'react-native';
import { Touchable } from '../../../../../components/atoms/Touchable';
import { useToday } from '../../../../../context/TodayContext';
import { SERIES_NAMES, type ProgressPoint } from '../../../../../domain/books/progressSeries';
import type { LocalDate } from '../../../../../domain/dates/localDate';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { createThemedStyles } from '../../../../../theme';
import { PLOT_HEIGHT, PLOT_TOP, type ChartLayout } from './chartLayout';

interface PointColumnsProps {
  points: readonly ProgressPoint[];
  layout: ChartLayout;
  selectedDate?: LocalDate;
  onSelect(date: LocalDate): void;
}

/** The touch target and accessibility label of each point; a target reaches halfway to its neighbours. */
export function PointColumns({
  points,
  layout: { getX },
  selectedDate,
  onSelect,
}: PointColumnsProps) {
  const { t, formatRelativeDate, formatLabel } = useLocale();
  const styles = useStyles();
  const today = useToday();

  return points.map((point, index) => {
    const x = getX(point.date);
    const left = (x + getX((points[index - 1] ?? point).date)) / 2;
    const right = (x + getX((points[index + 1] ?? point).date)) / 2;
    const isSelected = point.date === selectedDate;
    const values = SERIES_NAMES.filter(name => point[name] !== null).map(
      name => `${t(`books.detail.series.${name}`)} ${point[name]}`,
    );

    return (
      <Touchable
        key={point.date}
        aria-label={`${formatRelativeDate(point.date, today)}: ${formatLabel(values)}`}
        aria-expanded={isSelected}
        onPress={() => onSelect(point.date)}
        style={[styles.column, { left, width: right - left }]}
      >
        {isSelected && <View style={[styles.cursor, { marginLeft: x - left }]} />}
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles(colors => ({
  column: { position: 'absolute', top: PLOT_TOP, height: PLOT_HEIGHT },
  cursor: { flex: 1, width: 1, backgroundColor: colors.outline },
}));
