import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import { getMonthDayTotals } from '../records/studyTotals';
import { listSelectableSubjects, type Subject } from '../subjects/subject';

export interface IdleSubject {
  subject: Subject;
  /** The number of days since the subject's last record. */
  idleDayCount: number;
}

function findLastStudyDate(
  records: MonthlyLists<StudyRecord>,
  subjectId: string,
): LocalDate | undefined {
  for (const monthRecords of getMonthLists(records).reverse()) {
    const dates = [...getMonthDayTotals(monthRecords).values()]
      .filter(day => day.minutesBySubjectId.has(subjectId))
      .map(day => day.date);
    if (dates.length > 0) {
      return dates.sort().pop();
    }
  }
  return undefined;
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
      idleDayCount: countDaysBetween(findLastStudyDate(records, subject.id) ?? today, today),
    }))
    .sort((first, second) => second.idleDayCount - first.idleDayCount)
    .find(({ idleDayCount }) => idleDayCount >= DAYS_PER_WEEK);
}
