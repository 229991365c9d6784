import { z } from 'zod';
import { compareStrings } from '../collections/compare';
import { idSchema } from '../collections/entity';
import { getWeekday, localDateSchema, weekdaySchema, type LocalDate } from '../dates/localDate';

export const MAX_GOAL_LABEL_LENGTH = 40;
export const GOAL_KINDS = ['dailyMinutes', 'weeklyMinutes', 'dated'] as const;

/** Valid from `effectiveDate` until the `effectiveDate` of the next rule. */
const goalRuleSchema = z.object({
  effectiveDate: localDateSchema,
  targetMinutes: z.int().min(1),
  /** The weekdays on which a daily goal has another target. A target of 0 is a rest day. */
  weekdayTargets: z.array(z.object({ weekday: weekdaySchema, targetMinutes: z.int().min(0) })),
  paused: z.boolean(),
});

const goalBaseSchema = z.object({
  id: idSchema,
  /** Null counts all subjects. */
  subjectId: idSchema.nullable(),
});

const minutesGoalSchema = goalBaseSchema.extend({
  kind: z.enum(['dailyMinutes', 'weeklyMinutes']),
  /** Oldest first. The goal has no target before the first one. */
  rules: z.tuple([goalRuleSchema], goalRuleSchema),
});

const datedGoalSchema = goalBaseSchema.extend({
  kind: z.literal('dated'),
  label: z.string().max(MAX_GOAL_LABEL_LENGTH),
  targetDate: localDateSchema,
  active: z.boolean(),
});

export const goalSchema = z.discriminatedUnion('kind', [minutesGoalSchema, datedGoalSchema]);

export type GoalRule = z.infer<typeof goalRuleSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type MinutesGoal = z.infer<typeof minutesGoalSchema>;
export type DatedGoal = z.infer<typeof datedGoalSchema>;

export interface GoalGroups {
  /** Daily before weekly, and overall before per subject. */
  minutesGoals: MinutesGoal[];
  /** Dated today or later, nearest first. */
  upcomingGoals: DatedGoal[];
  /** Most recent first. */
  passedGoals: DatedGoal[];
  /** The goals that are not `active`; they are in no other group. */
  pausedGoals: Goal[];
}

export function getLatestGoalRule({ rules }: MinutesGoal): GoalRule {
  return rules.at(-1) ?? rules[0];
}

export function isGoalActive(goal: Goal): boolean {
  return goal.kind === 'dated' ? goal.active : !getLatestGoalRule(goal).paused;
}

/** Returns the target in effect on `date`; 0 before the first rule, while paused and on a rest day. */
export function getTargetMinutes(goal: MinutesGoal, date: LocalDate): number {
  const rule = goal.rules.filter(({ effectiveDate }) => effectiveDate <= date).at(-1);
  if (!rule || rule.paused) {
    return 0;
  }
  return (rule.weekdayTargets.find(({ weekday }) => weekday === getWeekday(date)) ?? rule)
    .targetMinutes;
}

/** Returns the target on `date` of the goal of `kind` for `subjectId` (null: all subjects), or 0. */
export function findTargetMinutes(
  goals: readonly Goal[],
  { kind, subjectId }: Pick<MinutesGoal, 'kind' | 'subjectId'>,
  date: LocalDate,
): number {
  const targets = goals.map(goal =>
    goal.kind === kind && goal.subjectId === subjectId ? getTargetMinutes(goal, date) : 0,
  );
  return Math.max(0, ...targets);
}

export function groupGoals(goals: readonly Goal[], today: LocalDate): GoalGroups {
  const activeGoals = goals.filter(isGoalActive);
  const datedGoals = activeGoals
    .filter(goal => goal.kind === 'dated')
    .sort((first, second) => compareStrings(first.targetDate, second.targetDate));

  return {
    minutesGoals: activeGoals
      .filter(goal => goal.kind !== 'dated')
      .sort(
        (first, second) =>
          GOAL_KINDS.indexOf(first.kind) - GOAL_KINDS.indexOf(second.kind) ||
          Number(first.subjectId !== null) - Number(second.subjectId !== null),
      ),
    upcomingGoals: datedGoals.filter(goal => goal.targetDate >= today),
    passedGoals: datedGoals.filter(goal => goal.targetDate < today).reverse(),
    pausedGoals: goals.filter(goal => !isGoalActive(goal)),
  };
}
