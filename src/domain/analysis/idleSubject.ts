import type { MonthlyLists } from '../collections/monthlyLists';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import { findLastStudyDate } from '../records/studyTotals';
import { listSelectableSubjects, type Subject } from '../subjects/subject';

interface IdleSubject {
  subject: Subject;
  /** The number of days since the subject's last record. */
  idleDayCount: number;
}

/**
 * Returns the active subject whose last record is the oldest, if that is a week or more ago.
 * A subject with no record is skipped, because it has no date to count from.
 */
export function findIdleSubject(
  subjects: readonly Subject[],
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
): IdleSubject | undefined {
  return listSelectableSubjects(subjects)
    .map(subject => ({
      subject,
      idleDayCount: countDaysBetween(findLastStudyDate(records, today, subject.id) ?? today, today),
    }))
    .sort((first, second) => second.idleDayCount - first.idleDayCount)
    .find(({ idleDayCount }) => idleDayCount >= DAYS_PER_WEEK);
}
