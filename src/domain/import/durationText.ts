import { sumBy } from '../collections/aggregate';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../dates/timeUnits';
import { parseNumberInput } from '../input/numberInput';
import { normalizeText } from '../input/textInput';

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export const MINUTES_PER_UNIT: Record<DurationUnit, number> = {
  hours: MINUTES_PER_HOUR,
  minutes: 1,
  seconds: 1 / SECONDS_PER_MINUTE,
};

/** Each matches text without spaces, and captures the amounts of `DURATION_UNITS` in order. */
const DURATION_PATTERNS = [
  /^(\d+):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?$/,
  /^(?:([\d.,]+)(?:h|hrs?|hours?|時間))?(?:([\d.,]+)(?:m|mins?|minutes?|分間?))?(?:([\d.,]+)(?:s|secs?|seconds?|秒))?$/,
  /^(\d+)(?:h|時間)([0-5]\d)$/,
];

/** Nothing, or a mark that stands for it. */
const BLANK = /^[-‐–—―−ー/x×]*$/;

function toMinutes(amount: string, unit: DurationUnit): number {
  // No session lasts a thousand hours, so `1,250` has a decimal comma.
  const text = unit === 'hours' ? amount.replace(',', '.') : amount;
  return parseNumberInput(text) * MINUTES_PER_UNIT[unit];
}

/**
 * Returns the unrounded minutes of `1:30`, `1h 30m`, `1時間半`, or a number of `numberUnit`. Returns
 * null for a blank cell, and NaN for an unreadable one.
 */
export function parseDuration(cell: string, numberUnit: DurationUnit): number | null {
  const text = normalizeText(cell).replace('時間半', '時間30分');
  if (BLANK.test(text)) {
    return null;
  }
  const compactText = text.replace(/\s/g, '');
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(compactText);
    if (match) {
      return sumBy(DURATION_UNITS.entries(), ([index, unit]) =>
        toMinutes(match[index + 1] ?? '0', unit),
      );
    }
  }
  const minutes = toMinutes(text, numberUnit);
  return minutes >= 0 ? minutes : NaN;
}
