import { STROKES } from '../../../../components/charts/Drawing';
import { LinePlot } from '../../../../components/charts/LinePlot';
import type { AxisLabel } from '../../../../components/charts/axisLabels';
import { createScale } from '../../../../components/charts/plotGeometry';
import { useToday } from '../../../../context/TodayContext';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { buildProgressSeries, SERIES_NAMES } from '../../../../domain/books/progressSeries';
import { addMonths, countDaysBetween, type LocalDate } from '../../../../domain/dates/localDate';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { useTheme } from '../../../../theme';

const PLOT_HEIGHT = 120;

function createUnitScale(totalUnits: number, formatTick: (value: number) => string) {
  // A divisor of `totalUnits` keeps every axis value a whole number.
  const sectionCount = [2, 3, 5].find(count => totalUnits % count === 0) ?? 1;
  return createScale({ max: totalUnits, height: PLOT_HEIGHT, sectionCount, formatTick });
}

/** Cumulative units against the quota, with the forecast. Tapping a date shows its values. */
export function ProgressChart({ progress }: { progress: BookProgress }) {
  const { t, formatDate, formatRelativeDate } = useLocale();
  const { formatNumber } = useBookFormatters();
  const { colors } = useTheme();
  const today = useToday();
  const { color } = useSubjectLookup()(progress.book.subjectId);
  const {
    range: { startDate, endDate },
    points,
  } = buildProgressSeries(progress, today);

  const lineStyles = {
    actual: { ...STROKES.actual, color },
    quota: { ...STROKES.reference, color: colors.textSecondary },
    forecast: { ...STROKES.forecast, color },
  };
  const series = SERIES_NAMES.map(name => ({
    name,
    label: t(`books.detail.series.${name}`),
    lineStyle: lineStyles[name],
    values: points.map(point => point[name]),
  }));

  const getPosition = (date: LocalDate) =>
    countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
  const dateFormat = endDate < addMonths(startDate, 12) ? 'monthDay' : 'monthDayYear';
  const createAxisLabel = (date: LocalDate, align: AxisLabel['align']) => ({
    text: date === today ? t('common.today') : formatDate(date, dateFormat),
    position: getPosition(date),
    align,
  });

  return (
    <LinePlot
      scale={createUnitScale(progress.pass.totalUnits, formatNumber)}
      axisLabels={[
        createAxisLabel(startDate, 'left'),
        ...(startDate < today && today < endDate ? [createAxisLabel(today, 'center')] : []),
        createAxisLabel(endDate, 'right'),
      ]}
      columns={points.map(point => ({
        key: point.date,
        position: getPosition(point.date),
        title: formatRelativeDate(point.date, today),
      }))}
      series={series}
      formatValue={formatNumber}
    />
  );
}
