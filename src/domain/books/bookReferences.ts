import type { AppData } from '../appData';
import { findById, removeById, upsertById } from '../collections/entity';
import { updateItems } from '../collections/monthlyLists';
import { MAX_PLAN_TITLE_LENGTH, type PlanTemplate } from '../plans/plan';
import { NO_BOOK, type Book } from './book';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** A plan or a series that was named by `book` takes its title. */
function unlinkPlans({ plans, planSeries }: AppData, book: Book) {
  const title = book.title.slice(0, MAX_PLAN_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
  const hasBook = ({ bookId }: PlanTemplate) => bookId === book.id;
  const unlinkTemplate = <T extends PlanTemplate>(template: T): T =>
    hasBook(template) ? { ...template, bookId: null, title: template.title || title } : template;
  const titledPlans = updateItems(plans, plan => hasBook(plan) && plan.title === '', { title });

  return {
    plans: updateItems(titledPlans, hasBook, { bookId: null }),
    planSeries: planSeries.map(series => ({
      ...unlinkTemplate(series),
      earlierVersions: series.earlierVersions.map(unlinkTemplate),
    })),
  };
}

/** A plan can name only a book of its own subject, so a new subject unlinks the book's plans. */
export function upsertBook(data: AppData, book: Book): AppData {
  const storedBook = findById(data.books, book.id);
  return {
    ...data,
    ...(storedBook && storedBook.subjectId !== book.subjectId && unlinkPlans(data, book)),
    books: upsertById(data.books, book),
  };
}

/** Removes `book` and every reference to it. Records keep their minutes. */
export function removeBook(data: AppData, book: Book): AppData {
  const { books, records, timerSession } = data;
  return {
    ...data,
    ...unlinkPlans(data, book),
    books: removeById(books, book.id),
    records: updateItems(records, record => record.bookId === book.id, NO_BOOK),
    timerSession:
      timerSession?.bookId === book.id
        ? { ...timerSession, bookId: null, progressEntries: [] }
        : timerSession,
  };
}
