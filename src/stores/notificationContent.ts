import type { AppData } from '../domain/appData';
import { findById } from '../domain/collections/entity';
import { toLocalTime } from '../domain/dates/localTime';
import { MS_PER_MINUTE } from '../domain/dates/timeUnits';
import { getPlanTitle } from '../domain/plans/plan';
import { STOPWATCH_CHECK_MS, type PendingAlert } from '../domain/reminders/pendingAlerts';
import type { TimerStatus } from '../domain/reminders/timerStatus';
import type { PomodoroPhase } from '../domain/timer/pomodoro';
import { formatTimerDigits, getTimerProgress } from '../domain/timer/timerProgress';
import { getDisplayedRunningMs, type TimerSession } from '../domain/timer/timerSession';
import { getLocale } from '../i18n';
import { formatDetails } from '../i18n/formatters';
import { formatPhase } from '../i18n/timerLabels';
import type { AlertOptions, LocalNotification } from '../services/Notifier';

/** The arguments of `Notifier.scheduleNotification`. */
export interface NotificationRequest {
  notification: LocalNotification;
  options: AlertOptions;
}

function getPhaseChangeText(session: TimerSession, nextPhase: PomodoroPhase | null) {
  const { t, formatDuration } = getLocale();
  const kind = nextPhase?.kind ?? 'finished';
  const durationMs = nextPhase
    ? nextPhase.endMs - nextPhase.startMs
    : getTimerProgress(session, Infinity).focusMs;
  return {
    title: t(`timer.alerts.${kind}Title`),
    body: t(`timer.alerts.${kind}Body`, {
      cycleNumber: nextPhase?.cycleNumber,
      cycleCount: session.pomodoro?.cycleCount,
      duration: formatDuration(Math.floor(durationMs / MS_PER_MINUTE)),
    }),
  };
}

function getStatusBody({ session, phase, chronometer, fireAtMs }: TimerStatus): string {
  const { t, formatTime } = getLocale();
  if (!chronometer) {
    const { displayMs } = getTimerProgress(session, getDisplayedRunningMs(session, fireAtMs));
    return formatDetails([t('timer.paused'), formatTimerDigits(displayMs)]);
  }
  if (!session.pomodoro) {
    return t('timer.modes.stopwatch');
  }
  return t('timer.statusUntil', {
    name: phase ? formatPhase(t, session.pomodoro, phase) : t('timer.modes.pomodoro'),
    time: formatTime(toLocalTime(chronometer.zeroAtMs)),
  });
}

function getContent(
  alert: PendingAlert,
  { subjects, books }: AppData,
): Pick<LocalNotification, 'title' | 'body' | 'topic' | 'ongoing'> {
  const { t, formatDuration, formatTime } = getLocale();
  switch (alert.kind) {
    case 'phaseChange':
      return { topic: { kind: 'timer' }, ...getPhaseChangeText(alert.session, alert.nextPhase) };
    case 'stopwatchCheck':
      return {
        topic: { kind: 'timer' },
        title: t('timer.alerts.checkTitle'),
        body: t('timer.alerts.checkBody', {
          duration: formatDuration(STOPWATCH_CHECK_MS / MS_PER_MINUTE),
        }),
      };
    case 'timerStatus': {
      const { subjectId, bookId } = alert.session;
      const names = [findById(subjects, subjectId)?.name, findById(books, bookId)?.title];
      return {
        topic: { kind: 'timer' },
        title: formatDetails(names) || t('common.tabs.Timer'),
        body: getStatusBody(alert),
        ongoing: { chronometer: alert.chronometer },
      };
    }
    case 'dailyReminder':
      return {
        topic: { kind: alert.kind },
        title: t('reminders.dailyTitle'),
        body: t('reminders.dailyBody'),
      };
    case 'planReminder': {
      const { plan } = alert;
      const subject = findById(subjects, plan.subjectId)?.name ?? t('subjects.unknown');
      return {
        topic: { kind: alert.kind, date: plan.date },
        title: getPlanTitle(plan, books, subject),
        body: t('reminders.planBody', {
          subject,
          time: plan.startTime && formatTime(plan.startTime),
          duration: formatDuration(plan.plannedMinutes),
        }),
      };
    }
  }
}

/** The text is in the current language. Silent mode applies to reminders as well as to the timer. */
export function toNotificationRequest(alert: PendingAlert, data: AppData): NotificationRequest {
  const { settings } = data;
  return {
    notification: {
      id: alert.id,
      fireAtMs: alert.fireAtMs,
      repeatsDaily: alert.kind === 'dailyReminder',
      ...getContent(alert, data),
    },
    options: { isVibrationOnly: settings.silentMode, vibrationPattern: settings.vibrationPattern },
  };
}
