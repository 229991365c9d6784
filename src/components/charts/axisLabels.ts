import { sumBy } from '../../domain/collections/aggregate';

export interface AxisLabel {
  text: string;
  /** The unit that contains the label's, such as a month's year. It is a second line where it changes. */
  group?: string;
  /** A ratio of the plot's width. */
  position: number;
  /** The part of the text that is at `position`. Defaults to `center`. */
  align?: keyof typeof ALIGNMENT_RATIOS;
  isEmphasized?: boolean;
}

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };
/** Mean character widths of the axis font at LIMITED_FONT_SCALE. */
const CHARACTER_WIDTH = 8.5;
const IDEOGRAPH_WIDTH = 14.5;
const LABEL_GAP = 4;
const MAX_LABEL_COUNT = 7;

/** Includes the gap to a neighbour. */
export function estimateLabelWidth(text: string): number {
  return (
    LABEL_GAP +
    sumBy(text, character => (character >= '\u3000' ? IDEOGRAPH_WIDTH : CHARACTER_WIDTH))
  );
}

/** Returns the horizontal extent of `label`, widened by `extraWidth`. */
export function calculateLabelBounds(
  { text, group = '', position, align = 'center' }: AxisLabel,
  plotWidth: number,
  extraWidth = 0,
) {
  const width = Math.max(estimateLabelWidth(text), estimateLabelWidth(group)) + extraWidth;
  return { left: position * plotWidth - width * ALIGNMENT_RATIOS[align], width };
}

function hasOverlap(labels: readonly AxisLabel[], plotWidth: number): boolean {
  const bounds = labels.map(label => calculateLabelBounds(label, plotWidth));
  return bounds.some(
    ({ left, width }, index) => left + width > (bounds[index + 1]?.left ?? Infinity),
  );
}

/** Keeps the `group` of a label only if it differs from that of the label before. */
export function omitRepeatedGroups<Label extends { group?: string }>(
  labels: readonly Label[],
): Label[] {
  return labels.map((label, index) =>
    label.group === labels[index - 1]?.group ? { ...label, group: undefined } : label,
  );
}

/** Returns every nth of `labels`, the emphasised one included, for the smallest n at which they fit. */
export function selectAxisLabels(labels: readonly AxisLabel[], plotWidth: number): AxisLabel[] {
  const anchorIndex = Math.max(
    0,
    labels.findIndex(label => label.isEmphasized),
  );
  // A stride of 5 divides neither the hours of a day nor the months of a year.
  for (let stride = 1; ; stride += stride === 4 ? 2 : 1) {
    const selected = omitRepeatedGroups(
      labels.filter((_, index) => (index - anchorIndex) % stride === 0),
    );
    if (selected.length <= MAX_LABEL_COUNT && !hasOverlap(selected, plotWidth)) {
      return selected;
    }
  }
}
