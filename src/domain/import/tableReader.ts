import { addToTotal } from '../collections/aggregate';
import type { ColumnMapping } from './columnMapping';
import { MAX_ROW_COUNT, type CsvTable } from './csvTable';
import { createSessionReaders, type RowContext, type Session, type SkipReason } from './rowReader';

const ROWS_PER_STEP = 2500;

/** Awaited between the steps of a long file, with the ratio of rows that are read. */
export type ProgressHandler = (ratio: number) => Promise<void>;

/** Stops early once there are more than `MAX_ROW_COUNT` sessions. */
export async function readSessions(
  table: CsvTable,
  mapping: ColumnMapping,
  context: RowContext,
  onProgress?: ProgressHandler,
) {
  const { headers, rows } = table;
  const readers = createSessionReaders(table, mapping, context);
  const sessions: Session[] = [];
  const skipCounts = new Map<SkipReason, number>();
  const unreadableLineNumbers = new Set<number>();

  for (
    let index = 0;
    index < rows.length && sessions.length <= MAX_ROW_COUNT;
    index += ROWS_PER_STEP
  ) {
    if (index > 0) {
      await onProgress?.(index / rows.length);
    }
    rows.slice(index, index + ROWS_PER_STEP).forEach(row => {
      // An unquoted delimiter has moved the later cells out of their columns.
      const isShifted =
        row.cells.length > headers.length && row.cells.slice(headers.length).join('').trim() !== '';
      readers.forEach(readSession => {
        const result = isShifted ? 'unreadable' : readSession(row);
        if (typeof result === 'string') {
          addToTotal(skipCounts, result, 1);
        } else if (result) {
          sessions.push(result);
        }
        if (result === 'unreadable') {
          unreadableLineNumbers.add(row.lineNumber);
        }
      });
    });
  }
  return { sessions, skipCounts, unreadableLineNumbers: [...unreadableLineNumbers] };
}
