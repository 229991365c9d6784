import { createTextInputSchema, normalizeText } from '../input/textInput';
import { subjectSchema, type Subject } from './subject';

type SubjectFormMessages = Record<'nameLength' | 'nameDuplicate' | 'nameArchived', string>;

export type SubjectFormValues = Pick<Subject, 'name' | 'color'>;

/** `otherSubjects` excludes the subject being edited. */
export function createSubjectFormSchema(
  otherSubjects: readonly Subject[],
  messages: SubjectFormMessages,
) {
  return subjectSchema.pick({ color: true }).extend({
    name: createTextInputSchema(subjectSchema.shape.name, messages.nameLength).superRefine(
      (name, context) => {
        const duplicate = otherSubjects.find(
          subject => normalizeText(subject.name) === normalizeText(name),
        );
        if (duplicate) {
          context.addIssue(duplicate.archived ? messages.nameArchived : messages.nameDuplicate);
        }
      },
    ),
  });
}
