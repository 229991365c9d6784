// Coordinates are in points, from the top left of a plot.

/** The space above the top gridline. gifted-charts draws its maximum value at this y. */
export const PLOT_TOP = 10;

export interface Point {
  x: number;
  y: number;
}

export interface ValueScale {
  min: number;
  max: number;
  /** The distance from the bottom gridline to the top one. */
  height: number;
  /** The value and label of each gridline, from bottom to top. */
  ticks: readonly { value: number; label: string }[];
}

interface ScaleOptions {
  min?: number;
  max: number;
  height: number;
  sectionCount: number;
  formatTick?(value: number): string;
}

export function createScale({
  min = 0,
  max,
  height,
  sectionCount,
  formatTick = String,
}: ScaleOptions): ValueScale {
  const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => {
    const value = min + ((max - min) * index) / sectionCount;
    return { value, label: formatTick(value) };
  });
  return { min, max, height, ticks };
}

export function calculateY(value: number, { min, max, height }: ValueScale): number {
  return PLOT_TOP + (height * (max - value)) / (max - min);
}

/** Returns the centre of column `index` of `columnCount`, as a ratio of the plot's width. */
export function getColumnPosition(index: number, columnCount: number): number {
  return (index + 0.5) / columnCount;
}

/** Returns the SVG path data of a line through `points` that breaks at each null. */
export function buildLinePath(points: readonly (Point | null)[]): string {
  return points
    .flatMap((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${point.x},${point.y}` : [],
    )
    .join(' ');
}
