import { useAppData } from '../context/StoreContext';
import { addDays, type LocalDate } from '../domain/dates/localDate';
import { getHour, type LocalTime } from '../domain/dates/localTime';
import { useLocale } from '../i18n/LocaleContext';

/** Names the night that `time` means, if it falls after the midnight of the study date `date`. */
export function useNightHint(date: LocalDate, time: LocalTime | null): string | undefined {
  const { t, formatDate } = useLocale();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  return time && getHour(time) < dayStartHour
    ? t('records.night', {
        date: formatDate(date, 'monthDay'),
        nextDate: formatDate(addDays(date, 1), 'monthDay'),
      })
    : undefined;
}
