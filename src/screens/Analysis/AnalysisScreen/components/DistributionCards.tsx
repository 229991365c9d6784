import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { calculateWeekdayAverages } from '../../../../domain/analysis/weekdayAverages';
import { listWeekdays } from '../../../../domain/dates/localDate';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useHourBars } from '../hooks/useHourBars';
import { PeakCard } from './PeakCard';

const CHART_HEIGHT = 96;

/** The period's study time by time of day, and its average by weekday. */
export function DistributionCards({ scope }: { scope: AnalysisScope }) {
  const { t, formatWeekday } = useLocale();
  const formatRange = useRangeFormatter();
  const getSubject = useSubjectLookup();
  const weekStartsOn = useWeekStart();
  const { records, countedRange, subjectId } = scope;
  const color = subjectId === null ? undefined : getSubject(subjectId).color;
  const { bars: hourBars, untimedNote } = useHourBars(scope);
  const minutesByWeekday = calculateWeekdayAverages(records, countedRange);
  const weekdayBars = listWeekdays(weekStartsOn).map(weekday => ({
    key: String(weekday),
    title: formatWeekday(weekday, 'weekdayLong'),
    axisLabel: { text: formatWeekday(weekday) },
    totalMinutes: minutesByWeekday.get(weekday) ?? 0,
  }));

  return (
    <>
      <PeakCard
        scope={scope}
        title={t('analysis.timeOfDay')}
        bars={hourBars}
        formatPeak={hours => t('analysis.peakHour', { hours })}
        footnote={untimedNote}
        emptyReason={untimedNote}
      >
        <StudyBarChart bars={hourBars} height={CHART_HEIGHT} color={color} />
      </PeakCard>
      <PeakCard
        scope={scope}
        title={t('analysis.byWeekday')}
        bars={weekdayBars}
        formatPeak={weekday => t('analysis.peakWeekday', { weekday })}
        footnote={t('analysis.averageOver', { range: formatRange(countedRange) })}
      >
        <StudyBarChart bars={weekdayBars} height={CHART_HEIGHT} color={color} />
      </PeakCard>
    </>
  );
}
