import type { AppData } from '../appData';
import { calculateBookProgress, isInProgress } from '../books/bookProgress';
import { compareByDate } from '../collections/compare';
import { findById } from '../collections/entity';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists } from '../collections/monthlyLists';
import { listRecentSubjects } from '../records/recentSubjects';
import type { StudyRecord } from '../records/studyRecord';
import type { TimerTarget } from './timerSession';

type BookData = Pick<AppData, 'books' | 'records'>;

/** Maps each subject id to the book of its latest record that has one, in one month's list. */
const getMonthLastBookIds = memoizeByIdentity(
  (monthRecords: readonly StudyRecord[]) =>
    new Map(
      monthRecords
        .filter(({ bookId }) => bookId !== null)
        .sort(compareByDate)
        .map(({ subjectId, bookId }) => [subjectId, bookId]),
    ),
);

/** Returns `subjectId` with the book that it was last recorded with, if that book is in progress. */
export function getSubjectTarget({ books, records }: BookData, subjectId: string): TimerTarget {
  const monthRecords = getMonthLists(records)
    .reverse()
    .find(list => getMonthLastBookIds(list).has(subjectId));
  const book = findById(books, monthRecords && getMonthLastBookIds(monthRecords).get(subjectId));
  const isCurrentBook =
    book?.subjectId === subjectId && isInProgress(calculateBookProgress(book, records));
  return { subjectId, bookId: isCurrentBook ? book.id : null, planId: null };
}

/** The book and the plan belong to the previous subject, so a different `subjectId` replaces them. */
export function changeTargetSubject(
  data: BookData,
  target: TimerTarget,
  subjectId: string,
): TimerTarget {
  return subjectId === target.subjectId ? target : getSubjectTarget(data, subjectId);
}

/** Returns what Start would time: `selectedTarget` while its subject is active, or the latest subject. */
export function getIdleTarget(data: AppData, selectedTarget: TimerTarget | null): TimerTarget {
  const subjects = listRecentSubjects(data.subjects, data.records);
  if (selectedTarget && findById(subjects, selectedTarget.subjectId)) {
    return selectedTarget;
  }
  return subjects[0]
    ? getSubjectTarget(data, subjects[0].id)
    : { subjectId: null, bookId: null, planId: null };
}

/** Equal for targets with the same subject and book, whatever their plans. */
export function getTargetKey({ subjectId, bookId }: Omit<TimerTarget, 'planId'>): string {
  return `${subjectId}/${bookId}`;
}
