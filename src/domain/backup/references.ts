// In corrupted storage, an entity that others reference can be missing. A backup is repaired when it
// is written, and the reader accepts only a backup that needs no repair.
import { NO_BOOK, type Book } from '../books/book';
import { findById, indexById, type Entity } from '../collections/entity';
import type { PlanTemplate } from '../plans/plan';
import { listVersions } from '../plans/planSeries';
import type { StudyRecord } from '../records/studyRecord';
import { createSubject } from '../subjects/subject';
import { ENTITY_LIST_NAMES, type Backup, type EntityLists } from './backup';

function removeDuplicateIds<T extends Entity>(list: readonly T[]): T[] {
  return [...indexById(list).values()];
}

/** Returns each id once. */
function listReferencedSubjectIds(lists: EntityLists): string[] {
  const { records, plans, planSeries, books, goals, testResults } = lists;
  const referencedIds = [
    records,
    plans,
    planSeries.flatMap(listVersions),
    books,
    goals,
    testResults,
  ]
    .flat()
    .flatMap(entity => entity.subjectId ?? []);
  return [...new Set(referencedIds)];
}

function listMissingSubjectIds(lists: EntityLists): string[] {
  const subjectsById = indexById(lists.subjects);
  return listReferencedSubjectIds(lists).filter(id => !subjectsById.has(id));
}

function isBookLinkValid({ bookId, bookPassId }: StudyRecord, book: Book | undefined): boolean {
  const isBookValid = bookId === null || book !== undefined;
  const isPassValid = bookPassId === null || findById(book?.passes ?? [], bookPassId) !== undefined;
  return isBookValid && isPassValid;
}

/** Covers every reference except `subjectId`. An entity that needs no change keeps its identity. */
function removeInvalidReferences({ lists, covers }: Backup): EntityLists {
  const booksById = indexById(lists.books);
  const plansById = indexById(lists.plans);
  const seriesById = indexById(lists.planSeries);
  const testsById = indexById(lists.tests);

  const hasValidBook = ({ bookId }: PlanTemplate) => bookId === null || booksById.has(bookId);
  const removeMissingBook = <T extends PlanTemplate>(template: T) =>
    hasValidBook(template) ? template : { ...template, bookId: null };

  return {
    subjects: removeDuplicateIds(lists.subjects),
    records: removeDuplicateIds(lists.records)
      .map(record =>
        isBookLinkValid(record, booksById.get(record.bookId)) ? record : { ...record, ...NO_BOOK },
      )
      .map(record =>
        record.planId === null || plansById.has(record.planId)
          ? record
          : { ...record, planId: null },
      ),
    plans: removeDuplicateIds(lists.plans)
      .map(removeMissingBook)
      .map(plan =>
        plan.seriesId === null || seriesById.has(plan.seriesId)
          ? plan
          : { ...plan, seriesId: null },
      ),
    planSeries: removeDuplicateIds(lists.planSeries).map(series =>
      listVersions(series).every(hasValidBook)
        ? series
        : {
            ...removeMissingBook(series),
            earlierVersions: series.earlierVersions.map(removeMissingBook),
          },
    ),
    books: removeDuplicateIds(lists.books).map(book =>
      book.coverFileName === null || book.coverFileName in covers
        ? book
        : { ...book, coverFileName: null },
    ),
    goals: removeDuplicateIds(lists.goals),
    tests: removeDuplicateIds(lists.tests),
    // A result without its test has no name or date, and no screen shows it.
    testResults: removeDuplicateIds(lists.testResults).filter(({ testId }) =>
      testsById.has(testId),
    ),
  };
}

/** Each missing subject becomes an archived subject named `<missingSubjectName> <number>`. */
export function repairReferences(backup: Backup, missingSubjectName: string): Backup {
  const lists = removeInvalidReferences(backup);
  const subjects = [...lists.subjects];
  listMissingSubjectIds(lists).forEach((id, index) => {
    const subject = createSubject(subjects, `${missingSubjectName} ${index + 1}`);
    subjects.push({ ...subject, id, archived: true });
  });
  return { ...backup, lists: { ...lists, subjects } };
}

/** True if the ids in each list are unique, and every reference resolves within `backup`. */
export function hasValidReferences(backup: Backup): boolean {
  const validLists = removeInvalidReferences(backup);
  const isUnchanged = (name: keyof EntityLists) =>
    backup.lists[name].every((entity, index) => entity === validLists[name][index]);
  return ENTITY_LIST_NAMES.every(isUnchanged) && listMissingSubjectIds(backup.lists).length === 0;
}
