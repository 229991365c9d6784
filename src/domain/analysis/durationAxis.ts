import { MINUTES_PER_HOUR } from '../dates/timeUnits';

interface DurationAxis {
  stepMinutes: number;
  sectionCount: number;
}

const MINUTE_STEPS = [5, 10, 15, 30];
const HOUR_STEPS = [1, 2, 3, 4, 5, 6, 8];

/** Returns the axis with the smallest round step whose sections cover `maxMinutes`. */
export function calculateDurationAxis(maxMinutes: number, maxSectionCount: number): DurationAxis {
  const minStepMinutes = maxMinutes / maxSectionCount;
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minStepMinutes / MINUTES_PER_HOUR)));
  const toMinutes = (hours: number) => hours * magnitude * MINUTES_PER_HOUR;
  const stepMinutes =
    [...MINUTE_STEPS, ...HOUR_STEPS.map(toMinutes)].find(step => step >= minStepMinutes) ??
    toMinutes(10);
  return { stepMinutes, sectionCount: Math.max(2, Math.ceil(maxMinutes / stepMinutes)) };
}
