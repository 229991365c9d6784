import { useAppData } from '../context/StoreContext';
import type { Weekday } from '../domain/dates/localDate';

export function useWeekStart(): Weekday {
  return useAppData(data => data.settings.weekStartsOn);
}
