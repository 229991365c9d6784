import { sumBy } from '../collections/aggregate';

/** Consecutive unit numbers. Both ends are inclusive. */
export interface UnitRange {
  startUnit: number;
  endUnit: number;
}

/** Returns 0 if `startUnit` is after `endUnit`. */
export function getRangeSize({ startUnit, endUnit }: UnitRange): number {
  return Math.max(0, endUnit - startUnit + 1);
}

export function sumRangeSizes(ranges: readonly UnitRange[]): number {
  return sumBy(ranges, getRangeSize);
}

export function containsUnit({ startUnit, endUnit }: UnitRange, unit: number): boolean {
  return Number.isInteger(unit) && unit >= startUnit && unit <= endUnit;
}

/** Returns the part of `range` inside `bounds`. Its size is 0 if there is none. */
export function clipRange(range: UnitRange, bounds: UnitRange): UnitRange {
  return {
    startUnit: Math.max(range.startUnit, bounds.startUnit),
    endUnit: Math.min(range.endUnit, bounds.endUnit),
  };
}

/** Returns `ranges` without the units of `removed`, which must not be empty. */
export function subtractRange(ranges: readonly UnitRange[], removed: UnitRange): UnitRange[] {
  const remaining: UnitRange[] = [];
  for (const { startUnit, endUnit } of ranges) {
    if (startUnit < removed.startUnit) {
      remaining.push({ startUnit, endUnit: Math.min(endUnit, removed.startUnit - 1) });
    }
    if (endUnit > removed.endUnit) {
      remaining.push({ startUnit: Math.max(startUnit, removed.endUnit + 1), endUnit });
    }
  }
  return remaining;
}

/** Appends `range`, or extends the last of `ranges` if `range` directly follows it. */
export function appendRange(ranges: readonly UnitRange[], range: UnitRange): UnitRange[] {
  const last = ranges.at(-1);
  return last?.endUnit === range.startUnit - 1
    ? [...ranges.slice(0, -1), { startUnit: last.startUnit, endUnit: range.endUnit }]
    : [...ranges, range];
}
