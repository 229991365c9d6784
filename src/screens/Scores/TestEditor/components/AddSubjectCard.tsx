import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { FieldError } from '../../../../components/atoms/FieldError';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppData } from '../../../../context/StoreContext';
import { findSubjectRow, type ResultRow } from '../../../../domain/scores/resultRows';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';

interface AddSubjectCardProps {
  rows: readonly ResultRow[];
  error?: string;
  onAdd(subjectId: string): void;
}

/** Offers only the subjects that `rows` lacks, so that a subject appears once in a test. */
export function AddSubjectCard({ rows, error, onAdd }: AddSubjectCardProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const subjects = useAppData(data => data.subjects);
  const activeSubjects = listSelectableSubjects(subjects);
  const unusedSubjects = activeSubjects.filter(subject => !findSubjectRow(rows, subject.id));

  return (
    <Card gap="xs">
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
          icon={Plus}
          label={t('subjects.newChip')}
          aria-label={t('subjects.newTitle')}
          onPress={() => navigation.navigate('SubjectEditor')}
        />
      </ChipGroup>
      <FieldError message={error} />
    </Card>
  );
}
