import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildLinePath, type Point } from './plotGeometry';

export interface LineStyle {
  color: string;
  thickness: number;
  dashArray?: number[];
}

export const STROKES = {
  /** What happened. */
  actual: { thickness: 3 },
  /** A second measured series. */
  secondary: { thickness: 1.5 },
  /** What `actual` is compared with: a goal, a quota or a prior period. */
  reference: { thickness: 1.5, dashArray: [4, 4] },
  forecast: { thickness: 2, dashArray: [2, 4] },
} satisfies Record<string, Omit<LineStyle, 'color'>>;

/** Covers its parent, and is invisible to touches and screen readers. */
export function DrawingLayer({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View aria-hidden testID={testID} style={styles.layer}>
      {children}
    </View>
  );
}

/** An SVG canvas that covers its parent. */
export function Drawing({ children }: { children: ReactNode }) {
  return (
    <DrawingLayer>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </DrawingLayer>
  );
}

interface ChartLineProps extends LineStyle {
  /** The line breaks at a null. */
  points: readonly (Point | null)[];
  testID?: string;
}

export function ChartLine({ points, color, thickness, dashArray, testID }: ChartLineProps) {
  return (
    <Path
      testID={testID}
      d={buildLinePath(points)}
      fill="none"
      stroke={color}
      strokeWidth={thickness}
      strokeDasharray={dashArray}
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
