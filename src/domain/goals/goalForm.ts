import { z } from 'zod';
import { createId } from '../collections/entity';
import { localDateSchema, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../dates/timeUnits';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { getLatestGoalRule, isGoalActive, MAX_GOAL_LABEL_LENGTH, type Goal } from './goal';

export const MAX_TARGET_MINUTES = {
  dailyMinutes: MINUTES_PER_DAY,
  weeklyMinutes: MINUTES_PER_DAY * DAYS_PER_WEEK,
};

type GoalFormMessages = Record<
  'dailyMinutes' | 'weeklyMinutes' | 'duplicate' | 'labelLength' | 'targetDate',
  string
>;

interface GoalFormContext {
  /** The goal being edited, if it is not new. */
  storedGoal?: Goal;
  goals: readonly Goal[];
  today: LocalDate;
  messages: GoalFormMessages;
}

/** Parses to a goal without its `id`. The fields of other kinds are ignored, whatever they hold. */
export function createGoalFormSchema({ storedGoal, goals, today, messages }: GoalFormContext) {
  const storedDate = storedGoal?.kind === 'dated' ? storedGoal.targetDate : null;
  const otherActiveGoals = goals.filter(goal => isGoalActive(goal) && goal.id !== storedGoal?.id);

  const createMinutesSchema = <Kind extends keyof typeof MAX_TARGET_MINUTES>(kind: Kind) =>
    z.object({
      kind: z.literal(kind),
      subjectId: z.string().nullable(),
      targetMinutes: createNumberInputSchema(
        z.int().min(1).max(MAX_TARGET_MINUTES[kind]),
        messages[kind],
      ),
      label: z.string().transform(() => ''),
      targetDate: z
        .string()
        .nullable()
        .transform(() => null),
      active: z.boolean(),
    });

  const datedSchema = z.object({
    kind: z.literal('dated'),
    subjectId: z
      .string()
      .nullable()
      .transform(() => null),
    targetMinutes: z.string().transform(() => null),
    label: createTextInputSchema(
      z.string().min(1).max(MAX_GOAL_LABEL_LENGTH),
      messages.labelLength,
    ),
    targetDate: localDateSchema
      .nullable()
      // A goal that has passed keeps its date when its other fields are edited.
      .pipe(
        z
          .string(messages.targetDate)
          .refine(date => date >= today || date === storedDate, messages.targetDate),
      ),
    active: z.boolean(),
  });

  return z
    .discriminatedUnion('kind', [
      createMinutesSchema('dailyMinutes'),
      createMinutesSchema('weeklyMinutes'),
      datedSchema,
    ])
    .refine(
      ({ kind, subjectId, active }) =>
        kind === 'dated' ||
        !active ||
        !otherActiveGoals.some(goal => goal.kind === kind && goal.subjectId === subjectId),
      { path: ['subjectId'], message: messages.duplicate },
    );
}

export type GoalFormInput = z.input<ReturnType<typeof createGoalFormSchema>>;
export type GoalFormValues = z.output<ReturnType<typeof createGoalFormSchema>>;

export function toGoalFormInput(goal?: Goal): GoalFormInput {
  const input = {
    kind: 'dailyMinutes',
    subjectId: null,
    targetMinutes: '',
    label: '',
    targetDate: null,
    active: true,
  } as const;
  if (!goal) {
    return input;
  }
  const commonFields = {
    ...input,
    kind: goal.kind,
    subjectId: goal.subjectId,
    active: isGoalActive(goal),
  };
  return goal.kind === 'dated'
    ? { ...commonFields, label: goal.label, targetDate: goal.targetDate }
    : { ...commonFields, targetMinutes: toNumberInput(getLatestGoalRule(goal).targetMinutes) };
}

/** A target applies from `today`; earlier dates keep their rules. */
export function applyGoalForm(
  storedGoal: Goal | undefined,
  values: GoalFormValues,
  today: LocalDate,
): Goal {
  const id = storedGoal?.id ?? createId();
  const { kind, subjectId, label, targetDate, targetMinutes, active } = values;
  if (kind === 'dated') {
    return { id, kind, subjectId, label, targetDate, active };
  }
  const rule = { effectiveDate: today, targetMinutes, weekdayTargets: [], paused: !active };
  const storedRules = storedGoal?.kind === kind ? storedGoal.rules : [];
  const [firstRule, ...laterRules] = storedRules.filter(
    ({ effectiveDate }) => effectiveDate < today,
  );
  return { id, kind, subjectId, rules: firstRule ? [firstRule, ...laterRules, rule] : [rule] };
}
