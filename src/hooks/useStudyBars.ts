import type { StudyBar } from '../components/charts/BarPlot';
import { useToday } from '../context/TodayContext';
import { listBuckets, type BucketUnit } from '../domain/analysis/periodTotals';
import type { MonthlyLists } from '../domain/collections/monthlyLists';
import { isInRange, type DateRange } from '../domain/dates/dateRange';
import type { LocalDate } from '../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../domain/dates/timeUnits';
import type { StudyRecord } from '../domain/records/studyRecord';
import { listSubjectMinutes } from '../domain/records/studyTotals';
import { useLocale } from '../i18n/LocaleContext';
import { useSubjectLookup } from './useSubjectLookup';

export interface DatedStudyBar extends StudyBar {
  range: DateRange;
}

/** Returns one bar, stacked by subject, for each `unit` of `range`. */
export function useStudyBars(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
  unit: BucketUnit,
): DatedStudyBar[] {
  const { formatDate, formatRelativeDate } = useLocale();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const buckets = listBuckets(records, range, unit);

  function formatLabels(date: LocalDate, isEmphasized: boolean) {
    switch (unit) {
      case 'day':
        return {
          title: formatRelativeDate(date, today),
          axisLabel: {
            text: formatDate(date, buckets.length > DAYS_PER_WEEK ? 'day' : 'weekday'),
            isEmphasized,
          },
        };
      case 'month':
        return {
          title: formatDate(date, 'monthYear'),
          axisLabel: { text: formatDate(date, 'month'), isEmphasized },
        };
      case 'year':
        return {
          title: formatDate(date, 'year'),
          axisLabel: { text: formatDate(date, 'year'), isEmphasized },
        };
    }
  }

  return buckets.map(bucket => ({
    key: `${unit}/${bucket.range.startDate}`,
    ...formatLabels(bucket.range.startDate, isInRange(today, bucket.range)),
    range: bucket.range,
    totalMinutes: bucket.totalMinutes,
    segments: listSubjectMinutes(bucket, getSubject),
  }));
}
