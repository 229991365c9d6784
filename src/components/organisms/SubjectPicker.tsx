import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useAppData } from '../../context/StoreContext';
import { listSelectableSubjects } from '../../domain/subjects/subject';
import { toSubjectInput, type SubjectInput } from '../../domain/subjects/subjectForm';
import { useLocale } from '../../i18n/LocaleContext';
import { Caption } from '../atoms/Caption';
import { Chip } from '../atoms/Chip';
import { Stack } from '../atoms/Stack';
import { ChipGroup } from '../molecules/ChipGroup';
import { SubjectChips } from '../molecules/SubjectChips';
import { TextField, type TextFieldProps } from '../molecules/TextField';
import { ArchivedNameNotice } from './ArchivedNameNotice';

interface SubjectPickerProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  value: SubjectInput;
  onChange(value: SubjectInput): void;
}

/** Selects a subject, or names a new one that the editor's Save creates. */
export const SubjectPicker = memo(function SubjectPickerContent({
  value,
  onChange,
  ...nameFieldProps
}: SubjectPickerProps) {
  const { t } = useLocale();
  const allSubjects = useAppData(data => data.subjects);
  // An archived subject stays selectable while the editor that opened with it is mounted.
  const [initialId] = useState(value.id);
  const subjects = listSelectableSubjects(allSubjects, initialId);
  const isNaming = value.id === '';
  const selectSubject = (subjectId: string) => onChange(toSubjectInput(subjectId));

  return (
    <Stack gap="xs">
      {subjects.length > 0 && (
        <>
          <Caption>{t('subjects.subject')}</Caption>
          <ChipGroup>
            <SubjectChips subjects={subjects} value={value.id} onChange={selectSubject} />
            <Chip
              icon={Plus}
              label={t('subjects.newChip')}
              aria-label={t('subjects.newTitle')}
              isSelected={isNaming || undefined}
              onPress={() => onChange({ ...value, id: '' })}
            />
          </ChipGroup>
        </>
      )}
      {isNaming && (
        <Stack gap="sm">
          <TextField
            label={t('subjects.name')}
            placeholder={t('subjects.namePlaceholder')}
            autoFocus={subjects.length > 0}
            enterKeyHint="done"
            value={value.newName}
            onChangeText={newName => onChange({ id: '', newName })}
            {...nameFieldProps}
          />
          <ArchivedNameNotice name={value.newName} onRestored={selectSubject} />
        </Stack>
      )}
    </Stack>
  );
});
