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
 * Returns `record.planId` if that plan has the record's date and subject. Otherwise returns the
 * first such plan that is open, preferring one with the record's book and skipping other books.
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
  const status =
    statuses.find(({ plan }) => plan.id === planId) ??
    statuses.find(({ plan, isDone }) => !isDone && plan.bookId === bookId) ??
    statuses.find(({ plan, isDone }) => !isDone && (plan.bookId === null || bookId === null));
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
