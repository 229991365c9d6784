import { useWatch } from 'react-hook-form';
import { Notice } from '../../../../components/molecules/Notice';
import { useAppData } from '../../../../context/StoreContext';
import { getTime } from '../../../../domain/dates/localTime';
import { parseNumberInput } from '../../../../domain/input/numberInput';
import { findOverlappingRecord } from '../../../../domain/records/recordChecks';
import { getStartAt, isStartEdited } from '../../../../domain/records/recordForm';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { RecordSectionProps } from '../hooks/useRecordForm';

/** Names a record that the edited start or duration overlaps. It does not block the save. */
export function OverlapNotice({ control, draft }: RecordSectionProps) {
  const { t, formatDuration, formatTime } = useLocale();
  const getSubject = useSubjectLookup();
  const [date, startTime, minutesText] = useWatch({
    control,
    name: ['date', 'startTime', 'minutes'],
  });
  const minutes = parseNumberInput(minutesText);
  const isEdited = isStartEdited(draft, { date, startTime }) || minutes !== draft.minutes;

  const record = useAppData(({ records, settings }) => {
    const startAt = getStartAt(draft, { date, startTime }, settings.dayStartHour);
    return isEdited && startAt
      ? findOverlappingRecord(records, { id: draft.id, date, startAt, minutes })
      : undefined;
  });
  if (!record?.startAt) {
    return null;
  }

  return (
    <Notice
      message={t('records.overlap', {
        name: getSubject(record.subjectId).name,
        duration: formatDuration(record.minutes),
        time: formatTime(getTime(record.startAt)),
      })}
    />
  );
}
