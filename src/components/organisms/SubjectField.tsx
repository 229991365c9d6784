import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subject } from '../../domain/subjects/subject';
import { Caption } from '../atoms/Caption';
import { Chip } from '../atoms/Chip';
import { FieldError } from '../atoms/FieldError';
import { Stack } from '../atoms/Stack';
import { ChipGroup } from '../molecules/ChipGroup';
import { NewSubjectForm } from './NewSubjectForm';

interface SubjectFieldProps {
  label: string;
  /** All subjects, including archived ones. A new name must differ from theirs. */
  subjects: readonly Subject[];
  /** If false, the field shows only the form for a new subject. */
  hasSelectableSubjects: boolean;
  error?: string;
  onCreate(name: string): void;
  /** The subject chips. */
  children: ReactNode;
}

/** Subject chips, followed by a chip that creates a subject in place. */
export function SubjectField({
  label,
  subjects,
  hasSelectableSubjects,
  error,
  onCreate,
  children,
}: SubjectFieldProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  function handleCreate(name: string) {
    setIsCreating(false);
    onCreate(name);
  }

  return (
    <Stack gap="xs">
      {hasSelectableSubjects && (
        <>
          <Caption>{label}</Caption>
          <ChipGroup>
            {children}
            {isCreating ? (
              <Chip icon={X} label={t('common.cancel')} onPress={() => setIsCreating(false)} />
            ) : (
              <Chip
                icon={Plus}
                label={t('subjects.newChip')}
                aria-label={t('subjects.newTitle')}
                onPress={() => setIsCreating(true)}
              />
            )}
          </ChipGroup>
        </>
      )}
      {(isCreating || !hasSelectableSubjects) && (
        <NewSubjectForm subjects={subjects} autoFocus={isCreating} onSubmit={handleCreate} />
      )}
      <FieldError message={error} />
    </Stack>
  );
}
