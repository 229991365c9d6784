import type { StudyBar } from '../../../../components/charts/BarPlot';
import { useAppData } from '../../../../context/StoreContext';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { calculateTimeOfDay, listDayHours } from '../../../../domain/analysis/timeOfDay';
import { useLocale } from '../../../../i18n/LocaleContext';

/** Returns a bar per hour of the study date, and a note on any records that have no start time. */
export function useHourBars({ records, countedRange }: AnalysisScope) {
  const { t, formatHour, formatTime } = useLocale();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const { minutesByHour, untimedRecordCount } = calculateTimeOfDay(records, countedRange);
  const formatWholeHour = (hour: number) =>
    formatTime(`${String(hour).padStart(2, '0')}:00`).replace(/^0/, '');

  const bars: StudyBar[] = listDayHours(dayStartHour).map(hour => ({
    key: String(hour),
    title: t('analysis.valueRange', {
      start: formatWholeHour(hour),
      end: formatWholeHour(hour + 1),
    }),
    axisLabel: { text: formatHour(hour) },
    totalMinutes: minutesByHour.get(hour) ?? 0,
  }));
  return {
    bars,
    untimedNote:
      untimedRecordCount > 0
        ? t('analysis.untimedRecords', { count: untimedRecordCount })
        : undefined,
  };
}
