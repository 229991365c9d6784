import { useAppData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';

/** Returns the `today` and `weekStartsOn` props of `DateRow` and other calendar components. */
export function useCalendarProps() {
  return { today: useToday(), weekStartsOn: useAppData(data => data.settings.weekStartsOn) };
}
