import Link from 'lucide-react-native/icons/link';
import { useCallback } from 'react';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useToday } from '../../../../context/TodayContext';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useNightHint } from '../../../../hooks/useNightHint';
import { useLocale } from '../../../../i18n/LocaleContext';
import { usePlanLink } from '../hooks/usePlanLink';
import type { RecordSectionProps } from '../hooks/useRecordForm';
import { OverlapNotice } from './OverlapNotice';

export function DateSection(props: RecordSectionProps) {
  const { t } = useLocale();
  const today = useToday();
  const { control } = props;
  const dateField = useFieldProps(control, 'date', ['startTime', 'minutes']);
  const startTimeField = useFieldProps(control, 'startTime');
  const nightHint = useNightHint(dateField.value, startTimeField.value);
  const planLink = usePlanLink(props);
  const setStartTime = startTimeField.onChange;
  const clearStartTime = useCallback(() => setStartTime(null), [setStartTime]);

  return (
    <>
      <RowGroup>
        <DateRow label={t('common.date')} maxDate={today} {...dateField} />
        <TimeRow
          label={t('common.startTime')}
          description={nightHint}
          onClear={clearStartTime}
          {...startTimeField}
        />
        {planLink && (
          <SelectRow icon={Link} label={t('plans.plan')} hint={t('plans.linkHint')} {...planLink} />
        )}
      </RowGroup>
      <OverlapNotice {...props} />
    </>
  );
}
