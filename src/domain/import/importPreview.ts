import type { AppData } from '../appData';
import { addToTotal, sumBy } from '../collections/aggregate';
import { createId, findById, upsertById } from '../collections/entity';
import { countCharacters } from '../input/textInput';
import { MAX_SUBJECT_NAME_LENGTH, type Subject } from '../subjects/subject';
import { findMappingError, type ColumnMapping, type MappingError } from './columnMapping';
import { MAX_ROW_COUNT, type CsvTable } from './csvTable';
import { createDuplicateMatcher } from './duplicates';
import { createSubjectId } from './importIds';
import type { RowContext, Session, SkipReason } from './rowReader';
import { matchSubject } from './subjectMatching';
import { readSessions, type ProgressHandler } from './tableReader';

/** More names than this are free text, not subjects. */
export const MAX_SUBJECT_COUNT = 200;

export interface ImportEntry {
  session: Session;
  subject: Subject;
}

export interface SubjectTotal {
  subject: Subject;
  minutes: number;
  isNew: boolean;
}

export interface ImportPreview {
  /** The sessions that are not stored yet, in file order. */
  entries: readonly ImportEntry[];
  /** The subjects of `entries`, longest total first. */
  subjectTotals: readonly SubjectTotal[];
  /** The subjects that can take the rows without one. Null if every row has a subject. */
  defaultSubjectOptions: readonly Subject[] | null;
  hasShortenedNames: boolean;
  skipCounts: ReadonlyMap<SkipReason, number>;
  unreadableLineNumbers: readonly number[];
}

export interface PreviewError {
  error: MappingError | 'tooManySubjects' | 'tooManyRows';
}

interface PreviewInputs extends Pick<AppData, 'subjects' | 'records'>, RowContext {
  table: CsvTable;
  mapping: ColumnMapping;
  /** The subject of rows without one. If it is null, they get the subject `otherSubjectName`. */
  defaultSubjectId: string | null;
  otherSubjectName: string;
}

/** Reads `inputs.table` and compares it with the stored data, which it does not change. */
export async function createPreview(
  inputs: PreviewInputs,
  onProgress?: ProgressHandler,
): Promise<ImportPreview | PreviewError> {
  const { table, mapping, defaultSubjectId, otherSubjectName } = inputs;
  const error = findMappingError(table, mapping);
  if (error) {
    return { error };
  }
  const { sessions, skipCounts, unreadableLineNumbers } = await readSessions(
    table,
    mapping,
    inputs,
    onProgress,
  );
  const names = new Set(sessions.map(session => session.subjectName));
  const hasUnnamedSessions = names.delete('');
  if (sessions.length > MAX_ROW_COUNT) {
    return { error: 'tooManyRows' };
  }
  if (names.size > MAX_SUBJECT_COUNT) {
    return { error: 'tooManySubjects' };
  }

  let { subjects } = inputs;
  const subjectsByName = new Map<string, Subject>();
  for (const name of names) {
    const subject = matchSubject(subjects, name);
    subjects = upsertById(subjects, subject);
    subjectsByName.set(name, subject);
  }
  const pickedSubject = findById(subjects, defaultSubjectId);
  // A random id, so that a subject that was renamed from `otherSubjectName` does not match.
  const defaultSubject =
    pickedSubject ?? matchSubject(subjects, otherSubjectName, createSubjectId(createId()));

  const matchDuplicate = createDuplicateMatcher(inputs.records);
  const entries = sessions
    .map(session => ({
      session,
      subject: subjectsByName.get(session.subjectName) ?? defaultSubject,
    }))
    .filter(({ session, subject }) => !session.subjectName || !matchDuplicate(session, subject.id))
    // An earlier import can have put these rows in any subject, so they match what the others leave.
    .filter(
      ({ session }) => session.subjectName || !matchDuplicate(session, pickedSubject?.id ?? null),
    );
  if (entries.length < sessions.length) {
    skipCounts.set('duplicate', sessions.length - entries.length);
  }

  return {
    entries,
    subjectTotals: listSubjectTotals(entries, inputs.subjects),
    defaultSubjectOptions: hasUnnamedSessions ? subjects : null,
    hasShortenedNames: [...names].some(name => countCharacters(name) > MAX_SUBJECT_NAME_LENGTH),
    skipCounts,
    unreadableLineNumbers,
  };
}

function listSubjectTotals(entries: readonly ImportEntry[], storedSubjects: readonly Subject[]) {
  const totals = new Map<Subject, number>();
  entries.forEach(({ subject, session }) => addToTotal(totals, subject, session.minutes));
  return Array.from(totals, ([subject, minutes]) => ({
    subject,
    minutes,
    isNew: !storedSubjects.includes(subject),
  })).sort((first, second) => second.minutes - first.minutes);
}

/** `range` is null if `entries` is empty. */
export function summarizeEntries(entries: readonly ImportEntry[]) {
  const dates = [...new Set(entries.map(entry => entry.session.date))].sort();
  const [startDate] = dates;
  return {
    minutes: sumBy(entries, entry => entry.session.minutes),
    range: startDate ? { startDate, endDate: dates[dates.length - 1] ?? startDate } : null,
  };
}
