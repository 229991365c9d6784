import type { AppData } from '../appData';
import { removeById } from '../collections/entity';
import { updateItems } from '../collections/monthlyLists';
import { MAX_PLAN_TITLE_LENGTH, type PlanTemplate } from '../plans/plan';
import { NO_BOOK, type Book } from './book';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Removes `book` and every reference to it. Records keep their minutes, and plans their name. */
export function removeBook(data: AppData, book: Book): AppData {
  const { books, records, plans, planSeries, timerSession } = data;
  const title = book.title.slice(0, MAX_PLAN_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
  const hasBook = ({ bookId }: { bookId: string | null }) => bookId === book.id;
  const unlinkTemplate = <T extends PlanTemplate>(template: T): T =>
    hasBook(template) ? { ...template, bookId: null, title: template.title || title } : template;
  const titledPlans = updateItems(plans, plan => hasBook(plan) && plan.title === '', { title });

  return {
    ...data,
    books: removeById(books, book.id),
    records: updateItems(records, hasBook, NO_BOOK),
    plans: updateItems(titledPlans, hasBook, { bookId: null }),
    planSeries: planSeries.map(series => ({
      ...unlinkTemplate(series),
      earlierVersions: series.earlierVersions.map(unlinkTemplate),
    })),
    timerSession:
      timerSession && hasBook(timerSession)
        ? { ...timerSession, bookId: null, progressEntries: [] }
        : timerSession,
  };
}
