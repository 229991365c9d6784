import type { LocalDate } from '../dates/localDate';
import { MINUTES_PER_DAY } from '../dates/timeUnits';
import { unescapeText } from '../export/csv';
import { normalizeText, trimText } from '../input/textInput';
import { MAX_NOTE_LENGTH } from '../records/studyRecord';
import type { ColumnMapping } from './columnMapping';
import { listSubjectColumns } from './columnSelection';
import { getCell, type CsvTable, type TableRow } from './csvTable';
import { parseDuration, type DurationUnit } from './durationText';
import { NO_SUBJECT_VALUES, NON_STUDY_VALUES, type Header } from './headerNames';
import { memoizeByValue } from './memoizeByValue';
import { createSessionTimeReader, type SessionTime } from './sessionTime';
import { shortenText } from './shortenText';

export const SKIP_REASONS = [
  'duplicate',
  'tooShort',
  'notStudy',
  'tooLong',
  'future',
  'unreadable',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** The fields of one record, as read from a row. */
export interface Session extends SessionTime {
  /** As written, at any length. Empty if the row has no subject. */
  subjectName: string;
  note: string;
  isNoteShortened: boolean;
}

export interface RowContext {
  today: LocalDate;
  dayStartHour: number;
}

/** Returns null for a cell or a row that records nothing. */
type SessionReader = (row: TableRow) => Session | SkipReason | null;

/** A hyphen stands for an empty cell. */
function readText(cell: string): string {
  const text = cell.trim();
  return text === '' || text === '-' ? '' : trimText(unescapeText(text));
}

function createSession(
  time: SessionTime | null,
  subjectName: string,
  noteCell: string,
  today: LocalDate,
): Session | SkipReason {
  if (!time) {
    return 'unreadable';
  }
  const { date, startAt, minutes } = time;
  if (minutes < 1) {
    return 'tooShort';
  }
  if (minutes > MINUTES_PER_DAY) {
    return 'tooLong';
  }
  if (date > today) {
    return 'future';
  }
  const fullNote = readText(noteCell);
  const note = shortenText(fullNote, MAX_NOTE_LENGTH);
  return { date, startAt, minutes, subjectName, note, isNoteShortened: note !== fullNote };
}

function createDurationParser(unit: DurationUnit | null | undefined) {
  return memoizeByValue((cell: string) => parseDuration(cell, unit ?? 'minutes'));
}

/** Returns a test for the values that `valuesByHeader` lists for `header`. */
function createValueMatcher(valuesByHeader: ReadonlyMap<string, string[]>, header?: Header) {
  const values = valuesByHeader.get(header?.name ?? '') ?? [];
  return memoizeByValue((cell: string) => values.includes(normalizeText(cell)));
}

function createRowReader(
  { headers }: CsvTable,
  { columns, dateOrder, durationUnit }: ColumnMapping,
  { today, dayStartHour }: RowContext,
): SessionReader {
  const readTime = createSessionTimeReader(dateOrder?.value ?? 'mdy', dayStartHour);
  const readDuration = createDurationParser(durationUnit?.value);
  const readExtraMinutes = createDurationParser('minutes');
  const isNoSubject = createValueMatcher(NO_SUBJECT_VALUES, headers[columns.subject ?? -1]);
  const readSubjectName = memoizeByValue((cell: string) =>
    isNoSubject(cell) ? '' : readText(cell),
  );
  const statusColumn = headers.findIndex(({ name }) => NON_STUDY_VALUES.has(name));
  const isNonStudy = createValueMatcher(NON_STUDY_VALUES, headers[statusColumn]);

  return row => {
    if (statusColumn !== -1 && isNonStudy(getCell(row, statusColumn))) {
      return 'notStudy';
    }
    const subjectName = readSubjectName(getCell(row, columns.subject));
    const extraMinutes =
      columns.extraMinutes === null ? null : readExtraMinutes(getCell(row, columns.extraMinutes));
    let duration = columns.duration === null ? null : readDuration(getCell(row, columns.duration));
    if (extraMinutes !== null) {
      duration = (duration ?? 0) + extraMinutes;
    }
    const startCell = getCell(row, columns.start);
    const endCell = getCell(row, columns.end);
    if (subjectName === '' && startCell === '' && endCell === '') {
      // A daily log lists every date, and leaves the other cells empty on a day without study.
      duration ??= 0;
    }
    const time = readTime(getCell(row, columns.date), startCell, endCell, duration);
    return createSession(time, subjectName, getCell(row, columns.note), today);
  };
}

function createSubjectColumnReaders(
  table: CsvTable,
  { columns, dateOrder, durationUnit }: ColumnMapping,
  { today, dayStartHour }: RowContext,
): SessionReader[] {
  const readTime = createSessionTimeReader(dateOrder?.value ?? 'mdy', dayStartHour);

  return listSubjectColumns(table, columns.date).map(column => {
    const header = table.headers[column];
    const subjectName = readText(header?.label ?? '');
    const readDuration = createDurationParser(header?.unit ?? durationUnit?.value);

    return row => {
      const duration = readDuration(getCell(row, column));
      if (duration === null || duration === 0) {
        return null;
      }
      const time = readTime(getCell(row, columns.date), '', '', duration);
      return createSession(time, subjectName, getCell(row, columns.note), today);
    };
  });
}

/** Returns a reader for each session that a row can hold. */
export function createSessionReaders(
  table: CsvTable,
  mapping: ColumnMapping,
  context: RowContext,
): SessionReader[] {
  return mapping.layout === 'columnPerSubject'
    ? createSubjectColumnReaders(table, mapping, context)
    : [createRowReader(table, mapping, context)];
}
