import { z } from 'zod';
import { listWeekdays, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../dates/timeUnits';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  toNumberInput,
} from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import {
  getLatestGoalRule,
  isGoalActive,
  MAX_GOAL_LABEL_LENGTH,
  type Goal,
  type GoalRule,
} from './goal';

export const MAX_TARGET_MINUTES = {
  dailyMinutes: MINUTES_PER_DAY,
  weeklyMinutes: MINUTES_PER_DAY * DAYS_PER_WEEK,
};

/** Holds the fields of every kind, so that a change of `kind` keeps what was typed. */
export interface GoalFormInput {
  kind: Goal['kind'];
  subjectId: string | null;
  targetMinutes: string;
  hasWeekdayTargets: boolean;
  /** Indexed by `Weekday`. Blank text means `targetMinutes`. */
  weekdayTargets: string[];
  label: string;
  targetDate: LocalDate | null;
  paused: boolean;
}

type GoalFormMessages = Record<
  | 'targetRequired'
  | 'dailyMinutes'
  | 'weeklyMinutes'
  | 'weekdayMinutes'
  | 'duplicate'
  | 'labelLength'
  | 'targetDate',
  string
>;

interface GoalFormContext {
  /** The goal being edited, if it is not new. */
  storedGoal?: Goal;
  goals: readonly Goal[];
  today: LocalDate;
  messages: GoalFormMessages;
}

function createMinutesSchema(
  kind: keyof typeof MAX_TARGET_MINUTES,
  { storedGoal, goals, messages }: GoalFormContext,
) {
  const otherGoals = goals.filter(
    goal => goal.kind === kind && isGoalActive(goal) && goal.id !== storedGoal?.id,
  );

  return z
    .object({
      kind: z.literal(kind),
      subjectId: z.string().nullable(),
      targetMinutes: z
        .string()
        .trim()
        .min(1, messages.targetRequired)
        .pipe(
          createNumberInputSchema(z.int().min(1).max(MAX_TARGET_MINUTES[kind]), messages[kind]),
        ),
      weekdayTargets: z
        .array(
          createOptionalNumberInputSchema(
            z.int().min(0).max(MINUTES_PER_DAY),
            messages.weekdayMinutes,
          ),
        )
        .transform(targets =>
          targets.flatMap((targetMinutes, weekday) =>
            targetMinutes === null ? [] : { weekday, targetMinutes },
          ),
        ),
      paused: z.boolean(),
    })
    .refine(
      ({ subjectId, paused }) => paused || !otherGoals.some(goal => goal.subjectId === subjectId),
      {
        path: ['subjectId'],
        message: messages.duplicate,
      },
    );
}

function createDatedSchema({ storedGoal, today, messages }: GoalFormContext) {
  const storedDate = storedGoal?.kind === 'dated' ? storedGoal.targetDate : null;

  return z.object({
    kind: z.literal('dated'),
    label: createTextInputSchema(
      z.string().min(1).max(MAX_GOAL_LABEL_LENGTH),
      messages.labelLength,
    ),
    // A goal that has passed keeps its date when its other fields are edited.
    targetDate: z
      .string(messages.targetDate)
      .refine(date => date >= today || date === storedDate, messages.targetDate),
    paused: z.boolean(),
  });
}

/** Fields that the form does not show are ignored, whatever they hold. */
export function createGoalFormSchema(context: GoalFormContext) {
  return z.preprocess(
    (input: GoalFormInput) =>
      input.kind === 'dailyMinutes' && input.hasWeekdayTargets
        ? input
        : { ...input, weekdayTargets: [] },
    z.discriminatedUnion('kind', [
      createMinutesSchema('dailyMinutes', context),
      createMinutesSchema('weeklyMinutes', context),
      createDatedSchema(context),
    ]),
  );
}

export type GoalFormValues = z.output<ReturnType<typeof createGoalFormSchema>>;

function toWeekdayInputs(targets: GoalRule['weekdayTargets']): string[] {
  return listWeekdays(0).map(weekday =>
    toNumberInput(targets.find(target => target.weekday === weekday)?.targetMinutes),
  );
}

export function toGoalFormInput(goal?: Goal): GoalFormInput {
  const datedGoal = goal?.kind === 'dated' ? goal : undefined;
  const rule = goal && goal.kind !== 'dated' ? getLatestGoalRule(goal) : undefined;
  const weekdayTargets = rule?.weekdayTargets ?? [];

  return {
    kind: goal?.kind ?? 'dailyMinutes',
    subjectId: goal?.subjectId ?? null,
    targetMinutes: toNumberInput(rule?.targetMinutes),
    hasWeekdayTargets: weekdayTargets.length > 0,
    weekdayTargets: toWeekdayInputs(weekdayTargets),
    label: datedGoal?.label ?? '',
    targetDate: datedGoal?.targetDate ?? null,
    paused: goal !== undefined && !isGoalActive(goal),
  };
}
