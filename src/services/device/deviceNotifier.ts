import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  notificationTopicSchema,
  type NotificationTopic,
} from '../../domain/reminders/notificationTopic';
import type { AlertOptions, LocalNotification, Notifier, NotifierStatus } from '../Notifier';
import { createEmitter } from '../emitter';
import { buildChannel, buildNotification, buildTrigger } from './notifeePayloads';

function toStatus({ authorizationStatus, android }: NotificationSettings): NotifierStatus {
  return {
    permission: authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied',
    // Notifee reports ENABLED on iOS.
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getStatus(): Promise<NotifierStatus> {
  return toStatus(await notifee.getNotificationSettings());
}

/** Creates or renames the Android channel of `notification`, and returns its Notifee payload. */
async function prepareNotification(notification: LocalNotification, options: AlertOptions) {
  const channel = buildChannel(notification, options);
  await notifee.createChannel(channel);
  return buildNotification(notification, options, channel.id);
}

/** Listens from launch, and holds a press that arrives before the navigator has subscribed. */
function createPressSubscriber(): Notifier['subscribeToPress'] {
  const presses = createEmitter<NotificationTopic>();
  let unreportedNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined) {
    unreportedNotification = presses.hasListeners() ? undefined : notification;
    const topic = notificationTopicSchema.safeParse(notification?.data).data;
    if (topic) {
      presses.emitEvent(topic);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    // The press that launched the app is the initial notification on Android, and an event on iOS.
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification ?? unreportedNotification));
    return presses.addListener(listener);
  };
}

export function createDeviceNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  const permissionAnswers = createEmitter();

  return {
    supportsVibrationPatterns: isAndroid,

    getStatus,
    async requestPermission() {
      const { permission } = toStatus(await notifee.requestPermission());
      permissionAnswers.emitEvent();
      return permission;
    },
    subscribeToPermissionAnswer: permissionAnswers.addListener,
    // Notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async scheduleNotification(notification, options) {
      const { canScheduleExactly } = await getStatus();
      await notifee.createTriggerNotification(
        await prepareNotification(notification, options),
        buildTrigger(notification, canScheduleExactly),
      );
    },
    async displayNotification(notification, options) {
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(await prepareNotification(notification, options));
    },
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifee.cancelTriggerNotifications(),

    subscribeToPress: createPressSubscriber(),
  };
}
