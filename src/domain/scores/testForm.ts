import { z } from 'zod';
import type { LocalDate } from '../dates/localDate';
import { createOptionalNumberInputSchema } from '../input/numberInput';
import { createTextInputSchema, normalizeText, trimText } from '../input/textInput';
import type { SubjectChoice, SubjectInputSchema } from '../subjects/subjectForm';
import { RESULT_FIELDS, type ResultField } from './resultFields';
import { hasScore, testResultSchema, testSchema, type Test } from './score';
import { sumPoints } from './scoreMath';

const POINT_FIELDS = ['score', 'targetScore', 'classAverage'] as const;

type TestFormMessages = Record<
  | 'nameLength'
  | 'futureDate'
  | 'examYearRange'
  | 'passMarkRange'
  | 'subjectRequired'
  | 'subjectDuplicate'
  | 'resultRequired'
  | 'scoreRequired'
  | 'scoreRange'
  | 'maxScoreRange'
  | 'targetScoreRange'
  | 'classAverageRange'
  | 'deviationRange'
  | 'rankLength'
  | 'noteLength',
  string
>;

interface TestFormContext {
  storedTest?: Test;
  today: LocalDate;
  subjectSchema: SubjectInputSchema;
  messages: TestFormMessages;
  formatAboveMaxMessage(
    field: (typeof POINT_FIELDS)[number] | 'passMark',
    maxScore: number,
  ): string;
}

function createRankInputSchema(message: string) {
  return z
    .string()
    .transform(text => trimText(text) || null)
    .refine(rank => testSchema.shape.rank.safeParse(rank).success, message);
}

function createRowSchema({ subjectSchema, messages, formatAboveMaxMessage }: TestFormContext) {
  const fields = testResultSchema.shape;
  return z
    .object({
      subject: subjectSchema,
      isSuggested: z.boolean(),
      editedFields: z.array(z.enum(RESULT_FIELDS)),
      score: createOptionalNumberInputSchema(fields.score, messages.scoreRange),
      maxScore: createOptionalNumberInputSchema(fields.maxScore, messages.maxScoreRange),
      targetScore: createOptionalNumberInputSchema(fields.targetScore, messages.targetScoreRange),
      classAverage: createOptionalNumberInputSchema(
        fields.classAverage,
        messages.classAverageRange,
      ),
      deviation: createOptionalNumberInputSchema(fields.deviation, messages.deviationRange),
      targetDeviation: createOptionalNumberInputSchema(fields.deviation, messages.deviationRange),
      rank: createRankInputSchema(messages.rankLength),
    })
    .superRefine((row, context) => {
      const reportError = (field: ResultField, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (row.score === null && (row.deviation !== null || row.rank !== null)) {
        reportError('score', messages.scoreRequired);
      }
      const validMaxScore = fields.maxScore.safeParse(row.maxScore).data;
      for (const field of POINT_FIELDS) {
        if (validMaxScore !== undefined && (row[field] ?? 0) > validMaxScore) {
          reportError(field, formatAboveMaxMessage(field, validMaxScore));
        }
      }
    });
}

type RowValues = z.output<ReturnType<typeof createRowSchema>>;

/** Returns the rows to store. Once a test has a score, a suggested row needs a typed value. */
export function listIncludedRows(rows: readonly RowValues[]): readonly RowValues[] {
  return rows.some(hasScore)
    ? rows.filter(row => !row.isSuggested || row.editedFields.some(field => row[field] !== null))
    : rows;
}

/** Rows with equal keys name the same subject. Each new subject has a random id, so its name is used. */
function getSubjectKey({ id, newSubject }: SubjectChoice): string {
  return newSubject ? `name/${normalizeText(newSubject.name)}` : `id/${id}`;
}

function createRowsSchema(formContext: TestFormContext) {
  const { messages } = formContext;
  return z
    .array(createRowSchema(formContext))
    .min(1, { error: messages.subjectRequired, abort: true })
    .superRefine((rows, context) => {
      const includedRows = listIncludedRows(rows);
      const subjectKeys = rows.map(row => getSubjectKey(row.subject));

      rows.forEach((row, rowIndex) => {
        const reportError = (field: keyof RowValues, message: string) =>
          context.addIssue({ code: 'custom', path: [rowIndex, field], message });

        if (subjectKeys.indexOf(getSubjectKey(row.subject)) < rowIndex) {
          reportError('subject', messages.subjectDuplicate);
        }
        if (row.maxScore === null && includedRows.includes(row)) {
          reportError('maxScore', messages.maxScoreRange);
        }
      });
    });
}

export function createTestFormSchema(formContext: TestFormContext) {
  const { storedTest, today, messages, formatAboveMaxMessage } = formContext;
  const fields = testSchema.shape;
  const baseSchema = z.object({
    name: createTextInputSchema(fields.name, messages.nameLength),
    date: fields.date,
    rows: createRowsSchema(formContext),
    deviation: createOptionalNumberInputSchema(fields.deviation, messages.deviationRange),
    rank: createRankInputSchema(messages.rankLength),
    note: createTextInputSchema(fields.note, messages.noteLength),
  });
  const hiddenFieldSchema = z.string().transform(() => null);

  return z
    .discriminatedUnion('type', [
      baseSchema.extend({
        type: fields.type.extract(['pastPaper']),
        examYear: createOptionalNumberInputSchema(fields.examYear, messages.examYearRange),
        passMark: createOptionalNumberInputSchema(fields.passMark, messages.passMarkRange),
      }),
      baseSchema.extend({
        type: fields.type.exclude(['pastPaper']),
        examYear: hiddenFieldSchema,
        passMark: hiddenFieldSchema,
      }),
    ])
    .superRefine(({ date, rows, deviation, rank, passMark }, context) => {
      const reportError = (path: PropertyKey[], message: string) =>
        context.addIssue({ code: 'custom', path, message });
      const isScored = rows.some(hasScore);
      const maxScore = sumPoints(listIncludedRows(rows).map(row => row.maxScore ?? NaN));

      // A stored date can be after `today` following a change of time zone or of the day start.
      if (isScored && date > today && date !== storedTest?.date) {
        reportError(['date'], messages.futureDate);
      }
      if (!isScored && (deviation !== null || rank !== null)) {
        reportError([deviation === null ? 'rank' : 'deviation'], messages.resultRequired);
      }
      if (passMark !== null && passMark > maxScore) {
        reportError(['passMark'], formatAboveMaxMessage('passMark', maxScore));
      }
    });
}

export type TestFormInput = z.input<ReturnType<typeof createTestFormSchema>>;
export type TestFormValues = z.output<ReturnType<typeof createTestFormSchema>>;
