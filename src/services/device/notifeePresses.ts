import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import {
  notificationTopicSchema,
  type NotificationTopic,
} from '../../domain/reminders/notificationTopic';
import type { AppLifecycle } from '../AppLifecycle';
import type { Notifier } from '../Notifier';
import { createEmitter } from '../emitter';
import { logWarning } from '../logger';

type SubscribeToPress = Notifier['subscribeToPress'];

function parseTopic(notification: Notification | undefined): NotificationTopic | undefined {
  return notificationTopicSchema.safeParse(notification?.data).data;
}

/**
 * Notifee 9.1.8 cannot send events to React Native 0.89 on Android. It does store the last press
 * until `getInitialNotification` reads it, and every press launches or resumes the app.
 */
export function createAndroidPressSubscriber(lifecycle: AppLifecycle): SubscribeToPress {
  return listener => {
    async function reportStoredPress() {
      const press = await notifee.getInitialNotification().catch(error => {
        logWarning('getInitialNotification failed', error);
        return null;
      });
      const topic = parseTopic(press?.notification);
      // With no stored press, Notifee returns the notification in the activity's launch intent,
      // on every call. That result has no `pressAction`.
      if (topic && press?.pressAction) {
        listener(topic);
      }
    }

    reportStoredPress();
    return lifecycle.subscribeToResume(reportStoredPress);
  };
}

/** Listens from launch, and holds a press that arrives before the navigator has subscribed. */
export function createIosPressSubscriber(): SubscribeToPress {
  const presses = createEmitter<NotificationTopic>();
  let unreportedTopic: NotificationTopic | undefined;

  function flushPress() {
    if (unreportedTopic && presses.hasListeners()) {
      presses.emitEvent(unreportedTopic);
      unreportedTopic = undefined;
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      unreportedTopic = parseTopic(detail.notification);
      flushPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    const unsubscribe = presses.addListener(listener);
    flushPress();
    return unsubscribe;
  };
}
