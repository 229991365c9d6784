import { z } from 'zod';
import type { LocalDate } from '../dates/localDate';
import { parseNumberInput } from '../input/numberInput';
import { unitCountSchema } from './book';
import { countUnitsThrough, type BookProgress } from './bookProgress';

/** `count` is a number of units; `position` is the unit reached, as in "up to page 55". */
export const AMOUNT_MODES = ['count', 'position'] as const;

export const amountInputSchema = z.object({ mode: z.enum(AMOUNT_MODES), text: z.string() });

export type AmountInput = z.infer<typeof amountInputSchema>;
export type AmountMode = AmountInput['mode'];

/** The pass and the date that an amount is added to. `progress` excludes the amount itself. */
export interface AmountTarget {
  progress: BookProgress;
  date: LocalDate;
}

export type AmountErrorFormatter = (mode: AmountMode, target: AmountTarget) => string;

/** Returns the units that `amount` adds to `target`, or null if `amount` is invalid. */
export function parseAmountInput(
  amount: AmountInput,
  { progress, date }: AmountTarget,
): number | null {
  const value = parseNumberInput(amount.text);
  if (amount.mode === 'position' && value > progress.pass.totalUnits) {
    return null;
  }
  const units = amount.mode === 'position' ? value - countUnitsThrough(progress, date) : value;
  return unitCountSchema.safeParse(units).data ?? null;
}

/** True for blank text and for a count of 0. */
export function isAmountEmpty({ mode, text }: AmountInput): boolean {
  return text.trim() === '' || (mode === 'count' && parseNumberInput(text) === 0);
}

/** Expresses `amount` in `mode`. Invalid text is kept as typed. */
export function convertAmountInput(
  amount: AmountInput,
  mode: AmountMode,
  target: AmountTarget,
): AmountInput {
  const units = parseAmountInput(amount, target);
  if (units === null) {
    return { mode, text: amount.text };
  }
  const { progress, date } = target;
  const position = Math.min(progress.pass.totalUnits, countUnitsThrough(progress, date) + units);
  return { mode, text: String(mode === 'position' ? position : units) };
}
