import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { Chip } from '../../../../components/atoms/Chip';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { addDays } from '../../../../domain/dates/localDate';
import type { PlanStatus } from '../../../../domain/plans/planStatus';
import { usePlanTitle } from '../../../../hooks/usePlanTitle';
import { useLocale } from '../../../../i18n/LocaleContext';
import { movePlan } from '../../../../stores/planActions';

/** Moves what is left of an open single plan to tomorrow. */
export function MovePlanChip({ status: { plan, linkedMinutes } }: { status: PlanStatus }) {
  const { t, formatDuration } = useLocale();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const title = usePlanTitle()(plan);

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

  return (
    <Chip
      icon={CornerUpRight}
      label={t('plans.review.moveToTomorrow')}
      aria-label={t('plans.review.movePlanToTomorrow', { title })}
      onPress={handlePress}
    />
  );
}
