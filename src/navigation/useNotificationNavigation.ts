import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import type { NotificationTopic } from '../domain/reminders/notificationTopic';

/** Opens the screen that a pressed notification is about. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const store = useAppStore();

  const openTopic = useEffectEvent((topic: NotificationTopic) => {
    if (topic.kind === 'planReminder') {
      navigation.navigate('DayReview', { date: topic.date });
      return;
    }
    // Opening a tab would close the Record Editor that holds a stopped session's result.
    if (store.getState().timerSession?.status !== 'stopped') {
      const screen = topic.kind === 'timer' ? 'Timer' : 'Home';
      navigation.navigate('Tabs', { screen }, { pop: true });
    }
  });

  useEffect(() => notifier.subscribeToPress(topic => openTopic(topic)), [notifier]);
}
