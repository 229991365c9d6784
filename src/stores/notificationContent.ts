import type { AppData } from '../domain/appData';
import { findById } from '../domain/collections/entity';
import { getPlanTitle } from '../domain/plans/plan';
import type { PendingAlert } from '../domain/reminders/pendingAlerts';
import type { PomodoroConfig, PomodoroPhase } from '../domain/timer/pomodoro';
import { getLocale } from '../i18n';
import type { AlertOptions, LocalNotification } from '../services/Notifier';

/** The arguments of `Notifier.scheduleNotification`. */
export interface NotificationRequest {
  notification: LocalNotification;
  options: AlertOptions;
}

function getTimerText(
  { focusMinutes, breakMinutes, cycleCount }: PomodoroConfig,
  nextPhase: PomodoroPhase | null,
) {
  const { t, formatDuration } = getLocale();
  const kind = nextPhase?.kind ?? 'finished';
  const minutes = { focus: focusMinutes, break: breakMinutes, finished: focusMinutes * cycleCount };
  return {
    title: t(`timer.alerts.${kind}Title`),
    body: t(`timer.alerts.${kind}Body`, {
      cycleNumber: nextPhase?.cycleNumber,
      cycleCount,
      duration: formatDuration(minutes[kind]),
    }),
  };
}

function getContent(
  alert: PendingAlert,
  { subjects, books }: AppData,
): Pick<LocalNotification, 'title' | 'body' | 'topic'> {
  const { t, formatDuration, formatTime } = getLocale();
  switch (alert.kind) {
    case 'timer':
      return { topic: { kind: alert.kind }, ...getTimerText(alert.pomodoro, alert.nextPhase) };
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
