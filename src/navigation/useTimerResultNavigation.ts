import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppData, useAppStore } from '../context/StoreContext';
import { toRecordPrefill } from '../domain/timer/timerResult';

/** Opens Record Editor when the timer stops, and at launch if its result is still unsaved. */
export function useTimerResultNavigation(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const status = useAppData(data => data.timerSession?.status);

  const openUnsavedResult = useEffectEvent(() => {
    const { timerSession, settings } = store.getState();
    if (timerSession?.status === 'stopped') {
      const prefill = toRecordPrefill(timerSession, settings.dayStartHour);
      // `push`, because a Pomodoro can end while another record is being edited.
      navigation.dispatch(StackActions.push('RecordEditor', { prefill }));
    }
  });

  useEffect(() => openUnsavedResult(), [status]);
}
