import type { AppData } from '../appData';
import type { Book } from '../books/book';
import { isInProgress, listBookProgress } from '../books/bookProgress';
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
import type { TimerTarget } from './timerSession';
import { getTargetKey } from './timerTarget';

const RECENT_DAY_COUNT = 7;

/** A subject, or one of its books, that the timer can start or switch to. */
export interface TimerSuggestion {
  /** Unique in the list. */
  key: string;
  target: TimerTarget;
  subject: Subject;
  book: Book | undefined;
  /** An open plan of today with this subject and book. */
  plan: Plan | undefined;
  /** What today's quota of `book` still needs. */
  missingUnits: number;
  /** Today's recorded time in `book`, or without a book in the whole subject. */
  todayMinutes: number;
}

/**
 * Lists open quotas, then each open plan among `todayPlans`, then what was recorded recently, latest
 * first, then the other active subjects and books. A subject and book repeat only for another plan.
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
    .filter(isInProgress)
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
  const addFirstPlan = (target: Omit<TimerTarget, 'planId'>) => ({
    ...target,
    plan: openPlans.find(plan => getTargetKey(plan) === getTargetKey(target)),
  });
  const candidates = [
    ...openBooks.filter(({ missingUnits }) => missingUnits > 0).map(addFirstPlan),
    ...openPlans.map(plan => ({ subjectId: plan.subjectId, bookId: plan.bookId, plan })),
    ...recentRecords.map(addFirstPlan),
    ...activeSubjects.map(({ id }) => addFirstPlan({ subjectId: id, bookId: null })),
    ...openBooks.map(addFirstPlan),
  ];

  const suggestionsByKey = new Map<string, TimerSuggestion>();
  for (const { subjectId, bookId, plan } of candidates) {
    const subject = subjectsById.get(subjectId);
    const book = booksById.get(bookId);
    const target = { subjectId, bookId: book?.id ?? null, planId: plan?.id ?? null };
    const key = target.planId ?? getTargetKey(target);
    if (subject && !suggestionsByKey.has(key)) {
      suggestionsByKey.set(key, {
        key,
        target,
        subject,
        book,
        plan,
        missingUnits: openBooksByKey.get(getTargetKey(target))?.missingUnits ?? 0,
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

/** Omits the suggestion that `sessionTarget` times: that of its plan, or the first with its subject and book. */
export function omitSessionSuggestion(
  suggestions: readonly TimerSuggestion[],
  sessionTarget: TimerTarget,
): TimerSuggestion[] {
  const matches = suggestions.filter(
    ({ target }) => getTargetKey(target) === getTargetKey(sessionTarget),
  );
  const sessionSuggestion =
    matches.find(({ target }) => target.planId === sessionTarget.planId) ?? matches[0];
  return suggestions.filter(suggestion => suggestion !== sessionSuggestion);
}
