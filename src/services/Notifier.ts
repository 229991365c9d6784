import type { NotificationTopic } from '../domain/reminders/notificationTopic';
import type { Chronometer } from '../domain/reminders/timerStatus';
import type { VibrationPattern } from '../domain/timer/vibrationPattern';
import type { Unsubscribe } from './AppLifecycle';

/** `denied` includes "never asked", which Android does not report separately. */
type NotificationPermission = 'granted' | 'denied';

export interface NotifierStatus {
  permission: NotificationPermission;
  /** False without Android's exact-alarm permission: a notification may then be minutes late. */
  canScheduleExactly: boolean;
}

export interface LocalNotification {
  id: string;
  fireAtMs: number;
  repeatsDaily: boolean;
  title: string;
  body: string;
  topic: NotificationTopic;
  /**
   * Makes it a status that has no sound or vibration, and stays after a press. One that counts down
   * is removed at zero, plus any delay in its delivery.
   */
  ongoing?: { chronometer: Chronometer | null };
}

export interface AlertOptions {
  isVibrationOnly: boolean;
  /** Applies to timer alerts. Reminders use the system's vibration. */
  vibrationPattern: VibrationPattern;
}

export interface Notifier {
  /**
   * False on iOS. A vibration-only timer alert then does not vibrate while the app is in the
   * foreground, where the app plays the pattern through `Haptics`.
   */
  supportsVibrationPatterns: boolean;
  /** False on iOS, where no notification may have `ongoing`. */
  supportsOngoingNotification: boolean;

  getStatus(): Promise<NotifierStatus>;
  /** Shows the system prompt if the permission is not determined yet. */
  requestPermission(): Promise<NotificationPermission>;
  /** Calls `listener` when `requestPermission` has the result for a permission that was denied. */
  subscribeToPermissionResult(listener: () => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;

  /** Replaces any pending notification with the same id. Rejects unless `fireAtMs` is in the future. */
  scheduleNotification(notification: LocalNotification, options: AlertOptions): Promise<void>;
  /** Delivers `notification` now, instead of the pending one with the same id. */
  displayNotification(notification: LocalNotification, options: AlertOptions): Promise<void>;
  /** Shows `notification` now, if there is one, and removes every other ongoing notification. */
  setOngoingNotification(notification: LocalNotification | null): Promise<void>;
  getPendingIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;

  /** Also reports the press that launched the app. */
  subscribeToPress(listener: (topic: NotificationTopic) => void): Unsubscribe;
}
