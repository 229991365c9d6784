import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../../domain/dates/timeUnits';
import type { TimelineBlock } from '../../domain/plans/dayTimeline';
import type { SubjectLookup } from '../../domain/subjects/subject';
import { useLocale } from '../../i18n/LocaleContext';
import { spacing, useTheme } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Stack } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';
import { WidthMeasurer } from '../atoms/WidthMeasurer';
import { AxisText, XAxis } from './Axes';
import { Boxes } from './Boxes';
import type { ChartLink } from './ChartDetails';
import { ChartLine, Drawing } from './Drawing';
import { estimateLabelWidth, selectAxisLabels } from './axisLabels';

const ROW_HEIGHT = 30;
const TRACK_HEIGHT = 24;
const RADIUS = 4;
const MIN_BLOCK_WIDTH = 2;
/** The space after the tracks for the arrow of a truncated block. */
const ARROW_WIDTH = 8;
const TICK_INTERVAL_HOURS = 3;
/** The axis covers at least these hours. */
const WAKING_HOURS = [6, 24];

interface TimelineRow {
  /** Unique in its timeline. */
  label: string;
  isEmphasized?: boolean;
  blocks: readonly TimelineBlock[];
  /** Makes the row a button. */
  link?: ChartLink;
}

interface TimelineProps {
  rows: readonly TimelineRow[];
  dayStartHour: number;
  getSubject: SubjectLookup;
}

/** Hours count from the midnight before the study date starts, so a late one exceeds 24. */
function calculateHourAxis(blockHours: readonly number[], dayStartHour: number) {
  const tickIndexes = [...WAKING_HOURS, ...blockHours].map(hour => hour / TICK_INTERVAL_HOURS);
  const startHour = Math.floor(Math.min(...tickIndexes)) * TICK_INTERVAL_HOURS;
  const endHour = Math.min(
    Math.ceil(Math.max(...tickIndexes)) * TICK_INTERVAL_HOURS,
    dayStartHour + HOURS_PER_DAY,
  );
  return {
    tickHours: Array.from(
      { length: Math.floor((endHour - startHour) / TICK_INTERVAL_HOURS) + 1 },
      (_, index) => startHour + index * TICK_INTERVAL_HOURS,
    ),
    getPosition: (hour: number) => (hour - startHour) / (endHour - startHour),
  };
}

function Tracks({ rows, dayStartHour, getSubject, width }: TimelineProps & { width: number }) {
  const { formatHour } = useLocale();
  const { colors } = useTheme();
  const height = rows.length * ROW_HEIGHT;
  const getTrackY = (rowIndex: number) => rowIndex * ROW_HEIGHT + (ROW_HEIGHT - TRACK_HEIGHT) / 2;
  const blocks = rows.flatMap((row, rowIndex) =>
    row.blocks.map(block => ({
      ...block,
      y: getTrackY(rowIndex),
      startHour: dayStartHour + block.offsetMinutes / MINUTES_PER_HOUR,
      endHour: dayStartHour + (block.offsetMinutes + block.minutes) / MINUTES_PER_HOUR,
    })),
  );
  const { tickHours, getPosition } = calculateHourAxis(
    blocks.flatMap(block => [block.startHour, block.endHour]),
    dayStartHour,
  );
  const getX = (hour: number) => getPosition(hour) * width;

  const trackBoxes = rows.map((_, index) => ({
    x: 0,
    y: getTrackY(index),
    width,
    height: TRACK_HEIGHT,
    color: colors.muted,
  }));
  const tickPoints = tickHours.map(getX).flatMap(x => [{ x, y: 0 }, { x, y: height }, null]);
  const blockBoxes = blocks.map(({ startHour, endHour, y, subjectId }) => ({
    x: Math.min(getX(startHour), width - MIN_BLOCK_WIDTH),
    y,
    width: Math.max(MIN_BLOCK_WIDTH, getX(endHour) - getX(startHour)),
    height: TRACK_HEIGHT,
    color: getSubject(subjectId).color,
  }));
  const arrowPaths = blocks
    .filter(block => block.isTruncated)
    .map(({ y }) => `M${width + ARROW_WIDTH},${y + TRACK_HEIGHT / 2} l-6,-5 v10 Z`);
  const axisLabels = tickHours.map(hour => ({
    text: formatHour(hour > HOURS_PER_DAY ? hour - HOURS_PER_DAY : hour),
    position: getPosition(hour),
    align: getPosition(hour) === 1 ? ('right' as const) : undefined,
  }));

  return (
    <>
      <View style={{ height }}>
        <Drawing>
          <Boxes testID="timeline-tracks" boxes={trackBoxes} radius={RADIUS} />
          <ChartLine points={tickPoints} color={colors.card} thickness={1} />
          <Boxes testID="timeline-blocks" boxes={blockBoxes} radius={RADIUS} />
          {arrowPaths.length > 0 && (
            <Path testID="timeline-arrows" d={arrowPaths.join(' ')} fill={colors.text} />
          )}
        </Drawing>
      </View>
      <XAxis labels={selectAxisLabels(axisLabels, width)} width={width} />
    </>
  );
}

/** Rows of blocks at their time of day, in their subjects' colours. */
export function Timeline(props: TimelineProps) {
  const { t } = useLocale();
  const { rows } = props;
  const labelWidth = Math.max(...rows.map(row => estimateLabelWidth(row.label))) + spacing.xs;
  const hasArrow = rows.some(row => row.blocks.some(block => block.isTruncated));

  return (
    <View testID="timeline">
      <WidthMeasurer>
        {width => (
          <View style={{ marginLeft: labelWidth }}>
            <Tracks {...props} width={width - labelWidth - (hasArrow ? ARROW_WIDTH : 0)} />
          </View>
        )}
      </WidthMeasurer>
      <View style={styles.rows}>
        {rows.map(({ label, isEmphasized, link }) => {
          const text = <AxisText isEmphasized={isEmphasized}>{label}</AxisText>;
          return link ? (
            <Touchable
              key={label}
              aria-label={link.label}
              onPress={link.onPress}
              style={styles.row}
            >
              {text}
            </Touchable>
          ) : (
            <Stack key={label} justify="center" style={styles.row}>
              {text}
            </Stack>
          );
        })}
      </View>
      {hasArrow && <Caption>{t('analysis.truncatedBlocks')}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { position: 'absolute', top: 0, left: 0, right: 0 },
  row: { minHeight: ROW_HEIGHT },
});
