import type { Weekday } from './localDate';

export function isWeekend(weekday: Weekday): boolean {
  return weekday === 0 || weekday === 6;
}
