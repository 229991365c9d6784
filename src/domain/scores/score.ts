import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';

/** In display order. */
export const TEST_TYPES = ['regular', 'mock', 'pastPaper'] as const;

export const testSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(60),
  type: z.enum(TEST_TYPES),
  /** The date on which the student took the test. */
  date: localDateSchema,
  /** The year in which a past paper was set. Null for the other types. */
  examYear: z.int().min(1900).max(2200).nullable(),
});

export const testResultSchema = z
  .object({
    id: idSchema,
    testId: idSchema,
    subjectId: idSchema,
    score: z.number().min(0),
    maxScore: z.number().positive().max(9999),
    /** In points, like `score`. */
    targetScore: z.number().min(0).nullable(),
    /** The standard score as the result sheet reports it; the app never computes one. */
    deviation: z.number().min(20).max(90).nullable(),
    rank: z.string().max(30).nullable(),
  })
  .refine(result => result.score <= result.maxScore, 'score must not exceed maxScore')
  .refine(
    result => (result.targetScore ?? 0) <= result.maxScore,
    'targetScore must not exceed maxScore',
  );

export type Test = z.infer<typeof testSchema>;
export type TestType = Test['type'];
export type TestResult = z.infer<typeof testResultSchema>;
