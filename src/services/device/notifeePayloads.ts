import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { MS_PER_HOUR } from '../../domain/dates/timeUnits';
import { VIBRATION_TIMINGS } from '../../domain/timer/vibrationPattern';
import { getLocale } from '../../i18n';
import type { AlertOptions, LocalNotification } from '../Notifier';

export const ONGOING_CHANNEL_ID = 'timer-status';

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

export function buildOngoingChannel(): AndroidChannel {
  return {
    id: ONGOING_CHANNEL_ID,
    name: getLocale().t('timer.channels.status'),
    // The lock screen can hide a lower importance. Without a `sound`, the channel is still silent.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
  };
}

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildPayload(
  { id, title, body, topic }: LocalNotification,
  android: NotificationAndroid,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: topic,
    // Without a press action, a press does not open the app.
    android: { smallIcon: SMALL_ICON, pressAction: { id: 'default' }, ...android },
  };
}

export function buildNotification(
  notification: LocalNotification,
  { isVibrationOnly }: AlertOptions,
  channelId: string,
): Notification {
  const isTimerAlert = notification.topic.kind === 'timer';
  return {
    ...buildPayload(notification, {
      channelId,
      category: isTimerAlert ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      // `displayNotification` can coincide with the delivery of the alert that it replaces.
      onlyAlertOnce: isTimerAlert,
      timeoutAfter: isTimerAlert ? TIMER_ALERT_TIMEOUT_MS : undefined,
    }),
    ios: {
      sound: isVibrationOnly ? SILENT_SOUND : 'default',
      // A Focus suppresses the `active` level. `timeSensitive` needs the app's entitlement.
      interruptionLevel: isTimerAlert ? 'timeSensitive' : 'active',
      // See `Notifier.supportsVibrationPatterns`.
      foregroundPresentationOptions: { sound: !(isTimerAlert && isVibrationOnly) },
    },
  };
}

/** The system draws the time and applies the timeout, so neither needs the app's process. */
export function buildOngoingNotification(notification: LocalNotification): Notification {
  const chronometer = notification.ongoing?.chronometer;
  const displayAtMs = Math.max(notification.fireAtMs, Date.now());
  return buildPayload(notification, {
    channelId: ONGOING_CHANNEL_ID,
    visibility: AndroidVisibility.PUBLIC,
    ongoing: true,
    autoCancel: false,
    ...(chronometer && {
      showChronometer: true,
      chronometerDirection: chronometer.direction,
      timestamp: chronometer.zeroAtMs,
    }),
    // Notifee rejects a `timeoutAfter` below 1.
    ...(chronometer?.direction === 'down' && {
      timeoutAfter: Math.max(1, chronometer.zeroAtMs - displayAtMs),
    }),
  });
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
