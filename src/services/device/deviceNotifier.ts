import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertOptions, LocalNotification, Notifier, NotifierStatus } from '../Notifier';
import { createEmitter } from '../emitter';
import { createDeviceLifecycle } from './deviceLifecycle';
import { buildChannel, buildNotification, buildTrigger } from './notifeePayloads';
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

/** Creates or renames the Android channel of `notification`, and returns its Notifee payload. */
async function prepareNotification(notification: LocalNotification, options: AlertOptions) {
  const channel = buildChannel(notification, options);
  await notifee.createChannel(channel);
  return buildNotification(notification, options, channel.id);
}

export function createDeviceNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  const permissionAnswers = createEmitter();

  return {
    supportsVibrationPatterns: isAndroid,

    getStatus,
    async requestPermission() {
      if ((await getStatus()).permission === 'granted') {
        return 'granted';
      }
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

    subscribeToPress: isAndroid
      ? createAndroidPressSubscriber(createDeviceLifecycle())
      : createIosPressSubscriber(),
  };
}
