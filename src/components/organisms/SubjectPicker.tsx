import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listSelectableSubjects, type Subject } from '../../domain/subjects/subject';
import { Caption } from '../atoms/Caption';
import { Chip } from '../atoms/Chip';
import { FieldError } from '../atoms/FieldError';
import { Stack } from '../atoms/Stack';
import { ChipGroup } from '../molecules/ChipGroup';
import { NewSubjectForm } from './NewSubjectForm';

interface SubjectPickerProps {
  /** All subjects, including archived ones. */
  subjects: readonly Subject[];
  /** The id of the selected subject. */
  value: string | null;
  error?: string;
  onChange(subjectId: string): void;
  onCreate(name: string): Subject;
}

export function SubjectPicker({ subjects, value, error, onChange, onCreate }: SubjectPickerProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  // An archived subject stays selectable while the editor that opened with it is mounted.
  const [initialValue] = useState(value);
  const selectableSubjects = listSelectableSubjects(subjects, initialValue);
  const hasSubjects = selectableSubjects.length > 0;

  function handleCreate(name: string) {
    onChange(onCreate(name).id);
    setIsAdding(false);
  }

  return (
    <Stack gap="xs">
      {hasSubjects && (
        <>
          <Caption>{t('subjects.subject')}</Caption>
          <ChipGroup>
            {selectableSubjects.map(subject => (
              <Chip
                key={subject.id}
                label={subject.name}
                dotColor={subject.color}
                isSelected={subject.id === value}
                onPress={() => onChange(subject.id)}
              />
            ))}
            {isAdding ? (
              <Chip icon={X} label={t('common.cancel')} onPress={() => setIsAdding(false)} />
            ) : (
              <Chip
                icon={Plus}
                label={t('subjects.newChip')}
                aria-label={t('subjects.newTitle')}
                onPress={() => setIsAdding(true)}
              />
            )}
          </ChipGroup>
        </>
      )}
      {(isAdding || !hasSubjects) && (
        <NewSubjectForm subjects={subjects} autoFocus={isAdding} onSubmit={handleCreate} />
      )}
      <FieldError message={error} />
    </Stack>
  );
}
