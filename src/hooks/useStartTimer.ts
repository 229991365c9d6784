import { useNavigation, useRoute } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import type { TimerTarget } from '../domain/timer/timerSession';
import { getTargetKey } from '../domain/timer/timerTarget';
import { useLocale } from '../i18n/LocaleContext';
import { requestNotificationPermission } from '../stores/notificationPermission';
import { startTimer } from '../stores/timerActions';
import { useSwitchTimer } from './useSwitchTimer';

/**
 * Returns a function that starts the timer for `target` and opens the Timer tab. If a session
 * exists, it says so and offers to switch.
 */
export function useStartTimer(): (target: TimerTarget) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const route = useRoute();
  const { notifier, haptics } = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const switchTimer = useSwitchTimer();

  return target => {
    const { timerSession } = store.getState();
    if (timerSession?.status === 'stopped') {
      // Opening the tab would close the Record Editor that holds the result.
      showToast({ message: t('timer.unsavedResult'), isFailure: true });
      return;
    }

    if (timerSession) {
      const isSameTarget =
        getTargetKey(timerSession) === getTargetKey(target) &&
        (target.planId === null || target.planId === timerSession.planId);
      const action = { label: t('timer.switch'), onPress: () => switchTimer(target) };
      showToast({
        message: t('timer.alreadyStarted'),
        action: isSameTarget ? undefined : action,
        isFailure: true,
      });
    } else {
      haptics.playImpact();
      startTimer(store, target);
      requestNotificationPermission(notifier);
    }
    // Navigating to the current tab would re-render both navigators.
    if (route.name !== 'Timer') {
      navigation.navigate('Tabs', { screen: 'Timer' }, { pop: true });
    }
  };
}
