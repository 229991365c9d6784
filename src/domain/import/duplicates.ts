import { groupBy } from '../collections/aggregate';
import { listAllItems, type MonthlyLists } from '../collections/monthlyLists';
import type { StudyRecord } from '../records/studyRecord';

type SessionFields = Pick<StudyRecord, 'date' | 'startAt' | 'minutes' | 'note'>;

/** A start identifies a session even after its note or the day start has changed. */
function getSessionKey({ date, startAt, minutes, note }: SessionFields): string {
  return startAt === null ? `${date} ${minutes} ${note}` : `${startAt} ${minutes}`;
}

/**
 * Returns a function that tells whether `records` hold a session in `subjectId`, or in any subject
 * if that is null. Each record matches once, because two identical rows are two sessions.
 */
export function createDuplicateMatcher(records: MonthlyLists<StudyRecord>) {
  const unmatchedSubjectIds = new Map<string, string[]>();
  groupBy(listAllItems(records), getSessionKey).forEach((group, key) =>
    unmatchedSubjectIds.set(
      key,
      group.map(record => record.subjectId),
    ),
  );

  return (session: SessionFields, subjectId: string | null): boolean => {
    const subjectIds =
      unmatchedSubjectIds.size > 0 && unmatchedSubjectIds.get(getSessionKey(session));
    if (!subjectIds) {
      return false;
    }
    const index = subjectId === null ? subjectIds.length - 1 : subjectIds.lastIndexOf(subjectId);
    if (index !== -1) {
      subjectIds.splice(index, 1);
    }
    return index !== -1;
  };
}
