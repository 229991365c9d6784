/** The shades of a day's study total, in ascending order. */
export const HEAT_LEVELS = [
  { minMinutes: 1, color: 'heatLow' },
  { minMinutes: 90, color: 'heatMedium' },
  { minMinutes: 180, color: 'heatHigh' },
  { minMinutes: 360, color: 'heatHighest' },
] as const;

/** Returns undefined if `minutes` is 0. */
export function getHeatColor(minutes: number) {
  return HEAT_LEVELS.filter(level => minutes >= level.minMinutes).pop()?.color;
}
