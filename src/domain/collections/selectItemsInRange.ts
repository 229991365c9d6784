import { isInRange, type DateRange } from '../dates/dateRange';
import { getMonth, type LocalDate } from '../dates/localDate';
import type { MonthlyLists } from './monthlyLists';

/** Returns the items dated in `range`. A month whose items all match keeps its identity. */
export function selectItemsInRange<T extends { date: LocalDate }>(
  lists: MonthlyLists<T>,
  range: DateRange,
): MonthlyLists<T> {
  const [firstMonth, lastMonth] = [getMonth(range.startDate), getMonth(range.endDate)];
  return Object.fromEntries(
    Object.entries(lists)
      .filter(([month]) => month >= firstMonth && month <= lastMonth)
      .map(([month, list]) => {
        const selected =
          month === firstMonth || month === lastMonth
            ? list.filter(item => isInRange(item.date, range))
            : list;
        return [month, selected.length < list.length ? selected : list];
      }),
  );
}
