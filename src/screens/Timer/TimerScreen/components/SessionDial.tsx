import { toLocalTime } from '../../../../domain/dates/localTime';
import { MS_PER_MINUTE } from '../../../../domain/dates/timeUnits';
import type { TimerSession } from '../../../../domain/timer/timerSession';
import { useTimerProgress } from '../../../../hooks/useTimerProgress';
import { useLocale } from '../../../../i18n/LocaleContext';
import { TimerDial } from './TimerDial';

/** The only part of the screen that re-renders on a tick. */
export function SessionDial({ session }: { session: TimerSession }) {
  const { t, formatDuration } = useLocale();
  const progress = useTimerProgress(session);
  const detail = session.pomodoro
    ? t('timer.focused', { duration: formatDuration(Math.floor(progress.focusMs / MS_PER_MINUTE)) })
    : t('timer.startedAt', { time: toLocalTime(session.startedAtMs) });

  return (
    <TimerDial
      pomodoro={session.pomodoro}
      progress={progress}
      detail={detail}
      isPaused={session.status === 'paused'}
    />
  );
}
