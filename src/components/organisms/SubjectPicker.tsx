import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listSelectableSubjects, type Subject } from '../../domain/subjects/subject';
import { SubjectChips } from '../molecules/SubjectChips';
import { SubjectField } from './SubjectField';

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
  // An archived subject stays selectable while the editor that opened with it is mounted.
  const [initialValue] = useState(value);
  const selectableSubjects = listSelectableSubjects(subjects, initialValue);

  return (
    <SubjectField
      label={t('subjects.subject')}
      subjects={subjects}
      hasSelectableSubjects={selectableSubjects.length > 0}
      error={error}
      onCreate={name => onChange(onCreate(name).id)}
    >
      <SubjectChips subjects={selectableSubjects} value={value} onChange={onChange} />
    </SubjectField>
  );
}
