import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import { getDefaultPomodoro } from '../domain/settings/settings';
import type { PomodoroConfig } from '../domain/timer/pomodoro';
import type { TimerTarget } from '../domain/timer/timerSession';
import { useLocale } from '../i18n/LocaleContext';
import { logWarning } from '../services/logger';
import { startTimer } from '../stores/timerActions';

/**
 * Returns a function that starts the timer for `target` in the last-used mode and opens the Timer
 * tab. `pomodoro` replaces the default lengths. If a session exists, it says so and starts nothing.
 */
export function useStartTimer(): (target: TimerTarget, pomodoro?: PomodoroConfig) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { notifier } = useServices();
  const store = useAppStore();
  const showToast = useToast();

  return (target, pomodoro) => {
    const { timerSession, settings } = store.getState();
    if (timerSession?.status === 'stopped') {
      // Opening the tab would close the Record Editor that holds the result.
      showToast({ message: t('timer.unsavedResult') });
      return;
    }

    if (timerSession) {
      showToast({ message: t('timer.alreadyStarted') });
    } else if (settings.timerMode === 'stopwatch') {
      startTimer(store, target, null);
    } else {
      startTimer(store, target, pomodoro ?? getDefaultPomodoro(settings));
      notifier.requestPermission().catch(error => logWarning('requestPermission failed', error));
    }
    navigation.navigate('Tabs', { screen: 'Timer' }, { pop: true });
  };
}
