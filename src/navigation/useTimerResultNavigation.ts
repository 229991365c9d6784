import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useHasOpenModal } from '../context/ModalCountContext';
import { useAppStore } from '../context/StoreContext';
import { toRecordPrefill } from '../domain/timer/timerResult';

/** Opens the unsaved result of a stopped timer as soon as no editor, sheet or dialog is open. */
export function useTimerResultNavigation(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const hasOpenModal = useHasOpenModal();
  // `useAppData` would not update while another screen covers the tabs.
  const shouldOpen =
    useStore(store, data => data.timerSession?.status === 'stopped') && !hasOpenModal;

  const openUnsavedResult = useEffectEvent(() => {
    const { timerSession, settings } = store.getState();
    if (shouldOpen && timerSession) {
      const prefill = toRecordPrefill(timerSession, settings.dayStartHour);
      navigation.navigate('RecordEditor', { prefill });
    }
  });

  useEffect(() => openUnsavedResult(), [shouldOpen]);
}
