import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';

/** In display order. */
export const TEST_TYPES = ['regular', 'mock', 'pastPaper'] as const;

export const MAX_TEST_NOTE_LENGTH = 500;

const pointsSchema = z.number().min(0);
/** The standard score as the result sheet reports it; the app never computes one. */
const deviationSchema = z.number().min(20).max(90);
const rankSchema = z.string().max(30);

export const testSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(60),
  type: z.enum(TEST_TYPES),
  /** The date on which the student took or will take the test. */
  date: localDateSchema,
  /** The year in which a past paper was set. Null for the other types. */
  examYear: z.int().min(1900).max(2200).nullable(),
  /** The total that passes a past paper, in points. Null for the other types. */
  passMark: pointsSchema.nullable(),
  /** Over all subjects, like `rank`. */
  deviation: deviationSchema.nullable(),
  rank: rankSchema.nullable(),
  note: z.string().max(MAX_TEST_NOTE_LENGTH),
});

export const testResultSchema = z
  .object({
    id: idSchema,
    testId: idSchema,
    subjectId: idSchema,
    /** Null until the student has the result. */
    score: pointsSchema.nullable(),
    maxScore: z.number().positive().max(9999),
    targetScore: pointsSchema.nullable(),
    classAverage: pointsSchema.nullable(),
    deviation: deviationSchema.nullable(),
    targetDeviation: deviationSchema.nullable(),
    rank: rankSchema.nullable(),
  })
  .refine(
    ({ score, targetScore, classAverage, maxScore }) =>
      [score, targetScore, classAverage].every(points => (points ?? 0) <= maxScore),
    'score, targetScore and classAverage must not exceed maxScore',
  );

export type Test = z.infer<typeof testSchema>;
export type TestType = Test['type'];
export type TestResult = z.infer<typeof testResultSchema>;

/** The values of one subject's result, or of a test's total, once it has a score. */
export type ScoredResult = Omit<TestResult, 'testId' | 'subjectId'> & { score: number };

export function hasScore<Result extends Pick<TestResult, 'score'>>(
  result: Result,
): result is Result & { score: number } {
  return result.score !== null;
}
