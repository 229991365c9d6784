import { z } from 'zod';
import { createId, findById, idSchema } from '../collections/entity';

export const MAX_SUBJECT_NAME_LENGTH = 30;

/** In assignment order. Each has a contrast of 3:1 or more on the light and the dark card. */
export const SUBJECT_COLORS = [
  { name: 'blue', hex: '#3B7BF0' },
  { name: 'red', hex: '#E5484D' },
  { name: 'green', hex: '#1F9D62' },
  { name: 'orange', hex: '#D9730D' },
  { name: 'purple', hex: '#9160E0' },
  { name: 'teal', hex: '#0E96A8' },
  { name: 'pink', hex: '#D6479B' },
  { name: 'olive', hex: '#6E9422' },
  { name: 'brown', hex: '#A8762F' },
  { name: 'indigo', hex: '#6673E8' },
  { name: 'grey', hex: '#7A8499' },
  { name: 'gold', hex: '#B88700' },
] as const;

export const subjectSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SUBJECT_NAME_LENGTH),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  order: z.int(),
  archived: z.boolean(),
});

export type Subject = z.infer<typeof subjectSchema>;

/** Resolves any subject id, including one that is no longer stored. */
export type SubjectLookup = (subjectId: string) => Subject;

export function sortSubjects(subjects: readonly Subject[]): Subject[] {
  return [...subjects].sort((first, second) => first.order - second.order);
}

export function isSubjectArchived(subjects: readonly Subject[], subjectId: string | null): boolean {
  return findById(subjects, subjectId)?.archived ?? false;
}

/** Returns the active subjects in order, plus the subject `selectedId` even if it is archived. */
export function listSelectableSubjects(
  subjects: readonly Subject[],
  selectedId?: string | null,
): Subject[] {
  return sortSubjects(subjects).filter(subject => !subject.archived || subject.id === selectedId);
}

/** Returns the first colour among those that `subjects` use least. */
export function getNextSubjectColor(subjects: readonly Subject[]): string {
  const countUses = (hex: string) => subjects.filter(subject => subject.color === hex).length;
  return SUBJECT_COLORS.reduce((best, color) =>
    countUses(color.hex) < countUses(best.hex) ? color : best,
  ).hex;
}

/** Returns a subject that sorts after all of `subjects`. */
export function createSubject(
  subjects: readonly Subject[],
  name: string,
  color = getNextSubjectColor(subjects),
): Subject {
  const order = Math.max(-1, ...subjects.map(subject => subject.order)) + 1;
  return { id: createId(), name, color, order, archived: false };
}

/** Swaps `subjectId` with the active subject before (-1) or after (1) it, if there is one. */
export function reorderSubject(
  subjects: readonly Subject[],
  subjectId: string,
  offset: -1 | 1,
): readonly Subject[] {
  const activeSubjects = listSelectableSubjects(subjects);
  const source = findById(activeSubjects, subjectId);
  const target = source && activeSubjects[activeSubjects.indexOf(source) + offset];
  if (!source || !target) {
    return subjects;
  }
  const swappedOrders = new Map([
    [source.id, target.order],
    [target.id, source.order],
  ]);
  return subjects.map(subject => ({
    ...subject,
    order: swappedOrders.get(subject.id) ?? subject.order,
  }));
}
