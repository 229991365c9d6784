import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { Point } from '../../../../components/charts/plotGeometry';
import type { CoverageCell } from '../../../../domain/books/coverageGrid';
import { clampNumber } from '../../../../domain/input/numberInput';
import { textPresets, useTheme } from '../../../../theme';

const COLUMN_COUNT = 13;
const GAP = 3;
const CORNER_RADIUS = 5;
const MAX_SHOWN_COUNT = 9;
/** For cells studied once, twice, and more often. The text colour stays legible on each. */
const OPACITIES = [0.4, 0.52, 0.65];
/** Keeps a partly covered cell distinct from an empty and from a full one. */
const MIN_PART_RATIO = 0.2;

interface CoverageGridProps {
  /** The accessibility label. */
  label: string;
  cells: readonly CoverageCell[];
  color: string;
  width: number;
}

function buildRoundedRectPath({ x, y }: Point, width: number, height: number): string {
  const radius = Math.min(CORNER_RADIUS, width / 2);
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const buildCorner = (xSign: number, ySign: number) =>
    `a${radius},${radius} 0 0 1 ${xSign * radius},${ySign * radius}`;
  return [
    `M${x + radius},${y}`,
    `h${innerWidth} ${buildCorner(1, 1)}`,
    `v${innerHeight} ${buildCorner(-1, 1)}`,
    `h${-innerWidth} ${buildCorner(-1, -1)}`,
    `v${-innerHeight} ${buildCorner(1, -1)}`,
  ].join(' ');
}

/** A square for each cell, filled as far as it is covered. One path draws all the squares of a shade. */
export function CoverageGrid({ label, cells, color, width }: CoverageGridProps) {
  const { colors } = useTheme();
  const pitch = (width + GAP) / COLUMN_COUNT;
  const size = pitch - GAP;
  const { fontFamily, fontSize } = textPresets.badge;
  const squares = cells.map((cell, index) => ({
    ...cell,
    x: (index % COLUMN_COUNT) * pitch,
    y: Math.floor(index / COLUMN_COUNT) * pitch,
  }));
  const getFillWidth = ({ coveredRatio }: CoverageCell) =>
    coveredRatio === 1
      ? size
      : size * clampNumber(coveredRatio, MIN_PART_RATIO, 1 - MIN_PART_RATIO);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={Math.ceil(cells.length / COLUMN_COUNT) * pitch - GAP}>
        <Path
          d={squares.map(square => buildRoundedRectPath(square, size, size)).join('')}
          fill={colors.muted}
        />
        {OPACITIES.map((opacity, index) => (
          <Path
            key={opacity}
            testID={`coverage-shade-${index + 1}`}
            d={squares
              .filter(({ studyCount }) => Math.min(studyCount, OPACITIES.length) === index + 1)
              .map(square => buildRoundedRectPath(square, getFillWidth(square), size))
              .join('')}
            fill={color}
            fillOpacity={opacity}
          />
        ))}
        {squares.map(
          ({ x, y, studyCount }, index) =>
            studyCount > 1 && (
              <SvgText
                key={index}
                x={x + size / 2}
                y={y + size / 2 + fontSize / 3}
                textAnchor="middle"
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={colors.text}
              >
                {studyCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : studyCount}
              </SvgText>
            ),
        )}
      </Svg>
    </View>
  );
}
