import { z } from 'zod';
import { findById, getChangedFields, hasChangedFields } from '../collections/entity';
import type { MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import type { LocalDate } from '../dates/localDate';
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
  quotaRuleSchema,
  unitCountSchema,
  upsertPass,
  type Book,
  type BookPass,
} from './book';
import type { BookDraft } from './bookDraft';
import { calculateBookProgress } from './bookProgress';
import { getPassBounds } from './coverage';
import { applyQuotaChange, getLatestRule, hasQuotaHistory, moveQuotaStart } from './quotaRules';
import { suggestDailyQuota } from './quotaSuggestion';

type BookFormMessages = Record<
  | 'titleLength'
  | 'totalRange'
  | 'lastBeforeFirst'
  | 'initialRange'
  | 'quotaRange'
  | 'weekdaysRequired'
  | 'finishBeforeStart',
  string
>;

function toPassUnits(values: {
  firstUnit: number | null;
  lastUnit: number;
  initialUnits: number | null;
}) {
  const firstUnit = values.firstUnit || 1;
  return {
    firstUnit,
    totalUnits: values.lastUnit - firstUnit + 1,
    initialUnits: values.initialUnits || 0,
  };
}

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
      /** Blank means 1, which makes `lastUnit` the total. */
      firstUnit: createOptionalNumberInputSchema(fields.firstUnit, messages.totalRange),
      lastUnit: createNumberInputSchema(unitCountSchema, messages.totalRange),
      initialUnits: createOptionalNumberInputSchema(fields.initialUnits, messages.initialRange),
      dailyQuota: createOptionalNumberInputSchema(fields.dailyQuota, messages.quotaRange),
      weekdays: fields.weekdays.min(1, messages.weekdaysRequired),
      quotaStart: fields.quotaStart,
      finishByDate: fields.finishByDate,
    })
    .superRefine((values, context) => {
      const { dailyQuota, quotaStart, finishByDate } = values;
      const { totalUnits, initialUnits } = toPassUnits(values);
      const reportError = (field: keyof typeof values, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (values.firstUnit !== null && totalUnits < 1) {
        reportError('lastUnit', messages.lastBeforeFirst);
      } else if (initialUnits > 0 && initialUnits >= totalUnits) {
        reportError('initialUnits', messages.initialRange);
      }
      if (dailyQuota !== null && finishByDate !== null && finishByDate < quotaStart) {
        reportError('finishByDate', messages.finishBeforeStart);
      }
    });
}

export type BookFormInput = z.input<ReturnType<typeof createBookFormSchema>>;
export type BookFormValues = z.output<ReturnType<typeof createBookFormSchema>>;

export function toBookFormInput({ book, pass }: BookDraft): BookFormInput {
  const rule = getLatestRule(pass);
  return {
    title: book.title,
    subject: toSubjectInput(book.subjectId),
    unitLabel: book.unitLabel,
    coverFileName: book.coverFileName,
    firstUnit: toNumberInput(pass.firstUnit === 1 ? null : pass.firstUnit),
    lastUnit: toNumberInput(getPassBounds(pass).endUnit || null),
    initialUnits: toNumberInput(pass.initialUnits || null),
    dailyQuota: toNumberInput(rule.dailyQuota),
    weekdays: rule.weekdays,
    quotaStart: pass.quotaStart,
    finishByDate: pass.finishByDate,
  };
}

/** Returns the start dates that keep the passes of the book in order. */
export function getStartDateLimits({ book: { passes }, pass }: BookDraft) {
  const index = passes.indexOf(pass);
  return { minDate: passes[index - 1]?.startDate, maxDate: passes[index + 1]?.startDate };
}

function applyPassFields(
  storedPass: BookPass,
  draftPass: BookPass,
  values: BookFormValues,
  today: LocalDate,
): BookPass {
  const { dailyQuota, weekdays, quotaStart, finishByDate } = values;
  const isStartEdited = quotaStart !== draftPass.quotaStart;
  const pass = {
    // A pass takes records from today even if its quota starts later.
    ...(isStartEdited
      ? { ...moveQuotaStart(storedPass, quotaStart), startDate: getEarlierDate(quotaStart, today) }
      : storedPass),
    ...getChangedFields(draftPass, { ...draftPass, ...toPassUnits(values), finishByDate }),
  };

  const draftRule = getLatestRule(draftPass);
  const quotaChanges = getChangedFields(draftRule, { ...draftRule, dailyQuota, weekdays });
  if (isStartEdited && !hasQuotaHistory(storedPass, today)) {
    // A quota that has not run yet starts on the picked date, even a past one.
    return applyQuotaChange(pass, quotaChanges, quotaStart);
  }
  return Object.keys(quotaChanges).length > 0 ? applyQuotaChange(pass, quotaChanges, today) : pass;
}

/** Applies the `values` that differ from `draft` to the book as it is now in `storedBooks`. */
export function applyBookForm(
  storedBooks: readonly Book[],
  draft: BookDraft,
  values: BookFormValues,
  today: LocalDate,
): Book {
  const { title, subject, unitLabel, coverFileName } = values;
  const book = findById(storedBooks, draft.book.id) ?? draft.book;
  const pass = findById(book.passes, draft.pass.id) ?? draft.pass;
  return {
    ...upsertPass(book, applyPassFields(pass, draft.pass, values, today)),
    ...getChangedFields(draft.book, {
      ...draft.book,
      title,
      subjectId: subject.id,
      unitLabel,
      coverFileName,
    }),
  };
}

/** Reads the unit fields of an unvalidated form. Returns null while they give no total. */
export function parseFormUnits(
  input: Pick<BookFormInput, 'firstUnit' | 'lastUnit' | 'initialUnits'>,
) {
  const units = toPassUnits({
    firstUnit: parseNumberInput(input.firstUnit),
    lastUnit: parseNumberInput(input.lastUnit),
    initialUnits: parseNumberInput(input.initialUnits),
  });
  return unitCountSchema.safeParse(units.totalUnits).success ? units : null;
}

/** Returns the quota that finishes the book by `input.finishByDate`, or null if `input` determines none. */
export function suggestFormQuota(
  draft: BookDraft,
  input: BookFormInput,
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
): number | null {
  const { quotaStart, finishByDate, weekdays } = input;
  const units = parseFormUnits(input);
  if (!units || finishByDate === null) {
    return null;
  }
  // Only new units need a new replay; that of the stored pass is cached.
  const editedPass = { ...draft.pass, ...units };
  const replayedPass = hasChangedFields(draft.pass, editedPass) ? editedPass : draft.pass;
  const pass = applyQuotaChange({ ...replayedPass, quotaStart, finishByDate }, { weekdays }, today);
  return suggestDailyQuota(
    { ...calculateBookProgress(draft.book, records, replayedPass), pass },
    today,
  );
}
