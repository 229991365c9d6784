import { parseNumberInput } from '../input/numberInput';
import {
  inferDateOrder,
  inferDurationUnit,
  inferUnitFromElapsedTime,
  type ColumnFormat,
} from './columnFormats';
import { getCell, isDateCell, listSampleRows, listValues, type CsvTable } from './csvTable';
import { getDateForm, type DateOrder } from './dateText';
import { parseDuration, type DurationUnit } from './durationText';
import { HEADER_NAMES, isSubjectHeader, isTotalLabel, type NamedField } from './headerNames';
import { countMinutesBetween, createTimestampParser, splitTimestamp } from './timestampText';

export const LAYOUTS = ['rowPerSession', 'columnPerSubject'] as const;

/** `extraMinutes` is added to `duration`, for a sheet with hours and minutes in two columns. */
export type Field = NamedField | 'extraMinutes';

export interface ColumnSelection {
  layout: (typeof LAYOUTS)[number];
  /** The index of the column that supplies each field. */
  columns: Record<Field, number | null>;
}

/** A format is null if no value depends on it. */
export interface ColumnMapping extends ColumnSelection {
  dateOrder: ColumnFormat<DateOrder> | null;
  durationUnit: ColumnFormat<DurationUnit> | null;
}

export type MappingError = 'noDateColumn' | 'noDurationColumn' | 'noYear' | 'ambiguousFormat';

/** The error of hours that are rounded to one decimal. */
const MAX_ROUNDING_MINUTES = 3;

const NO_COLUMNS: ColumnSelection['columns'] = {
  date: null,
  start: null,
  end: null,
  duration: null,
  extraMinutes: null,
  subject: null,
  note: null,
};

function toColumn(index: number): number | null {
  return index === -1 ? null : index;
}

function hasDates(table: CsvTable, column: number | null): column is number {
  return listSampleRows(table).some(row => isDateCell(getCell(row, column)));
}

function listDateColumns(table: CsvTable, { columns }: ColumnSelection): number[] {
  // An end has the format of its start.
  const timestampColumn = hasDates(table, columns.start) ? columns.start : columns.end;
  return [columns.date, timestampColumn].filter(column => hasDates(table, column));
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

function matchHeaderNames({ headers }: CsvTable): ColumnSelection['columns'] {
  const columns = { ...NO_COLUMNS };
  const names = headers.map(header => header.name);
  for (const field of Object.keys(HEADER_NAMES) as NamedField[]) {
    columns[field] =
      HEADER_NAMES[field]
        .split(' ')
        .map(name => names.indexOf(name))
        .find(column => column !== -1 && !Object.values(columns).includes(column)) ?? null;
  }
  return columns;
}

/** Finds an hours and a minutes column that add up, as opposed to one duration in two units. */
function findSplitDuration(table: CsvTable) {
  const { headers } = table;
  const duration = toColumn(
    headers.findIndex(({ name, text }) => name === 'hours' || text === '時間'),
  );
  const extraMinutes = toColumn(headers.findIndex(({ name }) => name === 'minutes'));
  if (duration === null || extraMinutes === null) {
    return null;
  }
  const differences = listSampleRows(table).flatMap(row => {
    const hours = parseDuration(getCell(row, duration), 'hours') ?? 0;
    const minutes = parseDuration(getCell(row, extraMinutes), 'minutes') ?? 0;
    return hours + minutes > 0 ? [Math.abs(hours - minutes)] : [];
  });
  const equalCount = differences.filter(minutes => minutes <= MAX_ROUNDING_MINUTES).length;
  return equalCount > differences.length / 2 ? null : { duration, extraMinutes };
}

function suggestColumns(table: CsvTable): ColumnSelection {
  const columns = { ...matchHeaderNames(table), ...findSplitDuration(table) };
  if (!hasDates(table, columns.start) && !hasDates(table, columns.end)) {
    columns.date ??= toColumn(table.headers.findIndex((_, column) => hasDates(table, column)));
  }
  if (columns.duration === null && columns.end === null) {
    if (columns.subject === null && listSubjectColumns(table, columns.date).length > 0) {
      return {
        layout: 'columnPerSubject',
        columns: { ...columns, date: columns.date ?? columns.start },
      };
    }
    columns.duration = toColumn(table.headers.findIndex(({ label }) => isTotalLabel(label)));
  }
  return { layout: 'rowPerSession', columns };
}

function inferUnit(table: CsvTable, { layout, columns }: ColumnSelection, dateOrder: DateOrder) {
  const { headers, rows } = table;
  if (layout === 'columnPerSubject') {
    const subjectColumns = listSubjectColumns(table, columns.date);
    return inferDurationUnit(
      rows,
      subjectColumns.filter(column => !headers[column]?.unit),
    );
  }
  if (columns.duration === null) {
    return null;
  }
  const parseTimestamp = createTimestampParser(dateOrder);
  const samples = listSampleRows(table).map(row => {
    const start = parseTimestamp(getCell(row, columns.start));
    const end = parseTimestamp(getCell(row, columns.end));
    return {
      amount: parseNumberInput(getCell(row, columns.duration)),
      elapsedMinutes: (start && end && countMinutesBetween(start, end)) ?? 0,
    };
  });
  const headerUnit = columns.extraMinutes === null ? headers[columns.duration]?.unit : 'hours';
  return inferDurationUnit(
    rows,
    [columns.duration],
    headerUnit ?? inferUnitFromElapsedTime(samples),
  );
}

function keepFormat<Value>(
  previous: ColumnFormat<Value> | null | undefined,
  inferred: ColumnFormat<Value> | null,
): ColumnFormat<Value> | null {
  return previous?.value && previous.columns.join() === inferred?.columns.join()
    ? previous
    : inferred;
}

/** Infers the formats for `selection`. A format of `previous` stays while its columns do. */
export function createMapping(
  table: CsvTable,
  selection = suggestColumns(table),
  previous?: ColumnMapping,
): ColumnMapping {
  const dateOrder = keepFormat(
    previous?.dateOrder,
    inferDateOrder(table.rows, listDateColumns(table, selection)),
  );
  const durationUnit = keepFormat(
    previous?.durationUnit,
    inferUnit(table, selection, dateOrder?.value ?? 'mdy'),
  );
  return { layout: selection.layout, columns: selection.columns, dateOrder, durationUnit };
}

/** Returns why `mapping` cannot read any row of `table`, or null if it can. */
export function findMappingError(table: CsvTable, mapping: ColumnMapping): MappingError | null {
  const { date, start, end, duration } = mapping.columns;
  const dateColumns = listDateColumns(table, mapping);
  if (date === null && dateColumns.length === 0) {
    return 'noDateColumn';
  }
  const dateForms = listValues(listSampleRows(table), dateColumns).flatMap(
    cell => getDateForm(splitTimestamp(cell).dateText) ?? [],
  );
  if (dateForms.length > 0 && dateForms.every(form => form === 'yearless')) {
    return 'noYear';
  }
  const hasDuration =
    mapping.layout === 'columnPerSubject'
      ? listSubjectColumns(table, date).length > 0
      : duration !== null || (end !== null && (start ?? date) !== null);
  if (!hasDuration) {
    return 'noDurationColumn';
  }
  return mapping.dateOrder?.value === null || mapping.durationUnit?.value === null
    ? 'ambiguousFormat'
    : null;
}
