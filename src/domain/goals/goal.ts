import { z } from 'zod';
import { compareStrings } from '../collections/compare';
import { idSchema } from '../collections/entity';
import { localDateSchema, type LocalDate } from '../dates/localDate';

export const MAX_GOAL_LABEL_LENGTH = 40;
export const GOAL_KINDS = ['dailyMinutes', 'weeklyMinutes', 'dated'] as const;

const goalBaseSchema = z.object({
  id: idSchema,
  /** Null counts all subjects. */
  subjectId: idSchema.nullable(),
  label: z.string().max(MAX_GOAL_LABEL_LENGTH),
  active: z.boolean(),
});

const minutesGoalSchema = goalBaseSchema.extend({
  kind: z.enum(['dailyMinutes', 'weeklyMinutes']),
  targetMinutes: z.int().min(1),
  targetDate: z.null(),
});

const datedGoalSchema = goalBaseSchema.extend({
  kind: z.literal('dated'),
  targetMinutes: z.null(),
  targetDate: localDateSchema,
});

export const goalSchema = z.discriminatedUnion('kind', [minutesGoalSchema, datedGoalSchema]);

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

/** Returns the active daily goal of `subjectId`, or the overall one if it is null. */
export function findDailyGoal(
  goals: readonly Goal[],
  subjectId: string | null,
): MinutesGoal | undefined {
  return goals.find(
    (goal): goal is MinutesGoal =>
      goal.active && goal.kind === 'dailyMinutes' && goal.subjectId === subjectId,
  );
}

export function groupGoals(goals: readonly Goal[], today: LocalDate): GoalGroups {
  const activeGoals = goals.filter(goal => goal.active);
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
    pausedGoals: goals.filter(goal => !goal.active),
  };
}
