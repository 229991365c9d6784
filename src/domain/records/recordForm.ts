import { z } from 'zod';
import { createId } from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import { getTime, localTimeSchema } from '../dates/localTime';
import { toLocalDateTime } from '../dates/studyDate';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { studyRecordSchema, type StudyRecord } from './studyRecord';

/** The editor's starting point: a stored record, or a new one that may have no duration yet. */
export type RecordDraft = Omit<StudyRecord, 'minutes'> & { minutes: number | null };
export type RecordPrefill = Partial<Omit<StudyRecord, 'id'>>;

type RecordFormMessages = Record<
  'subjectRequired' | 'futureDate' | 'minutesRange' | 'noteLength',
  string
>;

interface RecordFormContext {
  draft: RecordDraft;
  today: LocalDate;
  messages: RecordFormMessages;
}

export function createRecordFormSchema({ draft, today, messages }: RecordFormContext) {
  const fields = studyRecordSchema.shape;
  return z.object({
    subjectId: createTextInputSchema(fields.subjectId, messages.subjectRequired),
    // A stored date can be after `today` following a change of time zone or of the day start.
    date: fields.date.refine(date => date <= today || date === draft.date, messages.futureDate),
    startTime: localTimeSchema.nullable(),
    minutes: createNumberInputSchema(fields.minutes, messages.minutesRange),
    note: createTextInputSchema(fields.note, messages.noteLength),
    planId: fields.planId,
  });
}

export type RecordFormInput = z.input<ReturnType<typeof createRecordFormSchema>>;
export type RecordFormValues = z.output<ReturnType<typeof createRecordFormSchema>>;

/** A `prefill.date` after `today` is replaced by `today`. */
export function createRecordDraft(prefill: RecordPrefill, today: LocalDate): RecordDraft {
  return {
    id: createId(),
    subjectId: '',
    startAt: null,
    minutes: null,
    bookId: null,
    bookPassId: null,
    unitsDone: null,
    note: '',
    planId: null,
    source: 'manual',
    ...prefill,
    date: prefill.date && prefill.date < today ? prefill.date : today,
  };
}

export function toRecordFormInput(draft: RecordDraft): RecordFormInput {
  return {
    subjectId: draft.subjectId,
    date: draft.date,
    startTime: draft.startAt && getTime(draft.startAt),
    minutes: toNumberInput(draft.minutes),
    note: draft.note,
    planId: draft.planId,
  };
}

/** Keeps `draft.startAt` unless its date or time was edited, so a new `dayStartHour` never moves it. */
export function applyRecordForm(
  draft: RecordDraft,
  { startTime, ...fields }: RecordFormValues,
  dayStartHour: number,
): StudyRecord {
  const isStartUnchanged =
    fields.date === draft.date && startTime === toRecordFormInput(draft).startTime;
  const startAt = isStartUnchanged
    ? draft.startAt
    : startTime && toLocalDateTime(fields.date, startTime, dayStartHour);
  return { ...draft, ...fields, startAt };
}
