import type { ColumnMapping } from '../../../../domain/import/columnMapping';
import { DATE_ORDERS, parseDate } from '../../../../domain/import/dateText';
import { DURATION_UNITS, parseDuration } from '../../../../domain/import/durationText';
import { useLocale } from '../../../../i18n/LocaleContext';

/** Returns the readings of each format of `mapping`, described by what they make of its example. */
export function useFormatOptions({ dateOrder, durationUnit }: ColumnMapping) {
  const { t, formatDate, formatDuration } = useLocale();

  const dateOrderOptions = DATE_ORDERS.flatMap(value => {
    const date = dateOrder && parseDate(dateOrder.example, value);
    const label = t(`csvImport.mapping.dateOrders.${value}`);
    const description = date ? formatDate(date, 'monthDayYear') : undefined;
    return date || value !== 'ymd' ? { value, label, description } : [];
  });

  const durationUnitOptions = DURATION_UNITS.map(value => {
    const minutes = parseDuration(durationUnit?.example ?? '', value) ?? 0;
    const label = t(`csvImport.mapping.durationUnits.${value}`);
    return { value, label, description: minutes >= 1 ? formatDuration(minutes) : undefined };
  });

  return { dateOrderOptions, durationUnitOptions };
}
