import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useHasOpenModal } from '../context/ModalCountContext';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import type { NotificationTopic } from '../domain/reminders/notificationTopic';

/** Opens the screen that a pressed notification is about. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const store = useAppStore();
  const hasOpenModal = useHasOpenModal();

  const openTopic = useEffectEvent((topic: NotificationTopic) => {
    if (topic.kind === 'planReminder') {
      navigation.navigate('DayReview', { date: topic.date });
      return;
    }
    // Opening a tab would close an open editor, or the one that a stopped session is about to open.
    if (!hasOpenModal && store.getState().timerSession?.status !== 'stopped') {
      const screen = topic.kind === 'timer' ? 'Timer' : 'Home';
      navigation.navigate('Tabs', { screen }, { pop: true });
    }
  });

  useEffect(() => notifier.subscribeToPress(topic => openTopic(topic)), [notifier]);
}
