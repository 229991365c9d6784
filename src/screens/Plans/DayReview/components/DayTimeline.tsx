import { View } from 'react-native';
import { Timeline } from '../../../../components/charts/Timeline';
import { useAppData } from '../../../../context/StoreContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { listTimelineBlocks } from '../../../../domain/plans/dayTimeline';
import type { StudyRecord } from '../../../../domain/records/studyRecord';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';

/**
 * The plans of `date` above its `records`, by time of day. Screen readers skip it, because the
 * plan and record rows carry the same times.
 */
export function DayTimeline({
  date,
  records,
}: {
  date: LocalDate;
  records: readonly StudyRecord[];
}) {
  const { t } = useLocale();
  const getSubject = useSubjectLookup();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const plans = usePlanStatuses(date).map(status => status.plan);
  const planRow = {
    label: t('plans.review.planned'),
    blocks: listTimelineBlocks(plans, dayStartHour),
  };
  const recordRow = {
    label: t('plans.review.studied'),
    blocks: listTimelineBlocks(records, dayStartHour),
  };

  if (planRow.blocks.length + recordRow.blocks.length === 0) {
    return null;
  }
  return (
    <View aria-hidden>
      <Timeline
        rows={planRow.blocks.length > 0 ? [planRow, recordRow] : [recordRow]}
        dayStartHour={dayStartHour}
        getSubject={getSubject}
      />
    </View>
  );
}
