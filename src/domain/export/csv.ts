import Papa from 'papaparse';
import type { LocalDate } from '../dates/localDate';
import type { LocalDateTime } from '../dates/localTime';
import { normalizeText } from '../input/textInput';

/** A string stays text in a spreadsheet, so a date needs its own form. Null is an empty cell. */
type CsvCell = string | number | null | { date: LocalDate | LocalDateTime | null };

type CsvRow<Column extends string> = Record<Column, CsvCell>;

/** A formula, an error value, or an apostrophe that a spreadsheet would remove. */
const RESERVED_PREFIX = /^([=+\-@']|#(n\/a|[a-z/0]+[!?])$)/;

/** The parts of a number, date or time in an English or Japanese spreadsheet. */
const VALUE_TOKENS = new RegExp(
  [
    /(jan|febr?)(uary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?/,
    /oct(ober)?|(sept?|nov|dec)(ember)?|[ap]m/,
    /令和|平成|昭和|^[rhs](?=\d+[./-]\d)|[年月日時分秒]/,
    // A digit can precede an exponent or the ISO time separator.
    /\d[et](?=[\d+-])|[\d\s.,:/%()$¥£€+-]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/**
 * Prefixes an apostrophe if a spreadsheet would evaluate `text` or convert it to another type.
 * Quoting prevents neither, and papaparse's `escapeFormulae` covers only single-line formulas.
 */
function escapeText(text: string): string {
  const key = normalizeText(text);
  const isValue = /\d/.test(key)
    ? key.replace(VALUE_TOKENS, '') === ''
    : /^(true|false)$/.test(key);
  return isValue || RESERVED_PREFIX.test(key) ? `'${text}` : text;
}

/** The inverse of `escapeText`. An apostrophe that it would not have added is part of the text. */
export function unescapeText(text: string): string {
  return text.startsWith("'") && escapeText(text.slice(1)) === text ? text.slice(1) : text;
}

function formatCell(cell: CsvCell): string | number | null {
  if (cell === null || typeof cell === 'number') {
    return cell;
  }
  // Excel reads a date and time only with a space between them.
  return typeof cell === 'string' ? escapeText(cell) : cell.date && cell.date.replace('T', ' ');
}

/** The key order of `headers` is the column order. The BOM makes Excel decode the file as UTF-8. */
export function formatCsv<Column extends string>(
  headers: Record<Column, string>,
  rows: readonly CsvRow<Column>[],
): string {
  const columns = Object.keys(headers) as Column[];
  const table = [headers, ...rows].map(row => columns.map(column => formatCell(row[column])));
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table);
}
