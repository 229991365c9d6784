import { z } from 'zod';
import { createId } from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import { createOptionalNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { toResultRow, type ResultField } from './resultRows';
import { testResultSchema, testSchema, type Test, type TestResult } from './score';
import type { ScoredTest } from './testHistory';

type TestFormMessages = Record<
  | 'nameLength'
  | 'futureDate'
  | 'examYearRange'
  | 'subjectRequired'
  | 'resultRequired'
  | 'scoreRequired'
  | 'scoreRange'
  | 'maxScoreRange'
  | 'targetScoreRange'
  | 'deviationRange'
  | 'rankLength',
  string
>;

interface TestFormContext {
  storedTest?: Test;
  today: LocalDate;
  messages: TestFormMessages;
  formatAboveMaxMessage(field: 'score' | 'targetScore', maxScore: number): string;
}

function createResultRowSchema({ messages, formatAboveMaxMessage }: TestFormContext) {
  const fields = testResultSchema.shape;
  return z
    .object({
      subjectId: fields.subjectId,
      score: createOptionalNumberInputSchema(fields.score, messages.scoreRange),
      maxScore: createOptionalNumberInputSchema(fields.maxScore, messages.maxScoreRange),
      targetScore: createOptionalNumberInputSchema(fields.targetScore, messages.targetScoreRange),
      deviation: createOptionalNumberInputSchema(fields.deviation, messages.deviationRange),
      rank: createTextInputSchema(fields.rank.unwrap(), messages.rankLength),
    })
    .superRefine((row, context) => {
      const addError = (field: ResultField, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (row.score === null && (row.deviation !== null || row.rank !== '')) {
        addError('score', messages.scoreRequired);
      }
      if (row.score !== null && row.maxScore === null) {
        addError('maxScore', messages.maxScoreRange);
      }
      const validMaxScore = fields.maxScore.safeParse(row.maxScore).data;
      for (const field of ['score', 'targetScore'] as const) {
        if (validMaxScore !== undefined && (row[field] ?? 0) > validMaxScore) {
          addError(field, formatAboveMaxMessage(field, validMaxScore));
        }
      }
    });
}

export function createTestFormSchema(context: TestFormContext) {
  const { storedTest, today, messages } = context;
  const fields = testSchema.shape;
  const baseSchema = z.object({
    name: createTextInputSchema(fields.name, messages.nameLength),
    // A stored date can be after `today` following a change of time zone or of the day start.
    date: fields.date.refine(
      date => date <= today || date === storedTest?.date,
      messages.futureDate,
    ),
    rows: z
      .array(createResultRowSchema(context))
      .min(1, { error: messages.subjectRequired, abort: true })
      .refine(rows => rows.some(row => row.score !== null), {
        error: messages.resultRequired,
        path: [0, 'score'],
        when: ({ issues }) => issues.length === 0,
      }),
  });

  return z.discriminatedUnion('type', [
    baseSchema.extend({
      type: fields.type.extract(['pastPaper']),
      examYear: createOptionalNumberInputSchema(fields.examYear, messages.examYearRange),
    }),
    baseSchema.extend({
      type: fields.type.exclude(['pastPaper']),
      examYear: z.string().transform(() => null),
    }),
  ]);
}

export type TestFormInput = z.input<ReturnType<typeof createTestFormSchema>>;
export type TestFormValues = z.output<ReturnType<typeof createTestFormSchema>>;

export function toTestFormInput({
  name,
  type,
  date,
  examYear,
  results,
}: ScoredTest): TestFormInput {
  return { name, type, date, examYear: toNumberInput(examYear), rows: results.map(toResultRow) };
}

/** Omits each row that has no score. Keeps the ids of `storedTest` and of its results. */
export function applyTestForm(
  storedTest: ScoredTest | undefined,
  { rows, ...testFields }: TestFormValues,
): { test: Test; results: TestResult[] } {
  const testId = storedTest?.id ?? createId();
  const results = rows.flatMap(({ score, maxScore, rank, ...row }) => {
    if (score === null || maxScore === null) {
      return [];
    }
    const storedResult = storedTest?.results.find(result => result.subjectId === row.subjectId);
    const id = storedResult?.id ?? createId();
    return {
      ...row,
      id,
      testId,
      score,
      maxScore,
      rank: rank || null,
      classAverage: null,
      targetDeviation: null,
    };
  });
  return {
    test: { id: testId, passMark: null, deviation: null, rank: null, note: '', ...testFields },
    results,
  };
}
