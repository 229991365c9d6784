import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { findById } from '../../../../domain/collections/entity';
import { listSelectableSubjects, type Subject } from '../../../../domain/subjects/subject';
import { findSubjectByName } from '../../../../domain/subjects/subjectForm';
import { useLocale } from '../../../../i18n/LocaleContext';

interface DefaultSubjectRowProps {
  subjects: readonly Subject[];
  /** Null, or an id that `subjects` lacks, selects "Other". */
  value: string | null;
  onChange(subjectId: string | null): void;
}

/** Picks the subject of the rows that have none. */
export function DefaultSubjectRow({ subjects, value, onChange }: DefaultSubjectRowProps) {
  const { t } = useLocale();
  const otherName = t('csvImport.subjects.other');
  const otherSubject = findSubjectByName(subjects, otherName);
  const options = listSelectableSubjects(subjects)
    .filter(subject => subject !== otherSubject)
    .map(({ id, name, color }) => ({ value: id, label: name, dotColor: color }));

  return (
    <RowGroup>
      <SelectRow
        label={t('csvImport.subjects.defaultSubject')}
        options={[{ value: null, label: otherName }, ...options]}
        value={findById(subjects, value)?.id ?? null}
        onChange={onChange}
      />
    </RowGroup>
  );
}
