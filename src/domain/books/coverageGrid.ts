import type { BookProgress } from './bookProgress';
import { getInitialCoverage, listCoveredRanges } from './coverage';
import { clipRange, getRangeSize, type UnitRange } from './unitRange';

const MAX_CELL_COUNT = 65;
const CELL_SIZES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const MAX_CELL_SIZE = 2000;

export interface CoverageCell {
  /** The share of the cell's units that is covered, from 0 to 1. */
  coveredRatio: number;
  /** How many times its covered units were studied, on average and rounded; 0 if it has none. */
  studyCount: number;
}

/** Divides the pass into at most MAX_CELL_COUNT cells of `cellSize` units. The last can be smaller. */
export function buildCoverageGrid({ pass, coverage, days }: BookProgress) {
  const cellSize =
    CELL_SIZES.find(size => size * MAX_CELL_COUNT >= pass.totalUnits) ?? MAX_CELL_SIZE;
  const getCellIndex = (unit: number) => Math.floor((unit - pass.firstUnit) / cellSize);
  const counters = Array.from({ length: Math.ceil(pass.totalUnits / cellSize) }, (_, index) => {
    const startUnit = pass.firstUnit + index * cellSize;
    const bounds = clipRange({ startUnit, endUnit: startUnit + cellSize - 1 }, coverage.bounds);
    return { bounds, uncoveredUnits: 0, workedUnits: 0 };
  });

  function countRanges(field: 'uncoveredUnits' | 'workedUnits', ranges: readonly UnitRange[]) {
    for (const range of ranges) {
      for (const counter of counters.slice(
        getCellIndex(range.startUnit),
        getCellIndex(range.endUnit) + 1,
      )) {
        counter[field] += getRangeSize(clipRange(range, counter.bounds));
      }
    }
  }

  countRanges('uncoveredUnits', coverage.gaps);
  countRanges('workedUnits', listCoveredRanges(getInitialCoverage(pass)));
  days.forEach(day =>
    day.records.forEach(({ change }) => countRanges('workedUnits', change.ranges)),
  );

  const cells = counters.map(({ bounds, uncoveredUnits, workedUnits }): CoverageCell => {
    const coveredUnits = getRangeSize(bounds) - uncoveredUnits;
    return {
      coveredRatio: coveredUnits / getRangeSize(bounds),
      studyCount: coveredUnits > 0 ? Math.round(workedUnits / coveredUnits) : 0,
    };
  });
  return { cellSize, cells };
}
