import { removeById, upsertById } from '../domain/collections/entity';
import type { LocalDate } from '../domain/dates/localDate';
import { syncGoalSuspensions } from '../domain/goals/goalSuspension';
import { createSubject, reorderSubject, type Subject } from '../domain/subjects/subject';
import type { SubjectChoice } from '../domain/subjects/subjectForm';
import { isSubjectReferenced } from '../domain/subjects/subjectUsage';
import type { AppStore } from './appStore';

export function saveSubject(store: AppStore, subject: Subject): void {
  store.setState(({ subjects }) => ({ subjects: upsertById(subjects, subject) }));
}

export function updateSubject(store: AppStore, subjectId: string, changes: Partial<Subject>): void {
  store.setState(({ subjects }) => ({
    subjects: subjects.map(subject =>
      subject.id === subjectId ? { ...subject, ...changes } : subject,
    ),
  }));
}

/** Also suspends or resumes the subject's goals from `today`. */
export function setSubjectArchived(
  store: AppStore,
  subjectId: string,
  archived: boolean,
  today: LocalDate,
): void {
  updateSubject(store, subjectId, { archived });
  store.setState(data => ({ goals: syncGoalSuspensions(data, today) }));
}

export function addSubject(store: AppStore, name: string, color: string): void {
  saveSubject(store, createSubject(store.getState().subjects, name, color));
}

/** Stores the subject that a form's field names, if it is new. */
export function saveNewSubject(store: AppStore, { newSubject }: SubjectChoice): void {
  if (newSubject) {
    saveSubject(store, newSubject);
  }
}

/** Does nothing if any entity references `subjectId`. */
export function deleteSubject(store: AppStore, subjectId: string): void {
  if (!isSubjectReferenced(store.getState(), subjectId)) {
    store.setState(({ subjects }) => ({ subjects: removeById(subjects, subjectId) }));
  }
}

export function moveSubject(store: AppStore, subjectId: string, offset: -1 | 1): void {
  store.setState(({ subjects }) => ({ subjects: reorderSubject(subjects, subjectId, offset) }));
}
