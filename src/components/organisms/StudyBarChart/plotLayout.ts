import { calculateDurationAxis } from '../../../domain/analysis/durationAxis';
import { MINUTES_PER_HOUR } from '../../../domain/dates/timeUnits';
import type { StudyBar } from './types';

const MAX_BAR_WIDTH = 26;
const BAR_WIDTH_RATIO = 0.64;
const MIN_SECTION_HEIGHT = 24;
const MAX_LABEL_COUNT = 7;
/** Strides that divide the hours of a day and the months of a year. */
const ROUND_STRIDES = [1, 2, 3, 4, 6];
/** The mean character width of the axis font at LIMITED_FONT_SCALE. */
const CHARACTER_WIDTH = 9;
const LABEL_GAP = 4;

function estimateLabelWidth(labels: readonly string[]): number {
  return Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

/** Returns the axes and the bar geometry of a plot. `width` includes the y-axis. */
export function calculatePlotLayout(
  bars: readonly StudyBar[],
  { width, height }: { width: number; height: number },
  goalMinutes = 0,
) {
  const { stepMinutes, sectionCount } = calculateDurationAxis(
    Math.max(goalMinutes, ...bars.map(bar => bar.totalMinutes)),
    Math.floor(height / MIN_SECTION_HEIGHT),
  );
  // The unit symbols are the same in every language, which keeps the axis narrow.
  const tickLabels = Array.from({ length: sectionCount + 1 }, (_, index) =>
    stepMinutes < MINUTES_PER_HOUR
      ? `${index * stepMinutes}m`
      : `${(index * stepMinutes) / MINUTES_PER_HOUR}h`,
  );
  const yAxisWidth = estimateLabelWidth(tickLabels);
  const columnWidth = (width - yAxisWidth) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);

  const labelWidth = estimateLabelWidth(bars.map(bar => bar.axisLabel));
  const minStride = Math.ceil(Math.max(bars.length / MAX_LABEL_COUNT, labelWidth / columnWidth));
  const labelStride = ROUND_STRIDES.find(stride => stride >= minStride) ?? minStride;
  const anchorIndex = Math.max(
    0,
    bars.findIndex(bar => bar.isCurrent),
  );

  return {
    maxMinutes: stepMinutes * sectionCount,
    sectionCount,
    tickLabels,
    yAxisWidth,
    barWidth,
    barSpacing: columnWidth - barWidth,
    /** Labels are evenly spaced, and the current bar has one. */
    hasAxisLabel: (barIndex: number) => (barIndex - anchorIndex) % labelStride === 0,
  };
}
