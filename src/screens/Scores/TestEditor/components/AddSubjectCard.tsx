import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { FieldError } from '../../../../components/atoms/FieldError';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { NewSubjectForm } from '../../../../components/organisms/NewSubjectForm';
import { findSubjectRow, type ResultRow } from '../../../../domain/scores/resultRows';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { useSubjectPickerProps } from '../../../../hooks/useSubjectPickerProps';

interface AddSubjectCardProps {
  rows: readonly ResultRow[];
  error?: string;
  onAdd(subjectId: string): void;
}

/** Offers only the subjects that `rows` lacks, so that a subject appears once in a test. */
export function AddSubjectCard({ rows, error, onAdd }: AddSubjectCardProps) {
  const { t } = useTranslation();
  const { subjects, onCreate } = useSubjectPickerProps();
  const [isCreating, setIsCreating] = useState(false);
  const activeSubjects = listSelectableSubjects(subjects);
  const unusedSubjects = activeSubjects.filter(subject => !findSubjectRow(rows, subject.id));

  function handleCreate(name: string) {
    setIsCreating(false);
    onAdd(onCreate(name).id);
  }

  return (
    <Card gap="xs">
      {activeSubjects.length > 0 && (
        <>
          <Caption>{t('scores.editor.addSubjectTitle')}</Caption>
          <ChipGroup>
            {unusedSubjects.map(({ id, name, color }) => (
              <Chip
                key={id}
                label={name}
                aria-label={t('scores.editor.addSubject', { subject: name })}
                dotColor={color}
                onPress={() => onAdd(id)}
              />
            ))}
            <Chip
              icon={isCreating ? X : Plus}
              label={t(isCreating ? 'common.cancel' : 'subjects.newTitle')}
              onPress={() => setIsCreating(!isCreating)}
            />
          </ChipGroup>
        </>
      )}
      {(isCreating || activeSubjects.length === 0) && (
        <NewSubjectForm subjects={subjects} autoFocus={isCreating} onSubmit={handleCreate} />
      )}
      <FieldError message={error} />
    </Card>
  );
}
