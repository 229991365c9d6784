import { sumBy } from '../collections/aggregate';
import { MINUTES_PER_HOUR } from '../dates/timeUnits';
import { parseNumberInput } from '../input/numberInput';
import { normalizeText } from '../input/textInput';
import {
  getAmount,
  getCell,
  isDateCell,
  listSampleRows,
  listValues,
  TOTAL_TOLERANCE,
  type CsvTable,
} from './csvTable';
import { parseDuration } from './durationText';
import { HEADER_NAMES, isSubjectHeader, isTotalTimeHeader, type NamedField } from './headerNames';

export const LAYOUTS = ['rowPerSession', 'columnPerSubject'] as const;

/** `extraMinutes` is added to `duration`, for a sheet with hours and minutes in two columns. */
export type Field = NamedField | 'extraMinutes';

export interface ColumnSelection {
  layout: (typeof LAYOUTS)[number];
  /** The index of the column that supplies each field. */
  columns: Record<Field, number | null>;
}

const NO_COLUMNS: ColumnSelection['columns'] = {
  date: null,
  start: null,
  end: null,
  duration: null,
  extraMinutes: null,
  subject: null,
  note: null,
};

/** Header names that can stand for a duration or for a start. */
const AMBIGUOUS_TIME_NAMES = ['time', '時間'];
/** 16:00 or later, which is too long for a day's study, or a time with AM or PM. */
const TIME_OF_DAY = /^(1[6-9]|2\d):|\d ?[ap]m|午[前後]/;

function toColumn(index: number): number | null {
  return index === -1 ? null : index;
}

export function hasDates(table: CsvTable, column: number | null): column is number {
  return listSampleRows(table).some(row => isDateCell(getCell(row, column)));
}

function hasTimesOfDay(table: CsvTable, column: number): boolean {
  return listSampleRows(table).some(
    row => row.cells.some(isDateCell) && TIME_OF_DAY.test(normalizeText(getCell(row, column))),
  );
}

/** Returns the columns that hold a subject's durations in the layout `columnPerSubject`. */
export function listSubjectColumns(
  { headers, rows }: CsvTable,
  dateColumn: number | null,
): number[] {
  return headers.flatMap((header, column) => {
    const values =
      column !== dateColumn && isSubjectHeader(header) ? listValues(rows, [column]) : [];
    const durations = values.flatMap(value => parseDuration(value, 'minutes') ?? []);
    return durations.filter(Number.isFinite).length >= Math.max(1, durations.length / 2)
      ? [column]
      : [];
  });
}

function matchHeaderNames(table: CsvTable): ColumnSelection['columns'] {
  const columns = { ...NO_COLUMNS };
  const names = table.headers.map(({ name }, column) =>
    AMBIGUOUS_TIME_NAMES.includes(name) && hasTimesOfDay(table, column) ? 'timestamp' : name,
  );
  for (const field of Object.keys(HEADER_NAMES) as NamedField[]) {
    columns[field] =
      HEADER_NAMES[field]
        .split(' ')
        .map(name => names.indexOf(name))
        .find(column => column !== -1 && !Object.values(columns).includes(column)) ?? null;
  }
  return columns;
}

/** Finds an hours column and the minutes column after it, if they are two parts of one duration. */
function findSplitDuration(table: CsvTable) {
  const { headers } = table;
  const duration = headers.findIndex(({ name, text, unit }, column) => {
    const next = headers[column + 1];
    const hasMinutesPart = next?.unit === 'minutes' && [name, 'minutes'].includes(next.name);
    return (unit === 'hours' || text === '時間') && hasMinutesPart;
  });
  if (duration === -1) {
    return null;
  }
  const extraMinutes = duration + 1;
  const parts = listSampleRows(table)
    .map(row => ({
      hoursCell: getCell(row, duration),
      minutes: parseNumberInput(getCell(row, extraMinutes)),
    }))
    .filter(({ hoursCell, minutes }) => parseDuration(hoursCell, 'hours') && minutes > 0);
  const splitCount = parts.filter(
    ({ hoursCell, minutes }) =>
      Number.isInteger(parseNumberInput(hoursCell)) && minutes < MINUTES_PER_HOUR,
  ).length;
  return splitCount >= parts.length / 2 ? { duration, extraMinutes } : null;
}

/** True if `column` holds the sum of two or more subject columns in most rows. */
function isSumOfSubjects(table: CsvTable, column: number, dateColumn: number | null): boolean {
  const rows = listSampleRows(table).filter(row => getAmount(row, column) > 0);
  const subjectColumns = listSubjectColumns({ ...table, rows }, dateColumn);
  const matchingRows = rows.filter(row => {
    const sum = sumBy(subjectColumns, subjectColumn => getAmount(row, subjectColumn));
    return Math.abs(sum / getAmount(row, column) - 1) <= TOTAL_TOLERANCE;
  });
  return subjectColumns.length > 1 && matchingRows.length > rows.length / 2;
}

export function suggestColumns(table: CsvTable): ColumnSelection {
  const { headers } = table;
  const columns = { ...matchHeaderNames(table), ...findSplitDuration(table) };
  if (!hasDates(table, columns.start) && !hasDates(table, columns.end)) {
    columns.date ??= toColumn(headers.findIndex((_, column) => hasDates(table, column)));
  }
  const hasSessionDuration =
    columns.duration !== null && !isSumOfSubjects(table, columns.duration, columns.date);
  if (!hasSessionDuration && columns.end === null) {
    const subjectColumns = listSubjectColumns(table, columns.date);
    const hasSubjectNames = columns.subject !== null && !subjectColumns.includes(columns.subject);
    if (subjectColumns.length > 0 && !hasSubjectNames) {
      return {
        layout: 'columnPerSubject',
        columns: { ...columns, date: columns.date ?? columns.start },
      };
    }
  }
  columns.duration ??= toColumn(headers.findIndex(isTotalTimeHeader));
  return { layout: 'rowPerSession', columns };
}
