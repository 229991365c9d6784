import Svg, { Line } from 'react-native-svg';

const WIDTH = 14;
const HEIGHT = 4;

export interface LineStyle {
  color: string;
  thickness: number;
  dashArray?: number[];
}

/** A short piece of a chart's line, for its legend. */
export function LineSample({ color, thickness, dashArray }: LineStyle) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Line
        x2={WIDTH}
        y1={HEIGHT / 2}
        y2={HEIGHT / 2}
        stroke={color}
        strokeWidth={thickness}
        strokeDasharray={dashArray}
      />
    </Svg>
  );
}
