import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { SubjectField } from '../../../../components/organisms/SubjectField';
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
  const activeSubjects = listSelectableSubjects(subjects);
  const unusedSubjects = activeSubjects.filter(subject => !findSubjectRow(rows, subject.id));

  return (
    <Card>
      <SubjectField
        label={t('scores.editor.addSubjectTitle')}
        subjects={subjects}
        hasSelectableSubjects={activeSubjects.length > 0}
        error={error}
        onCreate={name => onAdd(onCreate(name).id)}
      >
        {unusedSubjects.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            aria-label={t('scores.editor.addSubject', { subject: name })}
            dotColor={color}
            onPress={() => onAdd(id)}
          />
        ))}
      </SubjectField>
    </Card>
  );
}
