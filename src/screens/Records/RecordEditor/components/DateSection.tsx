import Link from 'lucide-react-native/icons/link';
import { useFormContext } from 'react-hook-form';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useToday } from '../../../../context/TodayContext';
import type { RecordDraft } from '../../../../domain/records/newRecord';
import type { RecordFormInput } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useNightHint } from '../../../../hooks/useNightHint';
import { useLocale } from '../../../../i18n/LocaleContext';
import { usePlanLink } from '../hooks/usePlanLink';
import { OverlapNotice } from './OverlapNotice';

export function DateSection({ draft }: { draft: RecordDraft }) {
  const { t } = useLocale();
  const today = useToday();
  const { control } = useFormContext<RecordFormInput>();
  const dateField = useFieldProps(control, 'date', ['startTime', 'minutes']);
  const startTimeField = useFieldProps(control, 'startTime');
  const nightHint = useNightHint(dateField.value, startTimeField.value);
  const planLink = usePlanLink(draft);

  return (
    <>
      <RowGroup>
        <DateRow
          label={t('common.date')}
          maxDate={today}

          {...dateField}
        />
        <TimeRow
          label={t('common.startTime')}
          description={nightHint}

          onClear={() => startTimeField.onChange(null)}
          {...startTimeField}
        />
        {planLink && (
          <SelectRow icon={Link} label={t('plans.plan')} hint={t('plans.linkHint')} {...planLink} />
        )}
      </RowGroup>
      <OverlapNotice draft={draft} />
    </>
  );
}
