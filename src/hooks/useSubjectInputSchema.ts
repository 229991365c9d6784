import { useAppData } from '../context/StoreContext';
import { createSubjectInputSchema, type SubjectInputSchema } from '../domain/subjects/subjectForm';
import { useLocale } from '../i18n/LocaleContext';

/** Returns the schema of the form field that a `SubjectPicker` edits. */
export function useSubjectInputSchema(): SubjectInputSchema {
  const { t } = useLocale();
  const subjects = useAppData(data => data.subjects);
  return createSubjectInputSchema(subjects, t('subjects.errors', { returnObjects: true }));
}
