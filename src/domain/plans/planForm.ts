import { z } from 'zod';
import type { Book } from '../books/book';
import { findById, getChangedFields } from '../collections/entity';
import { countWeekdaysInRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { toSubjectInput, type SubjectInputSchema } from '../subjects/subjectForm';
import {
  planSchema,
  recurrenceSchema,
  type Plan,
  type PlanTemplate,
  type Recurrence,
} from './plan';
import type { PlanChanges } from './planChanges';
import { endsBefore, normalizeRecurrence } from './planSeries';

type PlanFormMessages = Record<
  | 'titleLength'
  | 'minutesRange'
  | 'weekdayRequired'
  | 'untilBeforeStart'
  | 'noOccurrence'
  | 'dateWithRepeat'
  | 'startTimeRequired',
  string
>;

/** What the form opened with. `recurrence` is null unless `plan` is an occurrence. */
interface PlanDraft {
  plan: Plan;
  recurrence: Recurrence | null;
}

interface PlanFormContext {
  draft: PlanDraft;
  books: readonly Book[];
  subjectSchema: SubjectInputSchema;
  messages: PlanFormMessages;
}

type RepeatInput = Recurrence & { isRepeating: boolean; date: LocalDate };

/** The fields whose error depends on the date and on all of the repeat fields. */
export const REPEAT_ERROR_FIELDS: (keyof RepeatInput)[] = ['date', 'weekdays', 'untilDate'];

function toRecurrence(input: RepeatInput): Recurrence | null {
  return input.isRepeating ? normalizeRecurrence(input) : null;
}

function findRepeatError(
  draft: PlanDraft,
  input: RepeatInput,
): { field: keyof RepeatInput; name: keyof PlanFormMessages } | null {
  const { date } = input;
  const { recurrence } = getChangedFields(draft, { ...draft, recurrence: toRecurrence(input) });
  if (draft.recurrence && recurrence !== undefined && date !== draft.plan.date) {
    return { field: 'date', name: 'dateWithRepeat' };
  }
  // An unchanged rule is not checked, because one occurrence may move past the end of its series.
  if (!recurrence) {
    return null;
  }
  const { rule, weekdays, untilDate } = recurrence;
  if (rule === 'weekly' && weekdays.length === 0) {
    return { field: 'weekdays', name: 'weekdayRequired' };
  }
  if (endsBefore(recurrence, date)) {
    return { field: 'untilDate', name: 'untilBeforeStart' };
  }
  // With unchanged weekdays, the edited occurrence remains even if it was moved to another weekday.
  const hasOccurrence =
    (draft.recurrence !== null && !getChangedFields(draft.recurrence, recurrence).weekdays) ||
    rule === 'daily' ||
    untilDate === null ||
    countWeekdaysInRange({ startDate: date, endDate: untilDate }, weekdays) > 0;
  return hasOccurrence ? null : { field: 'untilDate', name: 'noOccurrence' };
}

/** Returns the book `bookId` if it is a book of `subjectId`. */
export function findSubjectBook(
  books: readonly Book[],
  bookId: string | null,
  subjectId: string,
): Book | undefined {
  const book = findById(books, bookId);
  return book?.subjectId === subjectId ? book : undefined;
}

export function createPlanFormSchema({ draft, books, subjectSchema, messages }: PlanFormContext) {
  const fields = planSchema.shape;
  return recurrenceSchema
    .extend({
      title: createTextInputSchema(fields.title, messages.titleLength),
      subject: subjectSchema,
      bookId: fields.bookId,
      date: fields.date,
      startTime: fields.startTime,
      plannedMinutes: createNumberInputSchema(fields.plannedMinutes, messages.minutesRange),
      reminderOffsetMin: fields.reminderOffsetMin,
      isRepeating: z.boolean(),
    })
    .refine(
      ({ reminderOffsetMin, startTime }) => reminderOffsetMin === null || startTime !== null,
      { path: ['startTime'], message: messages.startTimeRequired },
    )
    .superRefine((input, context) => {
      const error = findRepeatError(draft, input);
      if (error) {
        context.addIssue({ code: 'custom', path: [error.field], message: messages[error.name] });
      }
    })
    .transform(input => {
      const { title, subject, date, startTime, plannedMinutes, reminderOffsetMin } = input;
      const subjectId = subject.id;
      const bookId = findSubjectBook(books, input.bookId, subjectId)?.id ?? null;
      return {
        subject,
        planFields: {
          title,
          subjectId,
          bookId,
          date,
          startTime,
          plannedMinutes,
          reminderOffsetMin,
        },
        recurrence: toRecurrence(input),
      };
    });
}

export type PlanFormInput = z.input<ReturnType<typeof createPlanFormSchema>>;
export type PlanFormValues = z.output<ReturnType<typeof createPlanFormSchema>>;

export function toTemplateInput(template: PlanTemplate) {
  const { title, bookId, startTime, reminderOffsetMin } = template;
  return {
    title,
    subject: toSubjectInput(template.subjectId),
    bookId,
    startTime,
    plannedMinutes: toNumberInput(template.plannedMinutes),
    reminderOffsetMin,
  };
}

export function toPlanFormInput({ plan, recurrence }: PlanDraft): PlanFormInput {
  return {
    ...toTemplateInput(plan),
    date: plan.date,
    isRepeating: recurrence !== null,
    ...(recurrence ?? { rule: 'daily', weekdays: [], untilDate: null }),
  };
}

export function getPlanChanges(draft: PlanDraft, values: PlanFormValues): PlanChanges {
  return getChangedFields<PlanChanges>(
    { ...draft.plan, recurrence: draft.recurrence },
    { ...values.planFields, recurrence: values.recurrence },
  );
}
