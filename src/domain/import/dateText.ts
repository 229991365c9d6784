import { localDateSchema, type LocalDate } from '../dates/localDate';
import { normalizeText } from '../input/textInput';

/** The order of the day, the month and the year. */
export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** An earlier date is a typing error or a spreadsheet's zero date. */
const MIN_DATE = '1980-01-01';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = `(${MONTH_NAMES.join('|')})[a-z]*`;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\([日月火水木金土]\)|[日月火水木金土]曜日?/;
const SEPARATORS = /[\s,./()年月日-]+/g;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(\\d{4}|\\d\\d)';

/** Each pattern matches the result of `normalizeDate`. Without `order`, the column's order applies. */
const DATE_FORMATS: readonly { pattern: RegExp; order?: DateOrder }[] = [
  { pattern: /^(\d{4}) (\d\d?) (\d\d?)t?$/, order: 'ymd' },
  { pattern: /^(\d{4})(\d\d)(\d\d)$/, order: 'ymd' },
  { pattern: /^(\d\d?) (\d\d?) (\d{4}|\d\d?)$/ },
  { pattern: new RegExp(`^${MONTH_NAME} ${DAY} ${YEAR}$`), order: 'mdy' },
  { pattern: new RegExp(`^${DAY} ${MONTH_NAME} ${YEAR}$`), order: 'dmy' },
];

const YEARLESS_DATE = new RegExp(`^(${DAY} ${DAY}|${MONTH_NAME} ${DAY}|${DAY} ${MONTH_NAME})$`);
const DECIMAL_NUMBER = /^\d+[.,]\d+$/;

/** Removes the weekday, and separates the other parts by one space. */
function normalizeDate(text: string): string {
  return normalizeText(text).replace(WEEKDAY, '').replace(SEPARATORS, ' ').trim();
}

function matchDate(text: string): { parts: string[]; order?: DateOrder } | null {
  const normalized = normalizeDate(text);
  for (const { pattern, order } of DATE_FORMATS) {
    const match = pattern.exec(normalized);
    if (match) {
      return { parts: match.slice(1), order };
    }
  }
  return null;
}

/** `ambiguous` needs a `DateOrder`. Only the form counts: `2025-02-30` is `complete`. */
export function getDateForm(text: string): 'complete' | 'ambiguous' | 'yearless' | null {
  const match = matchDate(text);
  if (match) {
    return match.order ? 'complete' : 'ambiguous';
  }
  return YEARLESS_DATE.test(normalizeDate(text)) && !DECIMAL_NUMBER.test(normalizeText(text))
    ? 'yearless'
    : null;
}

/** Returns null unless `text` is an existing date with a year. */
export function parseDate(text: string, columnOrder: DateOrder): LocalDate | null {
  const match = matchDate(text);
  if (!match) {
    return null;
  }
  const { parts, order = columnOrder } = match;
  const getPart = (letter: string) => parts[order.indexOf(letter)] ?? '';
  const year = getPart('y').length === 2 ? `20${getPart('y')}` : getPart('y');
  const month = String(MONTH_NAMES.indexOf(getPart('m')) + 1 || getPart('m'));
  const date = `${year}-${month.padStart(2, '0')}-${getPart('d').padStart(2, '0')}`;
  return date >= MIN_DATE && localDateSchema.safeParse(date).success ? date : null;
}
