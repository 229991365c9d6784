import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertOptions, LocalNotification, Notifier, NotifierStatus } from '../Notifier';
import { createEmitter } from '../emitter';
import { createDeviceLifecycle } from './deviceLifecycle';
import {
  buildChannel,
  buildNotification,
  buildOngoingChannel,
  buildOngoingNotification,
  buildTrigger,
  ONGOING_CHANNEL_ID,
} from './notifeePayloads';
import { createAndroidPressSubscriber, createIosPressSubscriber } from './notifeePresses';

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

async function prepareOngoingNotification(notification: LocalNotification) {
  await notifee.createChannel(buildOngoingChannel());
  return buildOngoingNotification(notification);
}

/** Creates or renames the Android channel of `notification`, and returns its Notifee payload. */
async function prepareNotification(notification: LocalNotification, options: AlertOptions) {
  if (notification.ongoing) {
    return prepareOngoingNotification(notification);
  }
  const channel = buildChannel(notification, options);
  await notifee.createChannel(channel);
  return buildNotification(notification, options, channel.id);
}

async function setOngoingNotification(notification: LocalNotification | null) {
  // A trigger can have displayed one while JavaScript was not running.
  for (const { id, notification: displayed } of await notifee.getDisplayedNotifications()) {
    if (id && id !== notification?.id && displayed.android?.channelId === ONGOING_CHANNEL_ID) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
  if (notification) {
    await notifee.displayNotification(await prepareOngoingNotification(notification));
  }
}

export function createDeviceNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  const permissionResults = createEmitter();

  return {
    supportsVibrationPatterns: isAndroid,
    supportsOngoingNotification: isAndroid,

    getStatus,
    async requestPermission() {
      if ((await getStatus()).permission === 'granted') {
        return 'granted';
      }
      const { permission } = toStatus(await notifee.requestPermission());
      permissionResults.emitEvent();
      return permission;
    },
    subscribeToPermissionResult: permissionResults.addListener,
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
    setOngoingNotification,
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifee.cancelTriggerNotifications(),

    subscribeToPress: isAndroid
      ? createAndroidPressSubscriber(createDeviceLifecycle())
      : createIosPressSubscriber(),
  };
}
