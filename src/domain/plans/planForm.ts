import { z } from 'zod';
import { createId } from '../collections/entity';
import { getWeekday, type LocalDate } from '../dates/localDate';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { toSubjectInput, type SubjectInputSchema } from '../subjects/subjectForm';
import { includesWeekday } from './occurrences';
import { getPlanTemplate, planSchema, recurrenceSchema, type Plan, type Recurrence } from './plan';

const DEFAULT_PLANNED_MINUTES = 60;

/** The occurrences of a series that an edit applies to. */
export type EditScope = 'single' | 'future';

type PlanFormMessages = Record<
  'titleLength' | 'minutesRange' | 'weekdayRequired' | 'untilBeforeStart' | 'startTimeRequired',
  string
>;

/** Compares by value, ignoring the `weekdays` of a daily rule. */
function isSameRecurrence(first: Recurrence | null, second: Recurrence | null): boolean {
  return (
    first?.rule === second?.rule &&
    first?.untilDate === second?.untilDate &&
    (first?.rule !== 'weekly' || first.weekdays.join() === second?.weekdays.join())
  );
}

function endsBefore({ untilDate }: Recurrence, date: LocalDate): boolean {
  return untilDate !== null && untilDate < date;
}

/** `storedRecurrence` is null unless the form edits an occurrence. */
export function createPlanFormSchema(
  storedRecurrence: Recurrence | null,
  subjectSchema: SubjectInputSchema,
  messages: PlanFormMessages,
) {
  const fields = planSchema.shape;
  return recurrenceSchema
    .extend({
      title: createTextInputSchema(fields.title.min(1), messages.titleLength),
      subject: subjectSchema,
      date: fields.date,
      startTime: fields.startTime,
      plannedMinutes: createNumberInputSchema(fields.plannedMinutes, messages.minutesRange),
      reminderOffsetMin: fields.reminderOffsetMin,
      isRepeating: z.boolean(),
    })
    .refine(
      ({ reminderOffsetMin, startTime }) => reminderOffsetMin === null || startTime !== null,
      {
        path: ['startTime'],
        message: messages.startTimeRequired,
      },
    )
    .refine(
      ({ isRepeating, rule, weekdays }) => !isRepeating || rule === 'daily' || weekdays.length > 0,
      {
        path: ['weekdays'],
        message: messages.weekdayRequired,
      },
    )
    .refine(
      // One occurrence may move past the end of its series.
      values =>
        !values.isRepeating ||
        !endsBefore(values, values.date) ||
        isSameRecurrence(values, storedRecurrence),
      { path: ['untilDate'], message: messages.untilBeforeStart },
    )
    .transform(({ isRepeating, rule, weekdays, untilDate, subject, ...planFields }) => ({
      subject,
      planFields: { ...planFields, subjectId: subject.id },
      recurrence: isRepeating ? { rule, weekdays, untilDate } : null,
    }));
}

export type PlanFormInput = z.input<ReturnType<typeof createPlanFormSchema>>;
export type PlanFormValues = z.output<ReturnType<typeof createPlanFormSchema>>;

export function createPlanDraft(date: LocalDate, subjectId: string): Plan {
  return {
    id: createId(),
    title: '',
    subjectId,
    bookId: null,
    date,
    startTime: null,
    plannedMinutes: DEFAULT_PLANNED_MINUTES,
    reminderOffsetMin: null,
    seriesId: null,
    done: false,
    remainderPlanId: null,
  };
}

export function toPlanFormInput(plan: Plan, recurrence: Recurrence | null): PlanFormInput {
  return {
    ...getPlanTemplate(plan),
    subject: toSubjectInput(plan.subjectId),
    date: plan.date,
    plannedMinutes: toNumberInput(plan.plannedMinutes),
    isRepeating: recurrence !== null,
    ...(recurrence ?? { rule: 'daily', weekdays: [], untilDate: null }),
  };
}

/**
 * Returns the scopes in which `values` can be saved: a new rule cannot apply to one occurrence,
 * and a date outside the rule cannot apply to the later ones.
 */
export function listEditScopes(
  storedRecurrence: Recurrence,
  { planFields, recurrence }: PlanFormValues,
): EditScope[] {
  if (!isSameRecurrence(storedRecurrence, recurrence)) {
    return ['future'];
  }
  const isCoveredByRule =
    includesWeekday(storedRecurrence, getWeekday(planFields.date)) &&
    !endsBefore(storedRecurrence, planFields.date);
  return isCoveredByRule ? ['single', 'future'] : ['single'];
}
