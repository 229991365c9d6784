import { StatRow, type Stat } from '../../../../components/molecules/StatRow';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import type { Forecast } from '../../../../domain/books/forecast';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../../../../domain/dates/timeUnits';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';

/** Below this value, a rate is shown with two significant digits instead of as a whole number. */
const WHOLE_RATE_MIN = 10;

function roundRate(rate: number): number {
  return rate < WHOLE_RATE_MIN ? Number(rate.toPrecision(2)) : Math.round(rate);
}

export function PaceStats({
  progress,
  forecast,
}: {
  progress: BookProgress;
  forecast: Forecast | null;
}) {
  const { t, formatDuration } = useLocale();
  const { formatUnits } = useBookFormatters();
  const { minutes, workedUnits } = progress;

  function formatUnitTime(unitMinutes: number): string {
    if (unitMinutes < 1) {
      return t('books.detail.seconds', { seconds: roundRate(unitMinutes * SECONDS_PER_MINUTE) });
    }
    return unitMinutes < MINUTES_PER_HOUR
      ? t('books.detail.minutes', { minutes: roundRate(unitMinutes) })
      : formatDuration(unitMinutes);
  }

  const stats: Stat[] = [{ label: t('books.detail.timeSpent'), value: formatDuration(minutes) }];
  if (minutes > 0 && workedUnits > 0) {
    stats.push({
      label: t(`books.units.${progress.book.unitLabel}.timePerUnit`),
      value: formatUnitTime(minutes / workedUnits),
    });
  }
  if (forecast) {
    const count = roundRate(forecast.unitsPerDay);
    stats.push({
      label: t('books.detail.recentPace'),
      value: t('books.detail.pace', { count, units: formatUnits(count, progress.book.unitLabel) }),
    });
  }
  return <StatRow stats={stats} />;
}
