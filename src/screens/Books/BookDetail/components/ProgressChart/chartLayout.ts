import type { LineStyle } from '../../../../../components/atoms/LineSample';
import type { SeriesName } from '../../../../../domain/books/progressSeries';
import type { DateRange } from '../../../../../domain/dates/dateRange';
import { countDaysBetween, type LocalDate } from '../../../../../domain/dates/localDate';

/** gifted-charts draws its top rule this far below the top of its container. */
export const PLOT_TOP = 10;
export const PLOT_HEIGHT = 120;
/** Keeps the dot on the first or last date inside the drawing. */
export const PLOT_INSET = 6;
export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 26;
const DIGIT_WIDTH = 9;

export type LineStyles = Record<SeriesName, LineStyle>;

export function getLineStyles(subjectColor: string, quotaColor: string): LineStyles {
  return {
    actual: { color: subjectColor, thickness: 3 },
    quota: { color: quotaColor, thickness: 1, dashArray: [4, 4] },
    forecast: { color: subjectColor, thickness: 2, dashArray: [2, 4] },
  };
}

/** Scales `range` and 0 to `maxUnits` to a chart that is `width` points wide. */
export function createChartLayout(range: DateRange, maxUnits: number, width: number) {
  const yAxisWidth = String(maxUnits).length * DIGIT_WIDTH + PLOT_INSET;
  const plotWidth = width - yAxisWidth;
  const dayWidth = (plotWidth - 2 * PLOT_INSET) / countDaysBetween(range.startDate, range.endDate);

  return {
    range,
    maxUnits,
    // A divisor of `maxUnits` keeps every axis value a whole number.
    sectionCount: [2, 3, 5].find(count => maxUnits % count === 0) ?? 1,
    width,
    yAxisWidth,
    plotWidth,
    dayWidth,
    getX: (date: LocalDate) =>
      yAxisWidth + PLOT_INSET + countDaysBetween(range.startDate, date) * dayWidth,
  };
}

export type ChartLayout = ReturnType<typeof createChartLayout>;
