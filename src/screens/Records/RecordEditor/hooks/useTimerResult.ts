import { useState } from 'react';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { findById } from '../../../../domain/collections/entity';
import type { RecordPrefill } from '../../../../domain/records/newRecord';
import type { RecordFormValues } from '../../../../domain/records/recordForm';
import {
  getResultMinutes,
  isPomodoroFinished,
  needsDurationCheck,
} from '../../../../domain/timer/timerResult';
import { useLocale } from '../../../../i18n/LocaleContext';
import { clearTimer, reopenTimer } from '../../../../stores/timerActions';

/** Returns what the editor adds for a stopped timer session, or null if `prefill` is not from one. */
export function useTimerResult(prefill: RecordPrefill | undefined) {
  const { t, formatDuration } = useLocale();
  const store = useAppStore();
  const showToast = useToast();
  // Read once: the screen keeps rendering during its exit transition after the session is cleared.
  const [session] = useState(() => store.getState().timerSession);

  if (prefill?.source !== 'timer' || !session) {
    return null;
  }
  const clearResult = () => clearTimer(store);
  function handleSaved({ subject, minutes }: RecordFormValues) {
    clearResult();
    // Read from the store, because the same Save can create the subject.
    const name = findById(store.getState().subjects, subject.id)?.name ?? t('subjects.unknown');
    // The editor closes onto the Timer tab, which shows no records.
    showToast({ message: t('timer.saved', { name, duration: formatDuration(minutes) }) });
  }

  return {
    handleSaved,
    canResume: !isPomodoroFinished(session, session.checkpointAtMs),
    resumeSession: () => reopenTimer(store),
    discardGuard: {
      dialog: t('timer.discardDialog', { returnObjects: true }),
      onDiscard: clearResult,
    },
    durationWarning: needsDurationCheck(session)
      ? t('timer.longSession', { duration: formatDuration(getResultMinutes(session)) })
      : null,
  };
}
