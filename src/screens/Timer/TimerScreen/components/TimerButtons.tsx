import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { useServices } from '../../../../context/ServicesContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { getIdleTarget } from '../../../../domain/timer/timerTarget';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { useLocale } from '../../../../i18n/LocaleContext';
import { pauseTimer, resumeTimer, stopTimer } from '../../../../stores/timerActions';
import { getTimerDraft } from '../../../../stores/timerDraft';

export function TimerButtons() {
  const { t } = useLocale();
  const { haptics } = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const startTimer = useStartTimer();
  const status = useAppData(data => data.timerSession?.status);

  function handleStart() {
    startTimer(getIdleTarget(store.getState(), getTimerDraft(store).getState().target));
  }

  function handleStop() {
    haptics.playImpact();
    stopTimer(store);
    if (!store.getState().timerSession) {
      showToast({ message: t('timer.tooShort'), isFailure: true });
    }
  }

  function getPrimaryButtonProps() {
    if (!status) {
      return { icon: Play, label: t('timer.start'), onPress: handleStart };
    }
    return status === 'running'
      ? { icon: Pause, label: t('timer.pause'), onPress: () => pauseTimer(store) }
      : { icon: Play, label: t('timer.resume'), onPress: () => resumeTimer(store) };
  }

  return (
    <Row>
      {status && (
        <Button
          size="large"
          variant="secondary"
          icon={Square}
          label={t('timer.stop')}
          onPress={handleStop}
          style={styles.button}
        />
      )}
      <Button size="large" style={styles.button} {...getPrimaryButtonProps()} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
