import type { StudyBar } from '../components/charts/BarPlot';
import { useToday } from '../context/TodayContext';
import { getBucketUnit, listBuckets } from '../domain/analysis/buckets';
import { getPeriodRange, type Period } from '../domain/analysis/period';
import type { AnalysisScope } from '../domain/analysis/scope';
import { countDaysInRange, isInRange, type DateRange } from '../domain/dates/dateRange';
import { getYear, type LocalDate } from '../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../domain/dates/timeUnits';
import { listSubjectMinutes } from '../domain/records/studyTotals';
import { useLocale } from '../i18n/LocaleContext';
import type { DateFormat } from '../i18n/formatters';
import { useGoalTarget } from './useGoalTarget';
import { useRangeFormatter } from './useRangeFormatter';
import { useSubjectLookup } from './useSubjectLookup';
import { useWeekStart } from './useWeekStart';

export interface DatedStudyBar extends StudyBar {
  range: DateRange;
}

/** Returns the formats of an axis label's text and, if that alone is ambiguous, of its group. */
function getAxisFormats(period: Period): [DateFormat, DateFormat?] {
  const { kind, range } = period;
  const yearFormat = getYear(range.startDate) === getYear(range.endDate) ? undefined : 'year';
  switch (getBucketUnit(period)) {
    case 'day':
      return countDaysInRange(range) <= DAYS_PER_WEEK
        ? ['weekday']
        : ['day', kind === 'custom' ? 'month' : undefined];
    case 'week':
      return ['monthDayShort', yearFormat];
    case 'month':
      return ['month', yearFormat];
    case 'year':
      return ['year'];
  }
}

/** Returns the bars of `period`, stacked by subject. A day's bar has the daily goal of `subjectId`. */
export function useStudyBars({
  records,
  period,
  subjectId,
}: Pick<AnalysisScope, 'records' | 'period' | 'subjectId'>): DatedStudyBar[] {
  const { formatDate, formatRelativeDate } = useLocale();
  const formatRange = useRangeFormatter();
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const getSubject = useSubjectLookup();
  const getGoalTarget = useGoalTarget('dailyMinutes', subjectId);
  const unit = getBucketUnit(period);
  const [textFormat, groupFormat] = getAxisFormats(period);

  // A year without its Japanese suffix leaves room for more labels.
  const formatAxisDate = (date: LocalDate, format: DateFormat) =>
    format === 'year' ? getYear(date) : formatDate(date, format);

  function formatTitle(range: DateRange): string {
    if (unit === 'day') {
      return formatRelativeDate(range.startDate, today);
    }
    const isPartial =
      period.kind === 'custom' &&
      countDaysInRange(range) <
        countDaysInRange(getPeriodRange(unit, range.startDate, weekStartsOn));
    return unit === 'week' || isPartial
      ? formatRange(range)
      : formatDate(range.startDate, unit === 'month' ? 'monthYear' : 'year');
  }

  return listBuckets(records, period, weekStartsOn).map(({ range, ...total }) => ({
    key: `${unit}/${range.startDate}`,
    title: formatTitle(range),
    axisLabel: {
      text: formatAxisDate(range.startDate, textFormat),
      group: groupFormat && formatAxisDate(range.startDate, groupFormat),
      isEmphasized: isInRange(today, range),
    },
    range,
    totalMinutes: total.totalMinutes,
    segments: listSubjectMinutes(total, getSubject),
    goalMinutes: unit === 'day' ? getGoalTarget(range.startDate) : 0,
  }));
}
