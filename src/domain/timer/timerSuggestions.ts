import type { AppData } from '../appData';
import type { Book } from '../books/book';
import { getBookStatus, listBookProgress } from '../books/bookProgress';
import { countMissingUnits, findQuotaDay } from '../books/quotaDays';
import { compareByDate } from '../collections/compare';
import { indexById } from '../collections/entity';
import { listItemsInRange, listItemsOnDate } from '../collections/monthlyLists';
import { getTrailingRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import type { Plan } from '../plans/plan';
import type { PlanStatus } from '../plans/planStatus';
import { listRecentSubjects } from '../records/recentSubjects';
import { sumRecordMinutes } from '../records/studyRecord';
import type { Subject } from '../subjects/subject';
import { getTargetKey } from './timerTarget';

const RECENT_DAY_COUNT = 7;

/** A subject, or one of its books, that the timer can start or switch to. */
export interface TimerSuggestion {
  /** The `getTargetKey` of the subject and the book. */
  key: string;
  subject: Subject;
  book: Book | undefined;
  /** Today's first open plan with this subject and book. */
  plan: Plan | undefined;
  /** What today's quota of `book` still needs. */
  missingUnits: number;
  /** Today's recorded time in `book`, or without a book in the whole subject. */
  todayMinutes: number;
}

/**
 * Lists each active subject and each book in progress once: open quotas, then the open plans among
 * `todayPlans`, then what was recorded recently, latest first, then the rest.
 */
export function listTimerSuggestions(
  { subjects, books, records }: Pick<AppData, 'subjects' | 'books' | 'records'>,
  todayPlans: readonly PlanStatus[],
  today: LocalDate,
): TimerSuggestion[] {
  const activeSubjects = listRecentSubjects(subjects, records);
  const subjectsById = indexById(activeSubjects);
  const booksById = indexById(books);
  const todayRecords = listItemsOnDate(records, today);
  const openPlans = todayPlans.filter(({ isDone }) => !isDone).map(({ plan }) => plan);
  const openBooks = listBookProgress(books, records)
    .filter(progress => getBookStatus(progress) === 'inProgress')
    .map(progress => ({
      subjectId: progress.book.subjectId,
      bookId: progress.book.id,
      missingUnits: countMissingUnits(findQuotaDay(progress, today, today)),
    }));
  const openBooksByKey = new Map(openBooks.map(book => [getTargetKey(book), book]));
  const recentRecords = listItemsInRange(records, getTrailingRange(today, RECENT_DAY_COUNT))
    .filter(record => record.bookId === null || openBooksByKey.has(getTargetKey(record)))
    .sort(compareByDate)
    .reverse();
  const candidates = [
    ...openBooks.filter(({ missingUnits }) => missingUnits > 0),
    ...openPlans,
    ...recentRecords,
    ...activeSubjects.map(({ id }) => ({ subjectId: id, bookId: null })),
    ...openBooks,
  ];

  const suggestionsByKey = new Map<string, TimerSuggestion>();
  for (const { subjectId, bookId } of candidates) {
    const subject = subjectsById.get(subjectId);
    const book = booksById.get(bookId);
    const key = getTargetKey({ subjectId, bookId: book?.id ?? null });
    if (subject && !suggestionsByKey.has(key)) {
      suggestionsByKey.set(key, {
        key,
        subject,
        book,
        plan: openPlans.find(plan => plan.subjectId === subjectId && plan.bookId === bookId),
        missingUnits: openBooksByKey.get(key)?.missingUnits ?? 0,
        todayMinutes: sumRecordMinutes(
          todayRecords.filter(record =>
            book ? record.bookId === bookId : record.subjectId === subjectId,
          ),
        ),
      });
    }
  }
  return [...suggestionsByKey.values()];
}
