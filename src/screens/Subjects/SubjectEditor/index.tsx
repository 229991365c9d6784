import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/atoms/Button';
import { Caption } from '../../../components/atoms/Caption';
import { Card } from '../../../components/atoms/Card';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { findById } from '../../../domain/collections/entity';
import {
  getNextSubjectColor,
  MAX_SUBJECT_NAME_LENGTH,
  type Subject,
} from '../../../domain/subjects/subject';
import {
  createSubjectFormSchema,
  type SubjectFormValues,
} from '../../../domain/subjects/subjectForm';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { addSubject, saveSubject } from '../../../stores/subjectActions';
import { ColorPicker } from './components/ColorPicker';

export function SubjectEditor({ route }: StackScreenProps<'SubjectEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const subjects = useAppData(data => data.subjects);
  const subject = findById(subjects, route.params?.subjectId);
  const otherSubjects = subjects.filter(other => other !== subject);

  const form = useForm({
    resolver: zodResolver(
      createSubjectFormSchema(otherSubjects, t('subjects.errors', { returnObjects: true })),
    ),
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? getNextSubjectColor(subjects),
    },
  });
  const colorField = useFieldProps(form.control, 'color');
  const { handleSave, handleClose, finishEditing } = useEditor({ form, onSave: saveForm });

  function saveForm(values: SubjectFormValues) {
    if (subject) {
      saveSubject(store, { ...subject, ...values });
    } else {
      addSubject(store, values.name, values.color);
    }
  }

  /** Also saves the form's edits, so that archiving does not discard them. */
  function archiveSubject(storedSubject: Subject) {
    form.handleSubmit(values => {
      saveSubject(store, { ...storedSubject, ...values, archived: true });
      finishEditing();
    })();
  }

  return (
    <EditorScreen
      title={t(subject ? 'subjects.editTitle' : 'subjects.newTitle')}
      onClose={handleClose}
      onSave={handleSave}
    >
      <Card gap="lg">
        <FormTextField
          control={form.control}
          name="name"
          label={t('subjects.name')}
          placeholder={t('subjects.namePlaceholder')}
          characterLimit={MAX_SUBJECT_NAME_LENGTH}
          autoFocus={!subject}
        />
        <ColorPicker {...colorField} />
      </Card>
      {subject && (
        <Card>
          <Caption>{t('subjects.archiveHint')}</Caption>
          <Button
            variant="secondary"
            icon={Archive}
            label={t('subjects.archive')}
            onPress={() => archiveSubject(subject)}
          />
        </Card>
      )}
    </EditorScreen>
  );
}
