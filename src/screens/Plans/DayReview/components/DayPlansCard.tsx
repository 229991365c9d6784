import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { PlanRow } from '../../../../components/organisms/PlanRow';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { addDays, type LocalDate } from '../../../../domain/dates/localDate';
import type { Plan } from '../../../../domain/plans/plan';
import { countPlans } from '../../../../domain/plans/planStatus';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useLocale } from '../../../../i18n/LocaleContext';
import { updatePlan } from '../../../../stores/planActions';

export function DayPlansCard({ date }: { date: LocalDate }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const statuses = usePlanStatuses(date);
  const hasPlans = statuses.length > 0;

  function moveToTomorrow(plan: Plan) {
    const tomorrow = addDays(today, 1);
    updatePlan(store, plan, { date: tomorrow });
    showToast({
      message: t('plans.review.moved'),
      action: {
        label: t('plans.review.view'),
        onPress: () => navigation.navigate('DayReview', { date: tomorrow }),
      },
    });
  }

  return (
    <Card gap="sm">
      <CardHeader
        title={t('plans.review.plans')}
        detail={hasPlans ? t('plans.doneCount', countPlans(statuses)) : undefined}
      />
      {hasPlans ? (
        <DividedList>
          {statuses.map(status => (
            <PlanRow key={status.plan.id} status={status}>
              {date <= today && !status.isDone && status.plan.seriesId === null && (
                <Chip
                  icon={CornerUpRight}
                  label={t('plans.review.moveToTomorrow')}
                  aria-label={t('plans.review.movePlanToTomorrow', { title: status.plan.title })}
                  onPress={() => moveToTomorrow(status.plan)}
                />
              )}
            </PlanRow>
          ))}
        </DividedList>
      ) : (
        <EmptyState icon={CalendarPlus} message={t('plans.review.noPlans')} />
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('plans.add')}
        onPress={() => navigation.navigate('PlanEditor', { date })}
      />
    </Card>
  );
}
