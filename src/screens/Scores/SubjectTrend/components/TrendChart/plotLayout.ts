// The chart has one column per result. Coordinates are in points, from the top left of the oldest.
import { clampNumber } from '../../../../../domain/input/numberInput';
import {
  calculatePercentage,
  calculateTargetPercentage,
} from '../../../../../domain/scores/scoreMath';
import type { AxisRange, TrendPoint } from '../../../../../domain/scores/trend';

/** gifted-charts draws its maximum value this far below the top of its SVG. */
export const PLOT_TOP = 10;
export const PLOT_HEIGHT = 180;
const X_AXIS_HEIGHT = 46;
export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + X_AXIS_HEIGHT;
export const Y_AXIS_WIDTH = 28;
export const SECTION_COUNT = 4;
export const PERCENTAGE_AXIS: AxisRange = { min: 0, max: 100 };
/** Fits a date label at the limited font scale. */
const MIN_COLUMN_WIDTH = 49;
const TILE_COLUMN_COUNT = 12;

/** The columns from `startIndex` up to, but not including, `endIndex`. */
export interface Tile {
  startIndex: number;
  endIndex: number;
}

interface Coordinates {
  x: number;
  y: number;
}

export interface PlotLayout {
  columnWidth: number;
  /** Newest first. */
  tiles: Tile[];
  /** SVG path data; empty if no result has a target. */
  targetPath: string;
  /** One element per column. */
  scoreMarks: Coordinates[];
  /** One element per column; null where the result has no deviation value. */
  deviationMarks: (Coordinates | null)[];
}

export function calculateY(value: number, { min, max }: AxisRange): number {
  return PLOT_TOP + (PLOT_HEIGHT * (max - value)) / (max - min);
}

function listTiles(columnCount: number): Tile[] {
  const tiles: Tile[] = [];
  for (let endIndex = columnCount; endIndex > 0; endIndex -= TILE_COLUMN_COUNT) {
    tiles.push({ startIndex: Math.max(0, endIndex - TILE_COLUMN_COUNT), endIndex });
  }
  return tiles;
}

/** Each target spans its own column. The line steps between targets and breaks where there is none. */
function buildTargetPath(points: readonly TrendPoint[], columnWidth: number): string {
  const percentages = points.map(point => calculateTargetPercentage(point.result));
  return percentages
    .flatMap((percentage, index) => {
      if (percentage === null) {
        return [];
      }
      const command = index === 0 || percentages[index - 1] === null ? 'M' : 'L';
      const y = calculateY(percentage, PERCENTAGE_AXIS);
      return `${command}${index * columnWidth},${y} h${columnWidth}`;
    })
    .join(' ');
}

/** A whole number of columns fills `viewportWidth`, so that no date label is clipped. */
export function calculatePlotLayout(
  points: readonly TrendPoint[],
  deviationAxis: AxisRange | null,
  viewportWidth: number,
): PlotLayout {
  const visibleColumnCount = clampNumber(
    Math.floor(viewportWidth / MIN_COLUMN_WIDTH),
    1,
    points.length,
  );
  const columnWidth = Math.floor(viewportWidth / visibleColumnCount);
  const calculateX = (index: number) => (index + 0.5) * columnWidth;
  return {
    columnWidth,
    tiles: listTiles(points.length),
    targetPath: buildTargetPath(points, columnWidth),
    scoreMarks: points.map(({ result }, index) => ({
      x: calculateX(index),
      y: calculateY(calculatePercentage(result), PERCENTAGE_AXIS),
    })),
    deviationMarks: points.map(({ result: { deviation } }, index) =>
      deviation === null || deviationAxis === null
        ? null
        : { x: calculateX(index), y: calculateY(deviation, deviationAxis) },
    ),
  };
}
