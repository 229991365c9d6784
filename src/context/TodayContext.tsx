import { createContext, useCallback, useSyncExternalStore, type ReactNode } from 'react';
import type { LocalDate } from '../domain/dates/localDate';
import { MS_PER_MINUTE } from '../domain/dates/localTime';
import { toStudyDate } from '../domain/dates/studyDate';
import type { Unsubscribe } from '../services/AppLifecycle';
import { combineSubscriptions } from '../stores/subscriptions';
import { useServices } from './ServicesContext';
import { useAppData } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);

/** Calls `listener` at the start of each minute, which also detects a changed clock or time zone. */
function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

export function TodayProvider({ children }: { children: ReactNode }) {
  const { lifecycle } = useServices();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const subscribeToClock = useCallback(
    // JavaScript timers stop in the background, so a resume also reads the clock.
    (listener: () => void) =>
      combineSubscriptions([subscribeToMinutes(listener), lifecycle.subscribeToResume(listener)]),
    [lifecycle],
  );
  const today = useSyncExternalStore(subscribeToClock, () => toStudyDate(Date.now(), dayStartHour));

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the current study date, and re-renders the component when it changes. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
