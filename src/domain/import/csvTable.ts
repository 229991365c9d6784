import Papa from 'papaparse';
import { sumBy } from '../collections/aggregate';
import { getDateForm } from './dateText';
import { parseDuration } from './durationText';
import { countKnownHeaders, isTotalLabel, parseHeader, type Header } from './headerNames';
import { splitTimestamp } from './timestampText';

export const MAX_ROW_COUNT = 100_000;
/** The share by which a total can differ from the sum of its parts, which a spreadsheet rounds. */
export const TOTAL_TOLERANCE = 0.05;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROW_COUNT = 20;
const FOOTER_SEARCH_ROW_COUNT = 300;
/** Leaves room for a title, a footer, and an empty line after each row. */
const MAX_PARSED_ROW_COUNT = 3 * MAX_ROW_COUNT;
const MIN_COLUMN_COUNT = 2;
const SAMPLE_ROW_COUNT = 50;

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: readonly string[];
}

/** `rows` excludes the title, empty rows and the footer. */
export interface CsvTable {
  headers: readonly Header[];
  rows: readonly TableRow[];
}

export interface TableError {
  error: 'missingHeader' | 'noRows' | 'tooManyRows' | 'unclosedQuote';
  lineNumber?: number;
}

export function isDateCell(cell: string): boolean {
  return getDateForm(splitTimestamp(cell).dateText) !== null;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function getCell({ cells }: TableRow, column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}

/** Returns the number or the minutes that a cell holds, or else 0. */
export function getAmount(row: TableRow, column: number): number {
  return parseDuration(getCell(row, column), 'minutes') || 0;
}

export function listSampleRows({ rows }: CsvTable): readonly TableRow[] {
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the distinct values of `columns` that are not blank. */
export function listValues(rows: readonly TableRow[], columns: readonly number[]): string[] {
  const values = columns.flatMap(column => [...new Set(rows.map(row => row.cells[column] ?? ''))]);
  return values.filter(isFilled);
}

/** Turns `a, "b"` into `a,"b"`: papaparse reads a quote after a space as text. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)(?= *(?:${delimiter}|$))`, 'gm');
  return text.includes(' "') ? text.replace(quotedCell, '$1$2') : text;
}

function parseRows(text: string, delimiter: string, maxRowCount: number) {
  const config = { delimiter, newline: '\n', preview: maxRowCount };
  return Papa.parse(removeSpacesBeforeQuotes(text, delimiter), config);
}

/** Returns 0 unless `cells` have no date, and have a known name or are only text above a date. */
function getHeaderScore(cells: readonly string[], nextCells: readonly string[] = []): number {
  const filledCount = cells.filter(isFilled).length;
  if (filledCount < MIN_COLUMN_COUNT || cells.some(isDateCell)) {
    return 0;
  }
  const knownCount = countKnownHeaders(cells);
  const isTextAboveDate =
    nextCells.some(isDateCell) &&
    !cells.some(cell => Number.isFinite(parseDuration(cell, 'minutes')));
  return knownCount > 0 || isTextAboveDate ? filledCount + 2 * knownCount : 0;
}

/** The header also settles the delimiter, which papaparse misjudges under a title. */
function findHeader(text: string): { delimiter: string; rowIndex: number } | undefined {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const { data } = parseRows(
      text.slice(0, HEADER_SEARCH_LENGTH),
      delimiter,
      HEADER_SEARCH_ROW_COUNT,
    );
    return data.map((cells, rowIndex) => {
      const nextCells = data.slice(rowIndex + 1).find(row => row.some(isFilled));
      return { delimiter, rowIndex, score: getHeaderScore(cells, nextCells) };
    });
  });
  return candidates
    .sort((first, second) => second.score - first.score)
    .find(({ score }) => score > 0);
}

function hasDate({ cells }: TableRow): boolean {
  return cells.some(isDateCell);
}

/** True if `row` has only amounts, and one of them covers its column in `datedRows`. */
function isUnlabelledTotal(row: TableRow, datedRows: readonly TableRow[]): boolean {
  return (
    !row.cells.some(cell => Number.isNaN(parseDuration(cell, 'minutes'))) &&
    row.cells.some((_, column) => {
      const sum = sumBy(datedRows, datedRow => getAmount(datedRow, column));
      return getAmount(row, column) > sum * (1 - TOTAL_TOLERANCE);
    })
  );
}

/** True for a total, with or without a label, and for the header of a summary table. */
function isFooterStart(row: TableRow, datedRows: readonly TableRow[]): boolean {
  return (
    isTotalLabel(row.cells.find(isFilled) ?? '') ||
    countKnownHeaders(row.cells) >= MIN_COLUMN_COUNT ||
    isUnlabelledTotal(row, datedRows)
  );
}

/** The footer is after the last row that has a date. */
function removeFooter(rows: readonly TableRow[]): readonly TableRow[] {
  const lastRows = rows.slice(-FOOTER_SEARCH_ROW_COUNT);
  const datedRows = lastRows.filter(hasDate);
  const lastDatedRow = datedRows.at(-1);
  const footerStart =
    lastDatedRow &&
    lastRows.find(row => row.lineNumber > lastDatedRow.lineNumber && isFooterStart(row, datedRows));
  return footerStart ? rows.slice(0, rows.lastIndexOf(footerStart)) : rows;
}

/** A quoted cell can span lines. */
function addLineNumbers(cellRows: readonly string[][], hasQuotes: boolean): TableRow[] {
  let nextLineNumber = 1;
  return cellRows.map(cells => {
    const lineNumber = nextLineNumber;
    nextLineNumber += hasQuotes ? cells.join('').split('\n').length : 1;
    return { lineNumber, cells };
  });
}

export function parseTable(fileText: string): CsvTable | TableError {
  // papaparse accepts one kind of line end in a file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    return { error: isFilled(text) ? 'missingHeader' : 'noRows' };
  }
  const { delimiter, rowIndex } = header;
  const { data, errors, meta } = parseRows(text, delimiter, MAX_PARSED_ROW_COUNT);
  const allRows = addLineNumbers(data, text.includes('"'));
  if (errors[0]) {
    // The cell has absorbed the rows after it, so they cannot be counted or read.
    return { error: 'unclosedQuote', lineNumber: allRows[errors[0].row]?.lineNumber };
  }
  const rows = removeFooter(allRows.slice(rowIndex + 1).filter(row => row.cells.some(isFilled)));
  if (meta.truncated || rows.length > MAX_ROW_COUNT) {
    return { error: 'tooManyRows' };
  }
  const headers = (data[rowIndex] ?? []).map(parseHeader);
  return rows.length > 0 ? { headers, rows } : { error: 'noRows' };
}
