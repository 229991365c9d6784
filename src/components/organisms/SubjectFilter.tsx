import { sortSubjects, type Subject } from '../../domain/subjects/subject';
import { useLocale } from '../../i18n/LocaleContext';
import { FilterChip } from './FilterChip';

interface SubjectFilterProps {
  subjects: readonly Subject[];
  /** Null selects all subjects. */
  value: string | null;
  onChange(subjectId: string | null): void;
}

export function SubjectFilter({ subjects, value, onChange }: SubjectFilterProps) {
  const { t } = useLocale();
  const options = [
    { value: null, label: t('subjects.all') },
    ...sortSubjects(subjects).map(({ id, name, color }) => ({
      value: id,
      label: name,
      dotColor: color,
    })),
  ];

  return (
    <FilterChip label={t('subjects.subject')} options={options} value={value} onChange={onChange} />
  );
}
