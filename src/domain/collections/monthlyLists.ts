import { isInRange, type DateRange } from '../dates/dateRange';
import { getMonth, type LocalDate, type LocalMonth } from '../dates/localDate';
import { groupBy } from './aggregate';
import { removeById, upsertById, type Entity } from './entity';
import { memoizeByIdentity } from './memoize';

interface Dated {
  date: LocalDate;
}

type DatedEntity = Dated & Entity;

/**
 * Items partitioned by the month of their `date`, in insertion order. An update keeps the identity
 * of every other month's array; persistence and `memoizeByIdentity` depend on that.
 */
export type MonthlyLists<T> = Readonly<Record<LocalMonth, readonly T[]>>;

export function groupByMonth<T extends Dated>(items: readonly T[]): MonthlyLists<T> {
  return Object.fromEntries(groupBy(items, item => getMonth(item.date)));
}

/** Returns the non-empty month arrays that overlap `range` (default: all), oldest first. */
export function getMonthLists<T>(lists: MonthlyLists<T>, range?: DateRange): (readonly T[])[] {
  let months = Object.keys(lists);
  if (range) {
    const [firstMonth, lastMonth] = [getMonth(range.startDate), getMonth(range.endDate)];
    months = months.filter(month => month >= firstMonth && month <= lastMonth);
  }
  return months
    .sort()
    .map(month => lists[month] ?? [])
    .filter(list => list.length > 0);
}

export function listAllItems<T>(lists: MonthlyLists<T>): T[] {
  return getMonthLists(lists).flat();
}

export function listItemsInRange<T extends Dated>(lists: MonthlyLists<T>, range: DateRange): T[] {
  return getMonthLists(lists, range).flatMap(list =>
    list.filter(item => isInRange(item.date, range)),
  );
}

export function listItemsOnDate<T extends DatedEntity>(
  lists: MonthlyLists<T>,
  date: LocalDate,
): T[] {
  return (lists[getMonth(date)] ?? []).filter(item => item.date === date);
}

/** Cached, because saving a new item first searches every month for its id. */
const listIds = memoizeByIdentity((list: readonly Entity[]) => list.map(item => item.id));

/** Searches the newest month first, where most look-ups end. */
export function findItem<T extends DatedEntity>(lists: MonthlyLists<T>, id: string): T | undefined {
  for (const list of getMonthLists(lists).reverse()) {
    const index = listIds(list).indexOf(id);
    if (index >= 0) {
      return list[index];
    }
  }
  return undefined;
}

export function removeItem<T extends DatedEntity>(
  lists: MonthlyLists<T>,
  item: T,
): MonthlyLists<T> {
  const month = getMonth(item.date);
  return { ...lists, [month]: removeById(lists[month] ?? [], item.id) };
}

/** Inserts or replaces `item`, and moves it if its `date` is now in another month. */
export function upsertItem<T extends DatedEntity>(
  lists: MonthlyLists<T>,
  item: T,
): MonthlyLists<T> {
  const month = getMonth(item.date);
  const previous = findItem(lists, item.id);
  const baseLists =
    previous && getMonth(previous.date) !== month ? removeItem(lists, previous) : lists;
  return { ...baseLists, [month]: upsertById(lists[month] ?? [], item) };
}

/** Applies `changes` to each item that satisfies `isMatch`. */
export function updateItems<T extends DatedEntity>(
  lists: MonthlyLists<T>,
  isMatch: (item: T) => boolean,
  changes: Partial<Omit<T, 'id' | 'date'>>,
): MonthlyLists<T> {
  return Object.fromEntries(
    Object.entries(lists).map(([month, list]) => [
      month,
      list.some(isMatch)
        ? list.map(item => (isMatch(item) ? { ...item, ...changes } : item))
        : list,
    ]),
  );
}
