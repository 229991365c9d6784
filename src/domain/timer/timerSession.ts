import { z } from 'zod';
import { idSchema } from '../collections/entity';

/** What a timed session is recorded against. */
export const timerTargetSchema = z.object({
  subjectId: idSchema,
  bookId: idSchema.nullable(),
  planId: idSchema.nullable(),
});

export const timerSessionSchema = timerTargetSchema.extend({
  startedAtMs: z.number(),
});

export type TimerTarget = z.infer<typeof timerTargetSchema>;
export type TimerSession = z.infer<typeof timerSessionSchema>;
