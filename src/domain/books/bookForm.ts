import { z } from 'zod';
import { createId } from '../collections/entity';
import type { MonthlyLists } from '../collections/monthlyLists';
import { getLaterDate } from '../dates/dateOrder';
import { addDays, type LocalDate } from '../dates/localDate';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  parseNumberInput,
  toNumberInput,
} from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import type { StudyRecord } from '../records/studyRecord';
import { toSubjectInput, type SubjectInputSchema } from '../subjects/subjectForm';
import {
  bookPassSchema,
  bookSchema,
  getCurrentPass,
  quotaRuleSchema,
  upsertPass,
  type Book,
  type BookPass,
} from './book';
import { calculateBookProgress } from './bookProgress';
import { sumThroughDate } from './passMonths';
import { applyQuotaChange, getLatestRule, hasQuotaHistory, suggestDailyQuota } from './quotaRules';

type BookFormMessages = Record<
  | 'titleLength'
  | 'totalRange'
  | 'initialRange'
  | 'quotaRange'
  | 'weekdaysRequired'
  | 'finishBeforeStart',
  string
>;

export function createBookFormSchema(
  subjectSchema: SubjectInputSchema,
  messages: BookFormMessages,
) {
  const fields = { ...bookSchema.shape, ...bookPassSchema.shape, ...quotaRuleSchema.shape };
  return z
    .object({
      title: createTextInputSchema(fields.title, messages.titleLength),
      subject: subjectSchema,
      unitLabel: fields.unitLabel,
      coverFileName: fields.coverFileName,
      totalUnits: createNumberInputSchema(fields.totalUnits, messages.totalRange),
      initialUnits: createOptionalNumberInputSchema(fields.initialUnits, messages.initialRange),
      dailyQuota: createOptionalNumberInputSchema(fields.dailyQuota, messages.quotaRange),
      weekdays: fields.weekdays.min(1, messages.weekdaysRequired),
      quotaStart: fields.quotaStart,
      finishByDate: fields.finishByDate,
    })
    .superRefine(({ initialUnits, totalUnits, dailyQuota, quotaStart, finishByDate }, context) => {
      if (initialUnits !== null && initialUnits >= totalUnits) {
        context.addIssue({
          code: 'custom',
          path: ['initialUnits'],
          message: messages.initialRange,
        });
      }
      if (dailyQuota !== null && finishByDate !== null && finishByDate < quotaStart) {
        context.addIssue({
          code: 'custom',
          path: ['finishByDate'],
          message: messages.finishBeforeStart,
        });
      }
    });
}

export type BookFormInput = z.input<ReturnType<typeof createBookFormSchema>>;
export type BookFormValues = z.output<ReturnType<typeof createBookFormSchema>>;

function createPass(totalUnits: number, quotaStart: LocalDate): BookPass {
  return {
    id: createId(),
    startDate: quotaStart,
    firstUnit: 1,
    totalUnits,
    initialUnits: 0,
    quotaStart,
    finishByDate: null,
    earlyFinishDate: null,
    quotaRules: [],
  };
}

/** Returns the editor's starting point for a new book. Its title and total are not yet valid. */
export function createBookDraft(subjectId: string, today: LocalDate): Book {
  return {
    id: createId(),
    title: '',
    subjectId,
    unitLabel: 'pages',
    coverFileName: null,
    passes: [createPass(0, today)],
  };
}

/** Appends a pass that starts on `today`, with the total and the quota of the current one. */
export function appendPass(book: Book, today: LocalDate): Book {
  const currentPass = getCurrentPass(book);
  const rule = { ...getLatestRule(currentPass), paused: false };
  const nextPass = applyQuotaChange(createPass(currentPass.totalUnits, today), rule, today);
  return { ...book, passes: upsertPass(book, nextPass) };
}

/** The form edits `draft` and its current pass. */
export function toBookFormInput(draft: Book, today: LocalDate): BookFormInput {
  const pass = getCurrentPass(draft);
  const rule = getLatestRule(pass);
  return {
    title: draft.title,
    subject: toSubjectInput(draft.subjectId),
    unitLabel: draft.unitLabel,
    coverFileName: draft.coverFileName,
    totalUnits: toNumberInput(pass.totalUnits || null),
    initialUnits: toNumberInput(pass.initialUnits || null),
    dailyQuota: toNumberInput(rule.dailyQuota),
    weekdays: rule.weekdays,
    // A first quota on an older book must not apply to the days before it was set.
    quotaStart: hasQuotaHistory(pass, today)
      ? pass.quotaStart
      : getLaterDate(pass.quotaStart, today),
    finishByDate: pass.finishByDate,
  };
}

export function applyBookForm(draft: Book, values: BookFormValues, today: LocalDate): Book {
  const {
    totalUnits,
    initialUnits,
    dailyQuota,
    weekdays,
    quotaStart,
    finishByDate,
    subject,
    ...bookFields
  } = values;
  const pass = {
    ...getCurrentPass(draft),
    totalUnits,
    initialUnits: initialUnits ?? 0,
    finishByDate,
  };
  const rule = { ...getLatestRule(pass), dailyQuota, weekdays };
  const scheduledPass = hasQuotaHistory(pass, today)
    ? applyQuotaChange(pass, rule, today)
    : { ...pass, quotaStart, quotaRules: [{ ...rule, effectiveDate: quotaStart }] };
  return {
    ...draft,
    ...bookFields,
    subjectId: subject.id,
    passes: upsertPass(draft, scheduledPass),
  };
}

/** Returns the quota that finishes the book by `input.finishByDate`, or null if `input` determines none. */
export function suggestFormQuota(
  draft: Book,
  input: BookFormInput,
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
): number | null {
  const startDate = getLaterDate(input.quotaStart, today);
  const { months } = calculateBookProgress(draft, records);
  const remainingUnits =
    parseNumberInput(input.totalUnits) -
    (parseNumberInput(input.initialUnits) || 0) -
    sumThroughDate(months, 'units', addDays(startDate, -1));
  return input.finishByDate && remainingUnits > 0
    ? suggestDailyQuota(remainingUnits, { startDate, endDate: input.finishByDate }, input.weekdays)
    : null;
}
