import Plus from 'lucide-react-native/icons/plus';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { FieldError } from '../../../../components/atoms/FieldError';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppData } from '../../../../context/StoreContext';
import { findSubjectRow } from '../../../../domain/scores/resultRows';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';

/**
 * Offers only the subjects that have no row, so that a subject appears once in a test. For a new
 * subject, `onAdd` receives an empty `subjectId`.
 */
export function AddSubjectCard({ onAdd }: { onAdd(subjectId: string): void }) {
  const { t } = useLocale();
  const { control } = useFormContext<TestFormInput>();
  const { errors } = useFormState({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const subjects = useAppData(data => data.subjects);
  const unusedSubjects = listSelectableSubjects(subjects).filter(
    subject => !findSubjectRow(rows, subject.id),
  );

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
          onPress={() => onAdd('')}
        />
      </ChipGroup>
      <FieldError message={(errors.rows?.root ?? errors.rows)?.message} />
    </Card>
  );
}
