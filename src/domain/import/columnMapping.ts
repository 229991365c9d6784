import { parseNumberInput } from '../input/numberInput';
import {
  inferDateOrder,
  inferDurationUnit,
  inferUnitFromElapsedTime,
  type ColumnFormat,
} from './columnFormats';
import {
  hasDates,
  listSubjectColumns,
  suggestColumns,
  type ColumnSelection,
} from './columnSelection';
import { getCell, listSampleRows, listValues, type CsvTable } from './csvTable';
import { getDateForm, type DateOrder } from './dateText';
import type { DurationUnit } from './durationText';
import { countMinutesBetween, createTimestampParser, splitTimestamp } from './timestampText';

/** A format is null if no value depends on it. */
export interface ColumnMapping extends ColumnSelection {
  dateOrder: ColumnFormat<DateOrder> | null;
  durationUnit: ColumnFormat<DurationUnit> | null;
}

export type MappingError = 'noDateColumn' | 'noDurationColumn' | 'noYear' | 'ambiguousFormat';

function listDateColumns(table: CsvTable, { columns }: ColumnSelection): number[] {
  // An end has the format of its start.
  const timestampColumn = hasDates(table, columns.start) ? columns.start : columns.end;
  return [columns.date, timestampColumn].filter(column => hasDates(table, column));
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
