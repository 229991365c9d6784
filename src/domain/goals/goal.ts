import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';

const goalBaseSchema = z.object({
  id: idSchema,
  subjectId: idSchema.nullable(),
  label: z.string().max(40),
  active: z.boolean(),
});

export const minutesGoalSchema = goalBaseSchema.extend({
  kind: z.enum(['dailyMinutes', 'weeklyMinutes']),
  targetMinutes: z.int().min(1),
  targetDate: z.null(),
});

export const datedGoalSchema = goalBaseSchema.extend({
  kind: z.literal('dated'),
  targetMinutes: z.null(),
  targetDate: localDateSchema,
});

export const goalSchema = z.discriminatedUnion('kind', [minutesGoalSchema, datedGoalSchema]);

export type Goal = z.infer<typeof goalSchema>;
