import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/atoms/Button';
import { Caption } from '../../../components/atoms/Caption';
import { Card } from '../../../components/atoms/Card';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { ArchivedNameNotice } from '../../../components/organisms/ArchivedNameNotice';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { findById, getChangedFields } from '../../../domain/collections/entity';
import { getNextSubjectColor, MAX_SUBJECT_NAME_LENGTH } from '../../../domain/subjects/subject';
import {
  createSubjectFormSchema,
  type SubjectFormValues,
} from '../../../domain/subjects/subjectForm';
import { isSubjectReferenced } from '../../../domain/subjects/subjectUsage';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import {
  addSubject,
  deleteSubject,
  setSubjectArchived,
  updateSubject,
} from '../../../stores/subjectActions';
import { ColorPicker } from './components/ColorPicker';
import { useArchiveConfirmation } from './hooks/useArchiveConfirmation';

export function SubjectEditor({ route }: StackScreenProps<'SubjectEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const subjects = useAppData(data => data.subjects);
  const currentSubject = findById(subjects, route.params?.subjectId);
  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [subject] = useState(currentSubject);
  const isDeletable = useAppData(
    useCallback(data => subject !== undefined && !isSubjectReferenced(data, subject.id), [subject]),
  );
  const otherSubjects = subjects.filter(other => other !== currentSubject);
  const confirmArchive = useArchiveConfirmation();

  const form = useForm({
    resolver: zodResolver(
      createSubjectFormSchema(otherSubjects, t('subjects.errors', { returnObjects: true })),
    ),
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? getNextSubjectColor(subjects),
    },
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const colorField = useFieldProps(form.control, 'color');
  const { handleSave, handleClose, confirmDelete, finishEditing } = useEditor({
    form,
    onSave: saveForm,
    isDeleted: subject && !currentSubject,
  });

  function saveForm(values: SubjectFormValues) {
    if (subject) {
      updateSubject(store, subject.id, getChangedFields(subject, { ...subject, ...values }));
    } else {
      addSubject(store, values.name, values.color);
    }
  }

  /** Also saves the form's edits, so that archiving does not discard them. */
  const handleArchive = form.handleSubmit(async values => {
    if (subject && (await confirmArchive({ ...subject, ...values }))) {
      saveForm(values);
      setSubjectArchived(store, subject.id, true, today);
      finishEditing();
    }
  });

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
        {/* The restored subject replaces a new one. For a renamed one, the name is now a duplicate. */}
        {!currentSubject?.archived && (
          <ArchivedNameNotice
            name={name}
            onRestored={subject ? () => form.trigger('name') : finishEditing}
          />
        )}
        <ColorPicker {...colorField} />
      </Card>
      {subject && (
        <Card>
          <Caption>{t('subjects.archiveHint')}</Caption>
          <Button
            variant="secondary"
            icon={Archive}
            label={t('subjects.archive')}
            onPress={() => handleArchive()}
          />
        </Card>
      )}
      {subject && isDeletable && (
        <DeleteButton
          label={t('subjects.delete')}
          onPress={() =>
            confirmDelete(t('subjects.deleteDialog', { returnObjects: true }), () =>
              deleteSubject(store, subject.id),
            )
          }
        />
      )}
    </EditorScreen>
  );
}
