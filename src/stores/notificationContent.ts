import type { AppData } from '../domain/appData';
import { findById } from '../domain/collections/entity';
import type { PendingAlert } from '../domain/reminders/pendingAlerts';
import type { Subject } from '../domain/subjects/subject';
import type { PomodoroConfig, PomodoroPhase } from '../domain/timer/pomodoro';
import { i18n } from '../i18n';
import { createFormatters } from '../i18n/formatters';
import type { AlertOptions, LocalNotification } from '../services/Notifier';

/** The arguments of `Notifier.scheduleNotification`. */
export interface NotificationRequest {
  notification: LocalNotification;
  options: AlertOptions;
}

function formatDuration(minutes: number): string {
  return createFormatters(i18n.t, i18n.language).formatDuration(minutes);
}

function getTimerText(
  { focusMinutes, breakMinutes, cycleCount }: PomodoroConfig,
  nextPhase: PomodoroPhase | null,
) {
  const kind = nextPhase?.kind ?? 'finished';
  const minutes = { focus: focusMinutes, break: breakMinutes, finished: focusMinutes * cycleCount };
  return {
    title: i18n.t(`timer.alerts.${kind}Title`),
    body: i18n.t(`timer.alerts.${kind}Body`, {
      cycleNumber: nextPhase?.cycleNumber,
      cycleCount,
      duration: formatDuration(minutes[kind]),
    }),
  };
}

function getContent(
  alert: PendingAlert,
  subjects: readonly Subject[],
): Pick<LocalNotification, 'title' | 'body' | 'topic'> {
  switch (alert.kind) {
    case 'timer':
      return { topic: { kind: alert.kind }, ...getTimerText(alert.pomodoro, alert.nextPhase) };
    case 'dailyReminder':
      return {
        topic: { kind: alert.kind },
        title: i18n.t('reminders.dailyTitle'),
        body: i18n.t('reminders.dailyBody'),
      };
    case 'planReminder':
      return {
        topic: { kind: alert.kind, date: alert.plan.date },
        title: alert.plan.title,
        body: i18n.t('reminders.planBody', {
          subject: findById(subjects, alert.plan.subjectId)?.name ?? i18n.t('subjects.unknown'),
          time: alert.plan.startTime,
          duration: formatDuration(alert.plan.plannedMinutes),
        }),
      };
  }
}

/** The text is in the current language. Silent mode applies to reminders as well as to the timer. */
export function toNotificationRequest(
  alert: PendingAlert,
  { subjects, settings }: AppData,
): NotificationRequest {
  return {
    notification: {
      id: alert.id,
      fireAtMs: alert.fireAtMs,
      repeatsDaily: alert.kind === 'dailyReminder',
      ...getContent(alert, subjects),
    },
    options: { isVibrationOnly: settings.silentMode, vibrationPattern: settings.vibrationPattern },
  };
}
