import { addToTotal, sumBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { selectItemsInRange } from '../collections/selectItemsInRange';
import { countDaysInRange, countWeekdaysInRange, type DateRange } from '../dates/dateRange';
import { getWeekday, listWeekdays, type Weekday } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { getMonthDayTotals } from '../records/studyTotals';

const sumMonthByWeekday = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
  const minutesByWeekday = new Map<Weekday, number>();
  getMonthDayTotals(monthRecords).forEach(day =>
    addToTotal(minutesByWeekday, getWeekday(day.date), day.totalMinutes),
  );
  return minutesByWeekday;
});

/** Returns the mean minutes of each weekday in `range`. A date with no record counts as 0. */
export function calculateWeekdayAverages(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): Map<Weekday, number> {
  const months = getMonthLists(selectItemsInRange(records, range)).map(sumMonthByWeekday);
  const weekdays = listWeekdays(getWeekday(range.startDate)).slice(0, countDaysInRange(range));
  return new Map(
    weekdays.map(weekday => [
      weekday,
      sumBy(months, month => month.get(weekday) ?? 0) / countWeekdaysInRange(range, [weekday]),
    ]),
  );
}
