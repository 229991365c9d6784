// Every way to log a session creates its record here, so the day, the pass and the plan follow one rule.
import type { AppData } from '../appData';
import { getPassOnDate, NO_BOOK } from '../books/book';
import { createId, findById } from '../collections/entity';
import { getEarlierDate } from '../dates/dateOrder';
import type { LocalDate } from '../dates/localDate';
import { listPlanStatuses } from '../plans/planStatus';
import { getDefaultSubjectId } from './recentSubjects';
import type { StudyRecord } from './studyRecord';

/** The editor's starting point: a stored record, or a new one that may have no duration yet. */
export type RecordDraft = Omit<StudyRecord, 'minutes'> & { minutes: number | null };

export type RecordPrefill = Partial<Omit<StudyRecord, 'id'>>;

/**
 * Returns the plan that a record links to: `planId`, or else the first open plan of its date and
 * subject. A plan with the same `bookId` takes precedence, and one with another book is skipped.
 */
export function findDefaultPlanId(
  data: AppData,
  {
    date,
    subjectId,
    bookId,
    planId,
  }: Pick<StudyRecord, 'date' | 'subjectId' | 'bookId' | 'planId'>,
): string | null {
  const statuses = listPlanStatuses(
    data,
    { startDate: date, endDate: date },
    data.settings.dayStartHour,
  ).filter(({ plan }) => plan.subjectId === subjectId);
  const candidates = [
    ...statuses.filter(({ plan }) => plan.id === planId),
    ...statuses.filter(({ isDone }) => !isDone),
  ];
  const status =
    candidates.find(({ plan }) => plan.bookId === bookId) ??
    candidates.find(({ plan }) => plan.bookId === null || bookId === null);
  return status?.plan.id ?? null;
}

function getBookFields(
  { books }: AppData,
  { bookId, bookPassId, progressEntries = [] }: RecordPrefill,
  date: LocalDate,
) {
  const book = findById(books, bookId);
  return book
    ? { bookId: book.id, bookPassId: bookPassId ?? getPassOnDate(book, date).id, progressEntries }
    : NO_BOOK;
}

/** A `prefill.date` after `today` becomes `today`, unless a timer measured it in another time zone. */
export function createRecordDraft(
  data: AppData,
  prefill: RecordPrefill,
  today: LocalDate,
): RecordDraft {
  const {
    subjectId = getDefaultSubjectId(data),
    source = 'manual',
    date: prefillDate = today,
  } = prefill;
  const date = source === 'timer' ? prefillDate : getEarlierDate(prefillDate, today);
  const draft = {
    id: createId(),
    startAt: null,
    minutes: null,
    note: '',
    planId: null,
    ...prefill,
    subjectId,
    source,
    date,
    ...getBookFields(data, prefill, date),
  };
  return { ...draft, planId: findDefaultPlanId(data, draft) };
}

export function createRecord(
  data: AppData,
  fields: RecordPrefill & Pick<StudyRecord, 'minutes'>,
  today: LocalDate,
): StudyRecord {
  return { ...createRecordDraft(data, fields, today), minutes: fields.minutes };
}

/** The start time and the work in the book describe the original session only, so they are not copied. */
export function copyRecord(
  data: AppData,
  { subjectId, minutes, note, bookId }: StudyRecord,
  today: LocalDate,
): StudyRecord {
  return createRecord(data, { subjectId, minutes, note, bookId }, today);
}
