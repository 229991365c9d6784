import type { AppData } from '../appData';
import type { Plan } from './plan';

export interface PlanReminder {
  /** A stored plan or an occurrence; its `id` is stable. */
  plan: Plan;
  fireAtMs: number;
}

/** Returns the next `maxCount` reminders after `nowMs` of plans that are not done, earliest first. */
export function listPlanReminders(
  _data: AppData,
  _nowMs: number,
  _maxCount: number,
): PlanReminder[] {
  return [];
}
