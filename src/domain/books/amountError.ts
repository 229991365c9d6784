import { hasChangedFields } from '../collections/entity';
import type { AmountTarget } from './amountTarget';
import { applyEntries, listCoveredRanges, type PassCoverage } from './coverage';
import type { ProgressEntry } from './progressEntry';
import { containsUnit, getRangeSize } from './unitRange';

export type AmountError =
  | {
      code:
        | 'required'
        | 'invalidAmount'
        | 'aboveTotal'
        | 'outsidePass'
        | 'coveredAfterGap'
        | 'invalidRange'
        | 'reversedRange';
    }
  | { code: 'alreadyCovered'; reachedUnit: number };

function findEntryError(entry: ProgressEntry, coverage: PassCoverage): AmountError | undefined {
  const { bounds } = coverage;
  switch (entry.kind) {
    case 'amount':
      if (!Number.isInteger(entry.unitCount) || entry.unitCount < 1) {
        return { code: 'invalidAmount' };
      }
      return entry.unitCount > getRangeSize(bounds) ? { code: 'aboveTotal' } : undefined;
    case 'upTo': {
      if (!containsUnit(bounds, entry.endUnit)) {
        return { code: 'outsidePass' };
      }
      const covered = listCoveredRanges(coverage).find(range => containsUnit(range, entry.endUnit));
      if (!covered || applyEntries(coverage, [entry]).newUnits > 0) {
        return undefined;
      }
      return covered.startUnit === bounds.startUnit
        ? { code: 'alreadyCovered', reachedUnit: covered.endUnit }
        : { code: 'coveredAfterGap' };
    }
    case 'range':
      if (!containsUnit(bounds, entry.startUnit) || !containsUnit(bounds, entry.endUnit)) {
        return { code: 'invalidRange' };
      }
      return entry.startUnit > entry.endUnit ? { code: 'reversedRange' } : undefined;
  }
}

/**
 * Returns the first error of the typed `entries`. One that equals an element of `storedEntries` is
 * accepted, because a later edit of the book or of another record can have made it invalid.
 */
export function findAmountError(
  entries: readonly ProgressEntry[],
  { coverage, storedEntries = [] }: AmountTarget,
): AmountError | undefined {
  const isStored = (entry: ProgressEntry) =>
    storedEntries.some(stored => !hasChangedFields(stored, entry));
  return entries
    .map((entry, index) =>
      isStored(entry)
        ? undefined
        : findEntryError(entry, applyEntries(coverage, entries.slice(0, index)).coverage),
    )
    .find(Boolean);
}
