import { createContext, type ReactNode } from 'react';
import type { LocalDate } from '../domain/dates/localDate';
import { toStudyDate } from '../domain/dates/studyDate';
import { useClockSelector } from '../hooks/useClockSelector';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }) {
  const today = useClockSelector((data, nowMs) => toStudyDate(nowMs, data.settings.dayStartHour));

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the current study date, and re-renders the component when it changes. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
