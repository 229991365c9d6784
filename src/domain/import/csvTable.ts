import Papa from 'papaparse';
import { getDateForm } from './dateText';
import { parseDuration } from './durationText';
import { countKnownHeaders, isTotalLabel, parseHeader, type Header } from './headerNames';
import { splitTimestamp } from './timestampText';

export const MAX_ROW_COUNT = 100_000;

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

export function listSampleRows({ rows }: CsvTable): readonly TableRow[] {
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the distinct values of `columns` that are not blank. */
export function listValues(rows: readonly TableRow[], columns: readonly number[]): string[] {
  const values = columns.flatMap(column => [...new Set(rows.map(row => row.cells[column] ?? ''))]);
  return values.filter(isFilled);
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
    const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT };
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), config);
    return data.map((cells, rowIndex) => {
      const nextCells = data.slice(rowIndex + 1).find(row => row.some(isFilled));
      return { delimiter, rowIndex, score: getHeaderScore(cells, nextCells) };
    });
  });
  return candidates
    .sort((first, second) => second.score - first.score)
    .find(({ score }) => score > 0);
}

/** True for a total, with or without a label, and for the header of a summary table. */
function isFooterStart({ cells }: TableRow): boolean {
  const isUnlabelledTotal =
    !isFilled(cells[0] ?? '') && !cells.some(cell => Number.isNaN(parseDuration(cell, 'minutes')));
  return (
    isUnlabelledTotal || cells.some(isTotalLabel) || countKnownHeaders(cells) >= MIN_COLUMN_COUNT
  );
}

/** The footer is after the last row that has a date. */
function removeFooter(rows: readonly TableRow[]): readonly TableRow[] {
  let footerLength = 0;
  for (const [index, row] of rows.slice(-FOOTER_SEARCH_ROW_COUNT).reverse().entries()) {
    if (row.cells.some(isDateCell)) {
      return rows.slice(0, rows.length - footerLength);
    }
    footerLength = isFooterStart(row) ? index + 1 : footerLength;
  }
  return rows;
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
  const config = { delimiter, newline: '\n', preview: MAX_PARSED_ROW_COUNT };
  const { data, errors, meta } = Papa.parse(text, config);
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
