import { memo } from 'react';
import { Card } from '../../../../components/atoms/Card';
import { Deferred } from '../../../../components/atoms/Deferred';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { DurationField } from '../../../../components/organisms/DurationField';
import { SubjectPicker } from '../../../../components/organisms/SubjectPicker';
import { MAX_NOTE_LENGTH } from '../../../../domain/records/studyRecord';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { RecordSectionProps } from '../hooks/useRecordForm';
import { BookSection } from './BookSection';
import { DateSection } from './DateSection';

function SubjectSection({ control }: RecordSectionProps) {
  return (
    <Card>
      <SubjectPicker {...useFieldProps(control, 'subject')} />
    </Card>
  );
}

function DurationSection({ control }: RecordSectionProps) {
  return (
    <Card>
      <DurationField {...useFieldProps(control, 'minutes')} />
    </Card>
  );
}

/** Memoised, because `useForm` re-renders the editor after mounting and during each submit. */
export const RecordFields = memo(function RecordFieldsContent({
  isAmountFirst,
  ...props
}: RecordSectionProps & { isAmountFirst: boolean }) {
  const { t } = useLocale();
  return (
    <>
      {isAmountFirst && <BookSection {...props} />}
      <SubjectSection {...props} />
      <DurationSection {...props} />
      {/* The editor slides in from the bottom, so its lower half is off screen at first. */}
      <Deferred>
        <DateSection {...props} />
        {!isAmountFirst && <BookSection {...props} />}
        <Card>
          <FormTextField
            control={props.control}
            name="note"
            label={t('records.note')}
            placeholder={t('records.notePlaceholder')}
            characterLimit={MAX_NOTE_LENGTH}
            multiline
          />
        </Card>
      </Deferred>
    </>
  );
});
