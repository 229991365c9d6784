import { sumBy } from '../collections/aggregate';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../dates/timeUnits';
import { parseNumberInput } from '../input/numberInput';
import { listValues, type TableRow } from './csvTable';
import { DATE_ORDERS, getDateForm, parseDate, type DateOrder } from './dateText';
import { DURATION_UNITS, MINUTES_PER_UNIT, type DurationUnit } from './durationText';
import { splitTimestamp } from './timestampText';

/** How to read the values of `columns` that have several readings, such as `example`. */
export interface ColumnFormat<Value> {
  columns: readonly number[];
  example: string;
  /** Null if the file does not settle it, until the student does. */
  value: Value | null;
}

/** A year, or a weekday and a month name. It spares parsing each timestamp of a long file twice. */
const UNAMBIGUOUS_START = /^(\d{4}|\w{3} [A-Z])/;
/** Above this share, numbers too large for hours are not typing errors. */
const MIN_LARGE_NUMBER_SHARE = 0.15;
const MAX_PLAUSIBLE_HOURS = 12;
/** Pauses make the time from start to end longer than the duration, by at most this factor. */
const MAX_ELAPSED_RATIO = 3;

/** Chooses the order that reads the most dates. Returns null if no date depends on the order. */
export function inferDateOrder(
  rows: readonly TableRow[],
  columns: readonly number[],
): ColumnFormat<DateOrder> | null {
  const dateTexts = columns.flatMap(column => {
    const candidateRows = rows.filter(row => !UNAMBIGUOUS_START.test(row.cells[column] ?? ''));
    return listValues(candidateRows, [column]).map(cell => splitTimestamp(cell).dateText);
  });
  const texts = [...new Set(dateTexts)].filter(text => getDateForm(text) === 'ambiguous');
  if (texts[0] === undefined) {
    return null;
  }
  const counts = DATE_ORDERS.map(order => texts.filter(text => parseDate(text, order)).length);
  const bestOrders = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(...counts));
  const conflict = texts.find(
    text => new Set(bestOrders.map(order => parseDate(text, order))).size > 1,
  );
  return conflict === undefined
    ? { columns, example: texts[0], value: bestOrders[0] ?? null }
    : { columns, example: conflict, value: null };
}

/** Returns the unit in which the amounts are closest to the times from start to end. */
export function inferUnitFromElapsedTime(
  samples: readonly { amount: number; elapsedMinutes: number }[],
): DurationUnit | undefined {
  const validSamples = samples.filter(sample => sample.amount > 0 && sample.elapsedMinutes > 0);
  const amount = sumBy(validSamples, sample => sample.amount);
  const elapsedMinutes = sumBy(validSamples, sample => sample.elapsedMinutes);
  return DURATION_UNITS.find(unit => {
    const ratio = elapsedMinutes / (amount * MINUTES_PER_UNIT[unit]);
    return ratio < MAX_ELAPSED_RATIO && ratio > 1 / MAX_ELAPSED_RATIO;
  });
}

function inferUnitFromMagnitude(amounts: readonly number[]): DurationUnit | null {
  const getShareAbove = (limit: number) =>
    amounts.filter(amount => amount > limit).length / amounts.length;
  if (getShareAbove(HOURS_PER_DAY) > MIN_LARGE_NUMBER_SHARE) {
    return getShareAbove(MAX_PLAUSIBLE_HOURS * MINUTES_PER_HOUR) > 0.5 ? null : 'minutes';
  }
  const hasFraction = !amounts.every(Number.isInteger);
  return hasFraction && getShareAbove(MAX_PLAUSIBLE_HOURS) === 0 ? 'hours' : null;
}

/** Returns null if `columns` have no bare number. `knownUnit` overrides the size of the numbers. */
export function inferDurationUnit(
  rows: readonly TableRow[],
  columns: readonly number[],
  knownUnit?: DurationUnit,
): ColumnFormat<DurationUnit> | null {
  const texts = listValues(rows, columns).filter(
    cell => !cell.includes(':') && parseNumberInput(cell) > 0,
  );
  if (texts[0] === undefined) {
    return null;
  }
  const value = knownUnit ?? inferUnitFromMagnitude(texts.map(parseNumberInput));
  return { columns, example: texts[0].trim(), value };
}
