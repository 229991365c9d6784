import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { MS_PER_HOUR } from '../../domain/dates/timeUnits';
import { VIBRATION_TIMINGS } from '../../domain/timer/vibrationPattern';
import { getLocale } from '../../i18n';
import type { AlertOptions, LocalNotification } from '../Notifier';

/** A drawable in the Android project. */
const SMALL_ICON = 'ic_notification';
/** A resource in the iOS project. iOS vibrates only for a notification that has a sound. */
const SILENT_SOUND = 'silent.wav';
/** Android limits the notifications that an app has on display, and drops new ones at the limit. */
const TIMER_ALERT_TIMEOUT_MS = MS_PER_HOUR;

/** Android cannot change a channel's sound or vibration, so each combination has its own id. */
export function buildChannel(
  { topic }: LocalNotification,
  { isVibrationOnly, vibrationPattern }: AlertOptions,
): AndroidChannel {
  const { t } = getLocale();
  const soundMode = isVibrationOnly ? 'silent' : 'sound';
  const alerting = {
    importance: AndroidImportance.HIGH,
    vibration: true,
    sound: isVibrationOnly ? undefined : 'default',
  };
  if (topic.kind !== 'timer') {
    return {
      ...alerting,
      id: `reminder-${soundMode}`,
      name: t(`reminders.channels.${soundMode}`),
    };
  }
  const { pulseCount, pulseMs, gapMs } = VIBRATION_TIMINGS[vibrationPattern];
  return {
    ...alerting,
    id: `timer-${soundMode}-${vibrationPattern}`,
    name: t(`timer.channels.${soundMode}`, {
      pattern: t(`timer.vibrationPatterns.${vibrationPattern}`),
    }),
    vibrationPattern: Array.from({ length: pulseCount }, () => [gapMs, pulseMs]).flat(),
  };
}

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function buildNotification(
  { id, title, body, topic }: LocalNotification,
  { isVibrationOnly }: AlertOptions,
  channelId: string,
): Notification {
  const isTimerAlert = topic.kind === 'timer';
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: topic,
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      category: isTimerAlert ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      // `displayNotification` can coincide with the delivery of the alert that it replaces.
      onlyAlertOnce: isTimerAlert,
      timeoutAfter: isTimerAlert ? TIMER_ALERT_TIMEOUT_MS : undefined,
    },
    ios: {
      sound: isVibrationOnly ? SILENT_SOUND : 'default',
      // See `Notifier.supportsVibrationPatterns`.
      foregroundPresentationOptions: { sound: !(isTimerAlert && isVibrationOnly) },
    },
  };
}

export function buildTrigger(
  { fireAtMs, repeatsDaily, topic }: LocalNotification,
  canScheduleExactly: boolean,
): TimestampTrigger {
  // Doze limits the rate of every exact type except SET_ALARM_CLOCK, and a break can be short.
  const exactType =
    topic.kind === 'timer' ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAtMs,
    repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
    // Without the permission, Notifee drops an exact alarm and reports no error.
    alarmManager: { type: canScheduleExactly ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}
