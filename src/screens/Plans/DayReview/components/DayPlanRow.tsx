import { Badge } from '../../../../components/atoms/Badge';
import { PlanRow } from '../../../../components/organisms/PlanRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { PlanStatus } from '../../../../domain/plans/planStatus';
import { findRemainderPlan } from '../../../../domain/plans/postponement';
import { useLocale } from '../../../../i18n/LocaleContext';
import { MovePlanChip } from './MovePlanChip';

/** Names the plan's remainder while that exists, even if the plan has been completed since. */
export function DayPlanRow({ status }: { status: PlanStatus }) {
  const { t, formatDate, formatDuration } = useLocale();
  const today = useToday();
  const { plan, isDone } = status;
  const remainderPlan = useAppData(data => findRemainderPlan(data, plan));
  const canMove = plan.date <= today && !isDone && plan.seriesId === null;

  return (
    <PlanRow status={status}>
      {remainderPlan ? (
        <Badge
          label={t('plans.review.remainder', {
            duration: formatDuration(remainderPlan.plannedMinutes),
            date: formatDate(remainderPlan.date, 'weekdayMonthDay'),
          })}
        />
      ) : (
        canMove && <MovePlanChip status={status} />
      )}
    </PlanRow>
  );
}
