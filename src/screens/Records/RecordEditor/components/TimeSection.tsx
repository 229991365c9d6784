import Link from 'lucide-react-native/icons/link';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useServices } from '../../../../context/ServicesContext';
import type { RecordDraft, RecordFormInput } from '../../../../domain/records/recordForm';
import { useCalendarProps } from '../../../../hooks/useCalendarProps';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { usePlanLinkProps } from '../hooks/usePlanLinkProps';

export function TimeSection({ draft, isNewRecord }: { draft: RecordDraft; isNewRecord: boolean }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const calendarProps = useCalendarProps();
  const { control } = useFormContext<RecordFormInput>();
  const minutesField = useFieldProps(control, 'minutes');
  const dateField = useFieldProps(control, 'date');
  const startTimeField = useFieldProps(control, 'startTime');
  const planLinkProps = usePlanLinkProps(draft, isNewRecord);

  return (
    <>
      <Card>
        <DurationField {...minutesField} />
      </Card>
      <RowGroup>
        <DateRow
          label={t('common.date')}
          maxDate={calendarProps.today}
          {...calendarProps}
          {...dateField}
        />
        <TimeRow
          label={t('common.startTime')}
          Picker={TimePicker}
          onClear={() => startTimeField.onChange(null)}
          {...startTimeField}
        />
        {planLinkProps && (
          <SelectRow
            icon={Link}
            label={t('plans.plan')}
            hint={t('plans.linkHint')}
            {...planLinkProps}
          />
        )}
      </RowGroup>
    </>
  );
}
