import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { Badge } from '../../../../components/atoms/Badge';
import { Chip } from '../../../../components/atoms/Chip';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { addDays } from '../../../../domain/dates/localDate';
import type { PlanStatus } from '../../../../domain/plans/planStatus';
import { findRemainderPlan } from '../../../../domain/plans/postponement';
import { usePlanTitle } from '../../../../hooks/usePlanTitle';
import { useLocale } from '../../../../i18n/LocaleContext';
import { movePlan } from '../../../../stores/planActions';

/** Moves what is left of an open single plan to tomorrow, or says where it went. */
export function MovePlanChip({ status: { plan, linkedMinutes } }: { status: PlanStatus }) {
  const { t, formatDate, formatDuration } = useLocale();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const title = usePlanTitle()(plan);
  const remainderPlan = useAppData(data => findRemainderPlan(data, plan));

  function handlePress() {
    const undoMove = movePlan(store, plan, addDays(today, 1));
    const duration = formatDuration(plan.plannedMinutes - linkedMinutes);
    showToast({
      message:
        linkedMinutes > 0
          ? t('plans.review.remainderMoved', { duration })
          : t('plans.review.moved'),
      action: { label: t('common.undo'), onPress: undoMove },
    });
  }

  return remainderPlan ? (
    <Badge
      label={t('plans.review.remainder', {
        duration: formatDuration(remainderPlan.plannedMinutes),
        date: formatDate(remainderPlan.date, 'weekdayMonthDay'),
      })}
    />
  ) : (
    <Chip
      icon={CornerUpRight}
      label={t('plans.review.moveToTomorrow')}
      aria-label={t('plans.review.movePlanToTomorrow', { title })}
      onPress={handlePress}
    />
  );
}
