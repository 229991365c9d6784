import { getHeatColor, useTheme } from '../../../../theme';

/** The dark shades are dim so that text is legible on them. A cell has no text, and needs more contrast. */
const BRIGHTER_COLORS = {
  heatLow: 'heatMedium',
  heatMedium: 'heatHighest',
  heatHigh: 'accent',
  heatHighest: 'accentSoft',
} as const;

/** Returns a function that gives the cell colour for a day's minutes. */
export function useHeatmapColor(): (minutes: number) => string {
  const { colors, isDark } = useTheme();

  return minutes => {
    const color = getHeatColor(minutes);
    return color ? colors[isDark ? BRIGHTER_COLORS[color] : color] : colors.muted;
  };
}
