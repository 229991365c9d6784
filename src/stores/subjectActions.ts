import { upsertById } from '../domain/collections/entity';
import { createSubject, reorderSubject, type Subject } from '../domain/subjects/subject';
import type { SubjectChoice } from '../domain/subjects/subjectForm';
import type { AppStore } from './appStore';

export function saveSubject(store: AppStore, subject: Subject): void {
  store.setState(({ subjects }) => ({ subjects: upsertById(subjects, subject) }));
}

export function addSubject(store: AppStore, name: string, color?: string): Subject {
  const subject = createSubject(store.getState().subjects, name, color);
  saveSubject(store, subject);
  return subject;
}

/** Stores the subject that a form's field names, if it is new. */
export function saveNewSubject(store: AppStore, { newSubject }: SubjectChoice): void {
  if (newSubject) {
    saveSubject(store, newSubject);
  }
}

export function moveSubject(store: AppStore, subjectId: string, offset: -1 | 1): void {
  store.setState(({ subjects }) => ({ subjects: reorderSubject(subjects, subjectId, offset) }));
}
