// The amount field: one row of typed text for each progress entry.
import { z } from 'zod';
import { parseNumberInput, toNumberInput } from '../input/numberInput';
import { findAmountError, type AmountError } from './amountError';
import { listRecentRecords, type AmountTarget } from './amountTarget';
import { applyEntries, findNextRange, listLowestUncoveredRanges } from './coverage';
import type { EntryKind, ProgressEntry } from './progressEntry';
import { countMissingUnits, findQuotaDay } from './quotaDays';
import { sumRangeSizes, type UnitRange } from './unitRange';

export type AmountErrorFormatter = (error: AmountError, target: AmountTarget) => string;

export const ENTRY_KINDS = ['amount', 'upTo', 'range'] as const;

export const amountInputSchema = z.array(
  z.object({
    kind: z.enum(ENTRY_KINDS),
    /** The first unit of a range. */
    startText: z.string(),
    /** The amount, the unit reached, or the last unit of a range. */
    text: z.string(),
  }),
);

export type AmountInput = z.infer<typeof amountInputSchema>;
export type EntryInput = AmountInput[number];

export function toEntryInput(entry: ProgressEntry): EntryInput {
  return {
    kind: entry.kind,
    startText: entry.kind === 'range' ? String(entry.startUnit) : '',
    text: String(entry.kind === 'amount' ? entry.unitCount : entry.endUnit),
  };
}

/** A range has the next uncovered unit as its start. Without an end, that states no work. */
export function createBlankInput(kind: EntryKind, { coverage }: AmountTarget): EntryInput {
  const startText = kind === 'range' ? toNumberInput(findNextRange(coverage, 1)?.startUnit) : '';
  return { kind, startText, text: '' };
}

function parseEntryInput({ kind, startText, text }: EntryInput): ProgressEntry {
  const value = parseNumberInput(text);
  switch (kind) {
    case 'amount':
      return { kind, unitCount: value };
    case 'upTo':
      return { kind, endUnit: value };
    case 'range':
      return { kind, startUnit: parseNumberInput(startText), endUnit: value };
  }
}

/** Omits blank rows and amounts of 0. The entries are valid only if `findAmountError` finds nothing. */
export function parseAmountInput(amount: AmountInput, target: AmountTarget): ProgressEntry[] {
  const isBlank = ({ kind, startText, text }: EntryInput) =>
    text.trim() === '' && ['', createBlankInput(kind, target).startText].includes(startText.trim());
  return amount
    .filter(input => !isBlank(input))
    .map(parseEntryInput)
    .filter(entry => entry.kind !== 'amount' || entry.unitCount !== 0);
}

/** Returns -1 if every row is valid or blank. */
export function findInvalidRowIndex(amount: AmountInput, target: AmountTarget): number {
  return amount.findIndex((_, index) =>
    findAmountError(parseAmountInput(amount.slice(0, index + 1), target), target),
  );
}

function describeRanges(
  ranges: readonly UnitRange[],
  kind: EntryKind,
  target: AmountTarget,
): AmountInput {
  const lastRange = ranges.at(-1);
  if (!lastRange) {
    return [createBlankInput(kind, target)];
  }
  switch (kind) {
    case 'amount':
      return [toEntryInput({ kind, unitCount: sumRangeSizes(ranges) })];
    case 'upTo':
      return [toEntryInput({ kind, endUnit: lastRange.endUnit })];
    case 'range':
      return ranges.map(range => toEntryInput({ kind, ...range }));
  }
}

function findLastLoggedRecord({ progress, records }: AmountTarget) {
  return listRecentRecords(progress.book, records).find(
    ({ record }) => record.progressEntries.length > 0,
  );
}

export function getLastEntryKind(target: AmountTarget): EntryKind {
  return findLastLoggedRecord(target)?.record.progressEntries.at(-1)?.kind ?? 'amount';
}

/** Returns the next uncovered units: as many as the date's quota still needs, or else as last time. */
export function suggestAmountInput(
  target: AmountTarget,
  kind = getLastEntryKind(target),
): AmountInput {
  const { date } = target.record;
  const unitCount =
    countMissingUnits(findQuotaDay(target.progress, date, date)) ||
    (findLastLoggedRecord(target)?.change.statedUnits ?? 0);
  if (kind === 'amount') {
    return describeRanges(listLowestUncoveredRanges(target.coverage, unitCount), kind, target);
  }
  const nextRange = findNextRange(target.coverage, unitCount);
  return describeRanges(nextRange ? [nextRange] : [], kind, target);
}

/** Expresses `amount` as entries of `kind`. A blank or invalid number is kept, except in a range. */
export function convertAmountInput(
  amount: AmountInput,
  kind: EntryKind,
  target: AmountTarget,
): AmountInput {
  if (amount.every(input => input.kind === kind)) {
    return amount;
  }
  const entries = parseAmountInput(amount, target);
  if (entries.length > 0 && !findAmountError(entries, target)) {
    return describeRanges(applyEntries(target.coverage, entries).ranges, kind, target);
  }
  return kind === 'range'
    ? suggestAmountInput(target, kind)
    : [{ kind, startText: '', text: amount.at(-1)?.text ?? '' }];
}
