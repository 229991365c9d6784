import { z } from 'zod';
import type { AppData } from '../appData';
import type { AmountErrorFormatter } from '../books/amountInput';
import {
  listRecordBooks,
  recordBookInputSchema,
  toRecordBookFields,
  toRecordBookInput,
  validateRecordBookInput,
  type RecordBookContext,
} from '../books/recordBookInput';
import { findById } from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import { getTime, localTimeSchema, type LocalTime } from '../dates/localTime';
import { toLocalDateTime, toStudyDate, toTimestampMs } from '../dates/studyDate';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { toSubjectInput, type SubjectInputSchema } from '../subjects/subjectForm';
import { findDefaultPlanId, type RecordDraft } from './newRecord';
import { countAvailableMinutes } from './recordChecks';
import { studyRecordSchema, type StudyRecord } from './studyRecord';

interface RecordFormContext {
  draft: RecordDraft;
  data: AppData;
  nowMs: number;
  subjectSchema: SubjectInputSchema;
  messages: Record<'futureDate' | 'futureStart' | 'minutesRange' | 'noteLength', string>;
  formatAmountError: AmountErrorFormatter;
  formatDayLimitError(availableMinutes: number): string;
}

interface StartFields {
  date: LocalDate;
  startTime: LocalTime | null;
}

export function isStartEdited(draft: RecordDraft, { date, startTime }: StartFields): boolean {
  return date !== draft.date || startTime !== (draft.startAt && getTime(draft.startAt));
}

/** Keeps `draft.startAt` unless its date or time was edited, so a new `dayStartHour` never moves it. */
export function getStartAt(draft: RecordDraft, fields: StartFields, dayStartHour: number) {
  const { date, startTime } = fields;
  return isStartEdited(draft, fields)
    ? startTime && toLocalDateTime(date, startTime, dayStartHour)
    : draft.startAt;
}

export function getRecordBookContext(
  draft: RecordDraft,
  fields: StartFields & { subject: { id: string } },
  data: AppData,
): RecordBookContext {
  const startAt = getStartAt(draft, fields, data.settings.dayStartHour);
  return { draft, data, subjectId: fields.subject.id, date: fields.date, startAt };
}

/** Keeps `draft.planId` until the date, the subject or the book is edited, so opening a record never links it. */
export function findFormPlanId(
  draft: RecordDraft,
  fields: Pick<StudyRecord, 'date' | 'subjectId' | 'bookId'>,
  data: AppData,
): string | null {
  const { date, subjectId } = fields;
  // The field keeps a book of another subject, which the saved record will not have.
  const books = listRecordBooks({ draft, data, date, subjectId, startAt: null });
  const bookId = findById(books, fields.bookId)?.id ?? null;
  const isEdited =
    date !== draft.date || subjectId !== draft.subjectId || fields.bookId !== draft.bookId;
  return isEdited
    ? findDefaultPlanId(data, { date, subjectId, bookId, planId: draft.planId })
    : draft.planId;
}

/**
 * The limits on the date, the start and the day's total apply only to edited values. A stored or a
 * timed value can exceed them after a change of clock, time zone or day start.
 */
export function createRecordFormSchema({
  draft,
  data,
  nowMs,
  subjectSchema,
  messages,
  formatAmountError,
  formatDayLimitError,
}: RecordFormContext) {
  const fields = studyRecordSchema.shape;
  const { dayStartHour } = data.settings;
  const today = toStudyDate(nowMs, dayStartHour);

  return z
    .object({
      subject: subjectSchema,
      date: fields.date.refine(date => date <= today || date === draft.date, messages.futureDate),
      startTime: localTimeSchema.nullable(),
      minutes: createNumberInputSchema(fields.minutes, messages.minutesRange),
      note: createTextInputSchema(fields.note, messages.noteLength),
      planId: fields.planId,
      book: recordBookInputSchema,
    })
    .superRefine((values, context) => {
      const { date, startTime, minutes } = values;
      const reportError = (path: PropertyKey[], message: string) =>
        context.addIssue({ code: 'custom', path, message });

      if (
        startTime &&
        isStartEdited(draft, values) &&
        toTimestampMs(date, startTime, dayStartHour) > nowMs
      ) {
        reportError(['startTime'], messages.futureStart);
      }
      const addsMinutes = date !== draft.date || minutes > (draft.minutes ?? 0);
      const availableMinutes = countAvailableMinutes(data.records, { id: draft.id, date });
      if (addsMinutes && minutes > availableMinutes) {
        reportError(['minutes'], formatDayLimitError(availableMinutes));
      }
      validateRecordBookInput(
        values.book,
        { ...getRecordBookContext(draft, values, data), formatAmountError },
        (path, message) => reportError(['book', ...path], message),
      );
    });
}

export type RecordFormInput = z.input<ReturnType<typeof createRecordFormSchema>>;
export type RecordFormValues = z.output<ReturnType<typeof createRecordFormSchema>>;

export function toRecordFormInput(draft: RecordDraft): RecordFormInput {
  return {
    subject: toSubjectInput(draft.subjectId),
    date: draft.date,
    startTime: draft.startAt && getTime(draft.startAt),
    minutes: toNumberInput(draft.minutes),
    note: draft.note,
    planId: draft.planId,
    book: toRecordBookInput(draft),
  };
}

export function applyRecordForm(
  draft: RecordDraft,
  values: RecordFormValues,
  data: AppData,
): StudyRecord {
  const { subject, startTime, book, ...recordFields } = values;
  const context = getRecordBookContext(draft, { subject, startTime, date: values.date }, data);
  return {
    ...draft,
    // A form field that is neither converted here nor a field of the record is a compile error.
    ...(recordFields satisfies Pick<StudyRecord, keyof typeof recordFields>),
    subjectId: subject.id,
    startAt: context.startAt,
    ...toRecordBookFields(book, context),
  };
}
