import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';

export const testSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(60),
  type: z.enum(['regular', 'mock', 'pastPaper']),
  date: localDateSchema,
  examYear: z.int().min(1900).max(2200).nullable(),
});

export const testResultSchema = z
  .object({
    id: idSchema,
    testId: idSchema,
    subjectId: idSchema,
    score: z.number().min(0),
    maxScore: z.number().positive(),
    targetScore: z.number().min(0).nullable(),
    deviation: z.number().min(20).max(90).nullable(),
    rank: z.string().max(30).nullable(),
  })
  .refine(result => result.score <= result.maxScore, 'score must not exceed maxScore');

export type Test = z.infer<typeof testSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
