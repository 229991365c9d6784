import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import { useToday } from '../context/TodayContext';
import type { PlanStatus } from '../domain/plans/planStatus';
import { updatePlan } from '../stores/planActions';
import { useStartTimer } from './useStartTimer';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns a function that builds the props that connect a `PlanRow` to the store. */
export function usePlanRowProps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const today = useToday();
  const showToast = useToast();
  const startTimer = useStartTimer();
  const getSubject = useSubjectLookup();

  function togglePlan({ plan, linkedMinutes }: PlanStatus) {
    if (linkedMinutes >= plan.plannedMinutes) {
      showToast({ message: t('plans.doneByRecords') });
    } else {
      updatePlan(store, plan, { done: !plan.done });
    }
  }

  return (status: PlanStatus) => {
    const { id: planId, subjectId, date } = status.plan;
    const canStart = date === today && !status.isDone;
    return {
      status,
      subject: getSubject(subjectId),
      onToggle: () => togglePlan(status),
      onPress: () => navigation.navigate('PlanEditor', { date, planId }),
      onStart: canStart ? () => startTimer({ subjectId, bookId: null, planId }) : undefined,
    };
  };
}
