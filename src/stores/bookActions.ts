import { getCurrentPass, NO_BOOK, upsertPass, type Book } from '../domain/books/book';
import { applyQuotaChange } from '../domain/books/quotaRules';
import { removeById, upsertById } from '../domain/collections/entity';
import { updateItems } from '../domain/collections/monthlyLists';
import type { LocalDate } from '../domain/dates/localDate';
import type { AppStore } from './appStore';

export function saveBook(store: AppStore, book: Book): void {
  store.setState(({ books }) => ({ books: upsertById(books, book) }));
}

export function setBookPaused(
  store: AppStore,
  book: Book,
  paused: boolean,
  today: LocalDate,
): void {
  const pass = applyQuotaChange(getCurrentPass(book), { paused }, today);
  saveBook(store, { ...book, passes: upsertPass(book, pass) });
}

/** The book's records keep their minutes. */
export function deleteBook(store: AppStore, bookId: string): void {
  store.setState(({ books, records }) => ({
    books: removeById(books, bookId),
    records: updateItems(records, record => record.bookId === bookId, NO_BOOK),
  }));
}
