import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Subject } from '../../domain/subjects/subject';
import { createSubjectFormSchema } from '../../domain/subjects/subjectForm';
import { Button } from '../atoms/Button';
import { Stack } from '../atoms/Stack';
import { FormTextField } from '../molecules/FormTextField';
import { useNestedForm } from '../templates/nestedForm';

interface NewSubjectFormProps {
  subjects: readonly Subject[];
  autoFocus: boolean;
  onSubmit(name: string): void;
}

/** Creates a subject inside another editor. */
export function NewSubjectForm({ subjects, autoFocus, onSubmit }: NewSubjectFormProps) {
  const { t } = useTranslation();
  const schema = createSubjectFormSchema(
    subjects,
    t('subjects.errors', { returnObjects: true }),
  ).pick({ name: true });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });

  async function submitForm() {
    let isSubmitted = false;
    await form.handleSubmit(({ name }) => {
      onSubmit(name);
      isSubmitted = true;
    })();
    return isSubmitted;
  }

  useNestedForm(form.watch('name').trim() === '' ? null : submitForm);

  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name="name"
        label={t('subjects.name')}
        placeholder={t('subjects.namePlaceholder')}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button variant="secondary" icon={Plus} label={t('subjects.add')} onPress={submitForm} />
    </Stack>
  );
}
