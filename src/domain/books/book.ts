import { z } from 'zod';
import { createId, idSchema, removeById, upsertById } from '../collections/entity';
import { localDateSchema, weekdaySchema, type LocalDate } from '../dates/localDate';

export const MAX_BOOK_TITLE_LENGTH = 100;
export const MAX_BOOK_UNITS = 99_999;
export const UNIT_LABELS = ['pages', 'problems', 'chapters', 'words', 'lessons'] as const;

export const unitCountSchema = z.int().min(1).max(MAX_BOOK_UNITS);

/** A bare file name: it has no path separator, so it cannot resolve outside the covers directory. */
export const coverFileNameSchema = z.string().regex(/^[\w-]{1,64}\.[a-z]{3,4}$/);

/** Valid from `effectiveDate` until the `effectiveDate` of the next rule. */
export const quotaRuleSchema = z.object({
  effectiveDate: localDateSchema,
  dailyQuota: unitCountSchema.nullable(),
  weekdays: z.array(weekdaySchema),
  paused: z.boolean(),
});

export const bookPassSchema = z.object({
  id: idSchema,
  /** A new record goes to the latest pass that has started by its date. */
  startDate: localDateSchema,
  /** The pass covers `totalUnits` consecutive unit numbers from this one. */
  firstUnit: unitCountSchema,
  totalUnits: unitCountSchema,
  /** Units done before the book was added. They count toward progress and toward no day. */
  initialUnits: z.int().min(0).max(MAX_BOOK_UNITS),
  quotaStart: localDateSchema,
  finishByDate: localDateSchema.nullable(),
  /** The date on which the student marked the pass as finished with units left. */
  earlyFinishDate: localDateSchema.nullable(),
  /** Oldest first; none is effective before `quotaStart`. */
  quotaRules: z.array(quotaRuleSchema),
});

export const bookSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_BOOK_TITLE_LENGTH),
  subjectId: idSchema,
  unitLabel: z.enum(UNIT_LABELS),
  coverFileName: coverFileNameSchema.nullable(),
  /** Oldest first; the last one is the current pass. */
  passes: z.tuple([bookPassSchema], bookPassSchema),
});

export type QuotaRule = z.infer<typeof quotaRuleSchema>;
export type BookPass = z.infer<typeof bookPassSchema>;
export type Book = z.infer<typeof bookSchema>;
export type UnitLabel = Book['unitLabel'];

/** The book fields of a record that has no book. */
export const NO_BOOK = { bookId: null, bookPassId: null, progressEntries: [] };

export function getCurrentPass({ passes }: Book): BookPass {
  return passes[passes.length - 1] ?? passes[0];
}

/** Returns the latest pass that has started by `date`, or else the first. */
export function getPassOnDate({ passes }: Book, date: LocalDate): BookPass {
  return passes.filter(pass => pass.startDate <= date).at(-1) ?? passes[0];
}

/** Replaces the pass with the id of `pass`, or appends `pass`. */
export function upsertPass(book: Book, pass: BookPass): Book {
  const [firstPass = pass, ...laterPasses] = upsertById(book.passes, pass);
  return { ...book, passes: [firstPass, ...laterPasses] };
}

/** Returns `book` unchanged if `passId` is its only pass. */
export function removePass(book: Book, passId: string): Book {
  const [firstPass, ...laterPasses] = removeById(book.passes, passId);
  return firstPass ? { ...book, passes: [firstPass, ...laterPasses] } : book;
}

/** Image decoders detect the format from the content, so one extension serves every photo. */
export function createCoverFileName(): string {
  return `${createId()}.jpg`;
}

export function listCoverFileNames(books: readonly Book[]): string[] {
  return books.flatMap(book => book.coverFileName ?? []);
}
