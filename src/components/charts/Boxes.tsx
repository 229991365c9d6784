import { Path } from 'react-native-svg';
import { groupBy } from '../../domain/collections/aggregate';
import type { Point } from './plotGeometry';

interface Box extends Point {
  width: number;
  height: number;
  color: string;
}

function buildBoxPath({ x, y, width, height }: Box, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const buildCorner = (xSign: number, ySign: number) =>
    `a${radius},${radius} 0 0 1 ${xSign * radius},${ySign * radius}`;
  return [
    `M${x},${y + radius} ${buildCorner(1, -1)}`,
    `H${x + width - radius} ${buildCorner(1, 1)}`,
    `V${y + height - radius} ${buildCorner(-1, 1)}`,
    `H${x + radius} ${buildCorner(-1, -1)} Z`,
  ].join(' ');
}

/** Rounded rectangles for a `Drawing`, as one path per colour however many there are. */
export function Boxes({
  boxes,
  radius,
  testID,
}: {
  boxes: readonly Box[];
  radius: number;
  testID?: string;
}) {
  return Array.from(
    groupBy(boxes, box => box.color),
    ([color, colorBoxes]) => (
      <Path
        key={color}
        testID={testID}
        d={colorBoxes.map(box => buildBoxPath(box, radius)).join(' ')}
        fill={color}
      />
    ),
  );
}
