import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import { findById } from '../domain/collections/entity';
import type { TimerTarget } from '../domain/timer/timerSession';
import { useLocale } from '../i18n/LocaleContext';
import { switchTimer, undoTimerSwitch } from '../stores/timerActions';

/** Returns a function that switches to `target`, offers Undo, and asks for the finished book's amount. */
export function useSwitchTimer(): (target: TimerTarget) => void {
  const { t, formatDuration } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const store = useAppStore();
  const showToast = useToast();

  return target => {
    haptics.playImpact();
    const timerSwitch = switchTimer(store, target);
    if (!timerSwitch) {
      return;
    }
    const { record } = timerSwitch;
    showToast({
      message: record
        ? t('timer.saved', {
            name: findById(store.getState().subjects, record.subjectId)?.name,
            duration: formatDuration(record.minutes),
          })
        : t('timer.tooShort'),
      action: { label: t('common.undo'), onPress: () => undoTimerSwitch(store, timerSwitch) },
    });
    if (record?.bookId && record.progressEntries.length === 0) {
      navigation.navigate('LogProgress', { bookId: record.bookId, recordId: record.id });
    }
  };
}
