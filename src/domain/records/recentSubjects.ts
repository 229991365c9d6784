import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { listSelectableSubjects, type Subject } from '../subjects/subject';
import type { StudyRecord } from './studyRecord';

const listMonthSubjectIds = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => [
  ...new Set(monthRecords.map(record => record.subjectId).reverse()),
]);

/** Returns the active subjects, most recently recorded first; those with no record follow in order. */
export function listRecentSubjects(
  subjects: readonly Subject[],
  records: MonthlyLists<StudyRecord>,
): Subject[] {
  const activeSubjects = listSelectableSubjects(subjects);
  const subjectIds = new Set([
    ...getMonthLists(records).reverse().flatMap(listMonthSubjectIds),
    ...activeSubjects.map(subject => subject.id),
  ]);
  return [...subjectIds].flatMap(subjectId => findById(activeSubjects, subjectId) ?? []);
}

/** Returns the subject that a new record, plan or book starts with; empty if there is none. */
export function getDefaultSubjectId({
  subjects,
  records,
}: Pick<AppData, 'subjects' | 'records'>): string {
  return listRecentSubjects(subjects, records)[0]?.id ?? '';
}
