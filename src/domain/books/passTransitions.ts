// An edit of records or books can finish a pass, or reopen one that had ended.
import type { AppData } from '../appData';
import { findById, upsertById } from '../collections/entity';
import { addDays, type LocalDate } from '../dates/localDate';
import { upsertPass, type Book } from './book';
import { findPassDay, getPassEndDate, listPassProgress, type BookProgress } from './bookProgress';
import { findQuotaDay } from './quotaDays';
import { pausePastDates } from './quotaRules';

type BookData = Pick<AppData, 'books' | 'records'>;

interface PassTransition {
  before: BookProgress;
  after: BookProgress;
}

/** Pairs the progress before and after an edit, for each pass that exists in both. */
function listTransitions(previous: BookData, next: BookData): PassTransition[] {
  const previousByPassId = new Map(
    listPassProgress(previous.books, previous.records).map(before => [before.pass.id, before]),
  );
  return listPassProgress(next.books, next.records).flatMap(after => {
    const before = previousByPassId.get(after.pass.id);
    return before ? { before, after } : [];
  });
}

export function findNewlyFinishedPass(
  previous: BookData,
  next: BookData,
): BookProgress | undefined {
  return listTransitions(previous, next).find(
    ({ before, after }) => !before.finishedAt && after.finishedAt,
  )?.after;
}

/** Returns the first date that required nothing of a pass that had ended on `endDate`. */
function getPauseDate({ before, after }: PassTransition, endDate: LocalDate): LocalDate {
  if (!before.finishedAt) {
    return addDays(endDate, 1);
  }
  // Progress after `endDate` shows that the finish came from a later typing error: those dates had their quota.
  const lastProgressDay = after.days
    .filter(
      ({ date, newUnits, state }) =>
        date > endDate && newUnits > 0 && !state.fullCoverageDate && findPassDay(before, date),
    )
    .at(-1);
  if (lastProgressDay) {
    return addDays(after.finishedAt ?? lastProgressDay.date, 1);
  }
  // The finish date required only the units left, and would fall short of the full quota.
  const doneUnits = findPassDay(before, endDate)?.workedUnits ?? 0;
  const quotaDay = findQuotaDay(after, endDate, endDate);
  return quotaDay && Math.max(doneUnits, quotaDay.done) < quotaDay.required
    ? endDate
    : addDays(endDate, 1);
}

/**
 * Returns `next.books`, with each pass that no longer ends where it did paused from that date until
 * `today`. Those dates required nothing at the time, so they must not become incomplete.
 */
export function pauseReopenedPasses(
  previous: BookData,
  next: BookData,
  today: LocalDate,
): readonly Book[] {
  return listTransitions(previous, next).reduce((books, { before, after }) => {
    const previousEndDate = getPassEndDate(before);
    if (previousEndDate === null || (getPassEndDate(after) ?? today) <= previousEndDate) {
      return books;
    }
    const pass = pausePastDates(
      after.pass,
      getPauseDate({ before, after }, previousEndDate),
      today,
    );
    return upsertById(books, upsertPass(findById(books, after.book.id) ?? after.book, pass));
  }, next.books);
}
