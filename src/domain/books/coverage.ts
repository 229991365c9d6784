import type { BookPass } from './book';
import type { ProgressEntry } from './progressEntry';
import {
  appendRange,
  clipRange,
  getRangeSize,
  subtractRange,
  sumRangeSizes,
  type UnitRange,
} from './unitRange';

/** The distinct units of a pass that are done: those of `bounds` that are in none of `gaps`. */
export interface PassCoverage {
  bounds: UnitRange;
  /** In ascending order, with a covered unit between each pair. */
  gaps: readonly UnitRange[];
  /** The last unit of the latest entry that covered a new unit, or 0. */
  reachedUnit: number;
}

/** The effect of a list of entries on a coverage. */
export interface CoverageChange {
  /** The units worked on, review included, in the order of the entries. */
  ranges: readonly UnitRange[];
  /** How many of them were not covered before. */
  newUnits: number;
  /** The size of `ranges`, plus the part of an amount that exceeded the units left. */
  statedUnits: number;
  /** The coverage after the entries. */
  coverage: PassCoverage;
}

export function getPassBounds({ firstUnit, totalUnits }: BookPass): UnitRange {
  return { startUnit: firstUnit, endUnit: firstUnit + totalUnits - 1 };
}

export function getInitialCoverage(pass: BookPass): PassCoverage {
  const bounds = getPassBounds(pass);
  const gap = { startUnit: bounds.startUnit + pass.initialUnits, endUnit: bounds.endUnit };
  return { bounds, gaps: getRangeSize(gap) > 0 ? [gap] : [], reachedUnit: 0 };
}

export function listCoveredRanges({ bounds, gaps }: PassCoverage): UnitRange[] {
  return gaps.reduce(subtractRange, [bounds]);
}

/** Returns the gaps that have a covered unit after them. */
export function listSkippedRanges({ bounds, gaps }: PassCoverage): UnitRange[] {
  return gaps.filter(gap => gap.endUnit < bounds.endUnit);
}

/** Returns at most `unitCount` units of the gap after `reachedUnit`, or else of the first gap. */
export function findNextRange(
  { gaps, reachedUnit }: PassCoverage,
  unitCount: number,
): UnitRange | undefined {
  const gap = gaps.find(({ startUnit }) => startUnit > reachedUnit) ?? gaps[0];
  return gap && unitCount > 0
    ? { ...gap, endUnit: Math.min(gap.endUnit, gap.startUnit + unitCount - 1) }
    : undefined;
}

/** Returns the lowest `unitCount` uncovered units, or all of them if fewer are left. */
export function listLowestUncoveredRanges({ gaps }: PassCoverage, unitCount: number): UnitRange[] {
  const ranges: UnitRange[] = [];
  let remainingCount = unitCount;
  for (const gap of gaps) {
    if (remainingCount === 0) {
      break;
    }
    const size = Math.min(remainingCount, getRangeSize(gap));
    ranges.push({ startUnit: gap.startUnit, endUnit: gap.startUnit + size - 1 });
    remainingCount -= size;
  }
  return ranges;
}

function resolveEntry(coverage: PassCoverage, entry: ProgressEntry): UnitRange[] {
  const { bounds, gaps } = coverage;
  switch (entry.kind) {
    case 'amount':
      return listLowestUncoveredRanges(coverage, entry.unitCount);
    case 'upTo': {
      // The gap after the highest covered unit below `endUnit`.
      const previousUnit = Math.min(entry.endUnit - 1, bounds.endUnit);
      return gaps
        .filter(gap => gap.startUnit <= entry.endUnit && gap.endUnit >= previousUnit)
        .map(gap => ({ startUnit: gap.startUnit, endUnit: Math.min(gap.endUnit, entry.endUnit) }));
    }
    case 'range': {
      const range = clipRange(entry, bounds);
      return getRangeSize(range) > 0 ? [range] : [];
    }
  }
}

function coverRange(coverage: PassCoverage, range: UnitRange): PassCoverage {
  const gaps = subtractRange(coverage.gaps, range);
  const isReview = sumRangeSizes(gaps) === sumRangeSizes(coverage.gaps);
  return isReview ? coverage : { bounds: coverage.bounds, gaps, reachedUnit: range.endUnit };
}

export function applyEntries(
  previous: PassCoverage,
  entries: readonly ProgressEntry[],
): CoverageChange {
  let coverage = previous;
  let ranges: UnitRange[] = [];
  let statedUnits = 0;
  for (const entry of entries) {
    const entryRanges = resolveEntry(coverage, entry);
    coverage = entryRanges.reduce(coverRange, coverage);
    ranges = entryRanges.reduce(appendRange, ranges);
    statedUnits += entry.kind === 'amount' ? entry.unitCount : sumRangeSizes(entryRanges);
  }
  const newUnits = sumRangeSizes(previous.gaps) - sumRangeSizes(coverage.gaps);
  return { ranges, newUnits, statedUnits, coverage };
}
