import { z } from 'zod';
import { idSchema } from '../collections/entity';
import {
  getWeekday,
  listWeekdays,
  localDateSchema,
  weekdaySchema,
  type LocalDate,
  type Weekday,
} from '../dates/localDate';

export const MAX_GOAL_LABEL_LENGTH = 40;
export const GOAL_KINDS = ['dailyMinutes', 'weeklyMinutes', 'dated'] as const;

/** Valid from `effectiveDate` until the `effectiveDate` of the next rule. */
const goalRuleSchema = z.object({
  effectiveDate: localDateSchema,
  targetMinutes: z.int().min(1),
  /** The weekdays on which a daily goal has another target. A target of 0 is a rest day. */
  weekdayTargets: z.array(z.object({ weekday: weekdaySchema, targetMinutes: z.int().min(0) })),
  paused: z.boolean(),
  /** True while the goal's subject is archived. It is apart from the student's own pause. */
  suspended: z.boolean(),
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

export function getLatestGoalRule({ rules }: MinutesGoal): GoalRule {
  return rules.at(-1) ?? rules[0];
}

export function isGoalActive(goal: Goal): boolean {
  return goal.kind === 'dated' ? goal.active : !getLatestGoalRule(goal).paused;
}

export function getWeekdayTarget(rule: GoalRule, weekday: Weekday): number {
  return (rule.weekdayTargets.find(target => target.weekday === weekday) ?? rule).targetMinutes;
}

/** Returns the target in effect on `date`; 0 before the first rule, while paused and on a rest day. */
export function getTargetMinutes(goal: MinutesGoal, date: LocalDate): number {
  const rule = goal.rules.filter(({ effectiveDate }) => effectiveDate <= date).at(-1);
  return !rule || rule.paused || rule.suspended ? 0 : getWeekdayTarget(rule, getWeekday(date));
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

export function hasTargetBefore(goal: MinutesGoal, date: LocalDate): boolean {
  return goal.rules.some(rule => rule.effectiveDate < date && !rule.paused && !rule.suspended);
}

function hasSameTargets(first: GoalRule, second: GoalRule): boolean {
  return (
    first.paused === second.paused &&
    first.suspended === second.suspended &&
    first.targetMinutes === second.targetMinutes &&
    listWeekdays(0).every(
      weekday => getWeekdayTarget(first, weekday) === getWeekdayTarget(second, weekday),
    )
  );
}

/** Makes `rule` the latest one, replacing the rules from its `effectiveDate` on. */
function addGoalRule(goal: MinutesGoal, rule: GoalRule): MinutesGoal {
  const [firstRule, ...laterRules] = goal.rules.filter(
    stored => stored.effectiveDate < rule.effectiveDate,
  );
  return { ...goal, rules: firstRule ? [firstRule, ...laterRules, rule] : [rule] };
}

/** Applies `changes` to the latest rule from `effectiveDate`. Earlier dates keep their rules. */
export function changeGoalRule(
  goal: MinutesGoal,
  changes: Partial<GoalRule>,
  effectiveDate: LocalDate,
): MinutesGoal {
  const latestRule = getLatestGoalRule(goal);
  const rule = { ...latestRule, ...changes, effectiveDate };
  return hasSameTargets(rule, latestRule) ? goal : addGoalRule(goal, rule);
}
