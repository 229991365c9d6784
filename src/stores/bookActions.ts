import { createStore } from 'zustand';
import type { AppData } from '../domain/appData';
import { removePass, upsertPass, type Book, type BookPass } from '../domain/books/book';
import type { BookProgress } from '../domain/books/bookProgress';
import { removeBook, upsertBook } from '../domain/books/bookReferences';
import { findNewlyFinishedPass, preserveQuotaHistory } from '../domain/books/passTransitions';
import { getFirstOpenDate } from '../domain/books/quotaDays';
import { applyQuotaChange, type QuotaSettings } from '../domain/books/quotaRules';
import { findById } from '../domain/collections/entity';
import { memoizeByIdentity } from '../domain/collections/memoize';
import type { LocalDate } from '../domain/dates/localDate';
import { toStudyDate } from '../domain/dates/studyDate';
import type { AppStore } from './appStore';

/** Holds the pass that the latest `applyProgressEdit` on a store finished, if any. It is not saved. */
export const getFinishStatus = memoizeByIdentity((_store: AppStore) =>
  createStore<{ finishedPass?: BookProgress }>(() => ({})),
);

/** Applies an edit of books or records, any of which can finish a pass or reopen one. */
export function applyProgressEdit(
  store: AppStore,
  getChanges: (data: AppData) => Partial<AppData>,
): void {
  const previous = store.getState();
  const next = { ...previous, ...getChanges(previous) };
  const today = toStudyDate(Date.now(), next.settings.dayStartHour);
  store.setState({ ...next, books: preserveQuotaHistory(previous, next, today) });
  getFinishStatus(store).setState({ finishedPass: findNewlyFinishedPass(previous, next) });
}

export function saveBook(store: AppStore, book: Book): void {
  applyProgressEdit(store, data => upsertBook(data, book));
}

export function deleteBook(store: AppStore, bookId: string): void {
  store.setState(data => {
    const book = findById(data.books, bookId);
    return book ? removeBook(data, book) : data;
  });
}

/** Does nothing if the pass no longer exists. */
export function updatePass(store: AppStore, passId: string, changes: Partial<BookPass>): void {
  applyProgressEdit(store, ({ books }) => ({
    books: books.map(book => {
      const pass = findById(book.passes, passId);
      return pass ? upsertPass(book, { ...pass, ...changes }) : book;
    }),
  }));
}

export function deletePass(store: AppStore, bookId: string, passId: string): void {
  applyProgressEdit(store, ({ books }) => ({
    books: books.map(book => (book.id === bookId ? removePass(book, passId) : book)),
  }));
}

/** Applies `changes` from today, or from tomorrow if today's quota is done. */
export function changeQuota(
  store: AppStore,
  progress: BookProgress,
  changes: Partial<QuotaSettings>,
  today: LocalDate,
): void {
  const { id, quotaRules } = applyQuotaChange(
    progress.pass,
    changes,
    getFirstOpenDate(progress, today),
  );
  updatePass(store, id, { quotaRules });
}
