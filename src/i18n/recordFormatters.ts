import type { Locale } from '.';

/** Explains a save that would take a day past 24 hours. */
export function formatDayLimitError(
  { t, formatDuration }: Locale,
  availableMinutes: number,
): string {
  return availableMinutes > 0
    ? t('records.dayLimit', { duration: formatDuration(availableMinutes) })
    : t('records.dayFull');
}
