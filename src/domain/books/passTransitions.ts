// An edit of records or books can finish a pass, or reopen one that had ended.
import type { AppData } from '../appData';
import { findById, upsertById } from '../collections/entity';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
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

/** True if the records of `endDate` are unchanged, and no record follows them. */
function keepsFinalRecords({ before, after }: PassTransition, endDate: LocalDate): boolean {
  const finalDay = after.days.at(-1);
  const previousRecords = findPassDay(before, endDate)?.records ?? [];
  return (
    finalDay?.records.length === previousRecords.length &&
    finalDay.records.every(({ record }, index) => record === previousRecords[index]?.record)
  );
}

/** True if `endDate` required only the units left, and falls short of the full quota. */
function isShortFinishDate({ before, after }: PassTransition, endDate: LocalDate): boolean {
  const doneUnits = findPassDay(before, endDate)?.workedUnits ?? 0;
  const quotaDay = findQuotaDay(after, endDate, endDate);
  return quotaDay !== undefined && Math.max(doneUnits, quotaDay.done) < quotaDay.required;
}

/** Returns the first date that required nothing of a pass that had ended on `endDate`. */
function getPauseDate(transition: PassTransition, endDate: LocalDate): LocalDate {
  const { pass, finishedAt } = transition.before;
  const pauseDate =
    finishedAt && isShortFinishDate(transition, endDate) ? endDate : addDays(endDate, 1);
  // Any other end may have been an input error. The quota ran until the date of that input, which
  // is the date of the latest rule.
  return finishedAt && keepsFinalRecords(transition, endDate)
    ? pauseDate
    : getLaterDate(pauseDate, pass.quotaRules.at(-1)?.effectiveDate);
}

/**
 * Returns `next.books`, with rules that keep what each past date required at the time. A pass that
 * had ended is paused from then until `today`, so that no date becomes incomplete. One that now ends
 * in the past gets a rule from `today`, so that reverting the edit restores its incomplete dates.
 */
export function preserveQuotaHistory(
  previous: BookData,
  next: BookData,
  today: LocalDate,
): readonly Book[] {
  return listTransitions(previous, next).reduce((books, transition) => {
    const { before, after } = transition;
    const previousEndDate = getEarlierDate(today, getPassEndDate(before));
    const hasEnded = previousEndDate < today;
    const isEndMoved = previousEndDate !== getEarlierDate(today, getPassEndDate(after));
    const isRuleChangedAfterEnd = hasEnded && before.pass.quotaRules !== after.pass.quotaRules;
    if (!isEndMoved && !isRuleChangedAfterEnd) {
      return books;
    }
    const pauseDate = hasEnded ? getPauseDate(transition, previousEndDate) : today;
    const book = findById(books, after.book.id) ?? after.book;
    return upsertById(books, upsertPass(book, pausePastDates(after.pass, pauseDate, today)));
  }, next.books);
}
