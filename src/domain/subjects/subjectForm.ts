import { z } from 'zod';
import { createTextInputSchema, normalizeText, trimText } from '../input/textInput';
import { createSubject, subjectSchema, type Subject } from './subject';

type SubjectFormMessages = Record<
  'subjectRequired' | 'nameLength' | 'nameDuplicate' | 'nameArchived',
  string
>;

export type SubjectFormValues = Pick<Subject, 'name' | 'color'>;

/** Ignores case and character width. */
export function findSubjectByName(subjects: readonly Subject[], name: string): Subject | undefined {
  return subjects.find(subject => normalizeText(subject.name) === normalizeText(name));
}

/** `otherSubjects` excludes the subject being edited. */
export function createSubjectFormSchema(
  otherSubjects: readonly Subject[],
  messages: SubjectFormMessages,
) {
  return subjectSchema.pick({ color: true }).extend({
    name: createTextInputSchema(subjectSchema.shape.name, messages.nameLength).superRefine(
      (name, context) => {
        const duplicate = findSubjectByName(otherSubjects, name);
        if (duplicate) {
          context.addIssue(duplicate.archived ? messages.nameArchived : messages.nameDuplicate);
        }
      },
    ),
  });
}

/** The subject field of another entity's form. `newName` applies only while `id` is empty. */
export interface SubjectInput {
  id: string;
  newName: string;
}

/** `newSubject` is present if the subject `id` has to be stored with the form's entity. */
export interface SubjectChoice {
  id: string;
  newSubject?: Subject;
}

export type SubjectInputSchema = z.ZodType<SubjectChoice, SubjectInput>;

export function toSubjectInput(subjectId: string): SubjectInput {
  return { id: subjectId, newName: '' };
}

function findNameError(
  subjects: readonly Subject[],
  name: string,
): keyof SubjectFormMessages | null {
  if (name === '') {
    return 'subjectRequired';
  }
  if (!subjectSchema.shape.name.safeParse(name).success) {
    return 'nameLength';
  }
  return findSubjectByName(subjects, name)?.archived ? 'nameArchived' : null;
}

/** The name of an active subject selects that subject. */
export function createSubjectInputSchema(
  subjects: readonly Subject[],
  messages: SubjectFormMessages,
): SubjectInputSchema {
  return z
    .object({ id: z.string(), newName: z.string().overwrite(trimText) })
    .transform(({ id, newName }, context): SubjectChoice => {
      if (id !== '') {
        return { id };
      }
      const error = findNameError(subjects, newName);
      if (error) {
        // `continue` lets the form report the errors of its other fields too.
        context.addIssue({ code: 'custom', message: messages[error], continue: true });
      }
      const storedSubject = findSubjectByName(subjects, newName);
      const newSubject = createSubject(subjects, newName);
      return storedSubject ? { id: storedSubject.id } : { id: newSubject.id, newSubject };
    });
}
