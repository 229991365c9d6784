import { View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';
import { Boxes } from '../../../../components/charts/Boxes';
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
    width: size,
    height: size,
    color: colors.muted,
  }));
  const getFillWidth = ({ coveredRatio }: CoverageCell) =>
    coveredRatio === 1
      ? size
      : size * clampNumber(coveredRatio, MIN_PART_RATIO, 1 - MIN_PART_RATIO);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={Math.ceil(cells.length / COLUMN_COUNT) * pitch - GAP}>
        <Boxes boxes={squares} radius={CORNER_RADIUS} />
        {OPACITIES.map((opacity, index) => (
          <G key={opacity} fillOpacity={opacity}>
            <Boxes
              testID={`coverage-shade-${index + 1}`}
              boxes={squares
                .filter(({ studyCount }) => Math.min(studyCount, OPACITIES.length) === index + 1)
                .map(square => ({ ...square, width: getFillWidth(square), color }))}
              radius={CORNER_RADIUS}
            />
          </G>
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
