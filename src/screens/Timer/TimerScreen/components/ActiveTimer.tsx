import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import type { TimerSession } from '../../../../domain/timer/timerSession';
import { useLocale } from '../../../../i18n/LocaleContext';
import {
  pauseTimer,
  resumeTimer,
  setTimerTarget,
  stopTimer,
} from '../../../../stores/timerActions';
import { styles } from '../styles';
import { SessionDial } from './SessionDial';
import { TargetPicker } from './TargetPicker';

export function ActiveTimer({ session }: { session: TimerSession }) {
  const { t } = useLocale();
  const store = useAppStore();
  const showToast = useToast();
  const isPaused = session.status === 'paused';

  function handleStop() {
    stopTimer(store);
    if (!store.getState().timerSession) {
      showToast({ message: t('timer.tooShort') });
    }
  }

  return (
    <>
      <View style={styles.main}>
        <TargetPicker value={session} onChange={target => setTimerTarget(store, target)} />
        <SessionDial session={session} />
        <Row style={styles.buttons}>
          <Button
            size="large"
            variant="secondary"
            icon={Square}
            label={t('timer.stop')}
            onPress={handleStop}
            style={styles.secondaryButton}
          />
          <Button
            size="large"
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'timer.resume' : 'timer.pause')}
            onPress={() => (isPaused ? resumeTimer(store) : pauseTimer(store))}
            style={styles.primaryButton}
          />
        </Row>
      </View>
      {session.pomodoro && (
        <AlertPermissionNotice tone="neutral" deniedMessage={t('timer.permissionDenied')} />
      )}
    </>
  );
}
