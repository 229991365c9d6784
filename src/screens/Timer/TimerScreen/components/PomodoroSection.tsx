import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { Chip } from '../../../../components/atoms/Chip';
import { SplitRow } from '../../../../components/atoms/SplitRow';
import { Text } from '../../../../components/atoms/Text';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { PomodoroFields } from '../../../../components/organisms/PomodoroFields';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { FOCUS_EXTENSION_MINUTES } from '../../../../domain/timer/timerCorrections';
import { getFocusMinutes } from '../../../../domain/timer/timerProgress';
import { getSessionProgress, type TimerSession } from '../../../../domain/timer/timerSession';
import { useTimerSelector } from '../../../../hooks/useTimerProgress';
import { useLocale } from '../../../../i18n/LocaleContext';
import { extendTimerFocus, skipTimerBreak } from '../../../../stores/timerActions';
import { getTimerDraft } from '../../../../stores/timerDraft';
import { usePomodoroConfig } from '../hooks/usePomodoroConfig';
import { MutedRingerNotice } from './MutedRingerNotice';

/** The focus time so far, and the change that the current phase allows. */
function PhaseRow({ session }: { session: TimerSession }) {
  const { t, formatDuration } = useLocale();
  const store = useAppStore();
  const isBreak = useTimerSelector(
    session,
    nowMs => getSessionProgress(session, nowMs).phase?.kind === 'break',
  );
  const focusMinutes = useTimerSelector(session, nowMs =>
    getFocusMinutes(getSessionProgress(session, nowMs)),
  );

  const action = isBreak ? (
    <Chip icon={SkipForward} label={t('timer.skipBreak')} onPress={() => skipTimerBreak(store)} />
  ) : (
    <Chip
      icon={Plus}
      label={t('timer.extendFocus', { minutes: FOCUS_EXTENSION_MINUTES })}
      onPress={() => extendTimerFocus(store)}
    />
  );

  return (
    <SplitRow trailing={action}>
      <Text color="textSecondary">
        {t('timer.focused', { duration: formatDuration(focusMinutes) })}
      </Text>
    </SplitRow>
  );
}

/** The lengths of the next Pomodoro, or the controls of the current one. Nothing for a stopwatch. */
export function PomodoroSection() {
  const { t } = useLocale();
  const store = useAppStore();
  const session = useAppData(data => data.timerSession);
  const config = usePomodoroConfig();

  if (!config) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {session ? (
          <PhaseRow session={session} />
        ) : (
          <PomodoroFields
            value={config}
            hint={t('timer.pomodoro.sessionHint')}
            onChange={pomodoro => getTimerDraft(store).setState({ pomodoro })}
          />
        )}
      </RowGroup>
      {session && (
        <>
          <AlertPermissionNotice tone="neutral" deniedMessage={t('timer.permissionDenied')} />
          <MutedRingerNotice />
        </>
      )}
    </>
  );
}
