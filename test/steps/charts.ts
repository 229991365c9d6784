// Reads what the first chart of the focused screen draws, in the units of its value axis.
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const listParts = (testId, chart = screen.getAllByTestId('plot')[0]) =>
  within(chart).queryAllByTestId(testId, INCLUDE_HIDDEN);
const listShapes = (testId, type) =>
  listParts(testId).flatMap(part => part.queryAll(element => element.type === type));
const listTexts = part =>
  part.queryAll(element => element.type === 'Text').map(text => text.children.join(''));

/** Returns the `{ x, y }` vertices of an SVG path of straight lines. */
function listVertices(path) {
  return Array.from(path.props.d.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

export const listYAxisLabels = (axisIndex = 0) => listTexts(listParts('y-axis')[axisIndex]);
export const listXAxisLabels = () => listParts('x-axis').flatMap(listTexts);
export const listGridVertices = () => listVertices(listParts('gridlines')[0]);

/** A duration axis is read in minutes. */
function readScale(axisIndex = 0) {
  const values = listYAxisLabels(axisIndex).map(
    label => parseFloat(label.replace(',', '')) * (label.endsWith('h') ? 60 : 1),
  );
  const vertices = listGridVertices();
  const [baselineY, topY] = [vertices[0].y, vertices.at(-1).y];
  return {
    min: values[0],
    baselineY,
    valuePerPoint: (values.at(-1) - values[0]) / (baselineY - topY),
  };
}

function readValue(y, axisIndex = 0) {
  const { min, baselineY, valuePerPoint } = readScale(axisIndex);
  return Number((min + (baselineY - y) * valuePerPoint).toFixed(1));
}

/** Returns the height of each study bar, in minutes. */
export function listBarMinutes() {
  const { valuePerPoint } = readScale();
  const topsByBar = new Map();
  for (const stack of listShapes('bars', 'View')) {
    const { backgroundColor, bottom, height } = StyleSheet.flatten(stack.props.style) ?? {};
    if (backgroundColor && bottom !== undefined) {
      topsByBar.set(stack.parent, Math.max(0, bottom + height));
    }
  }
  return Array.from(topsByBar.values(), top => Math.round(top * valuePerPoint));
}

/** Returns the value at each vertex of the line `name`, such as `goal`, `actual` or `forecast`. */
export function listLineValues(name) {
  return listParts(`${name}-line`)
    .flatMap(listVertices)
    .map(({ y }) => readValue(y));
}

/** Returns the marks of a score trend, and the vertex values of each of its visible lines. */
export function readTrend() {
  const paths = listShapes('trend-lines', 'RNSVGPath').filter(path => path.props.stroke?.payload);
  const listValues = path => listVertices(path).map(({ y }) => readValue(y));
  const scoreMarks = listShapes('trend-lines', 'RNSVGCircle').map(circle => circle.props);

  return {
    percentages: scoreMarks.map(({ cy }) => readValue(cy)),
    xValues: scoreMarks.map(({ cx }) => cx),
    deviations: listShapes('trend-lines', 'RNSVGRect').map(({ props }) =>
      readValue(props.y + props.height / 2, 1),
    ),
    scoreLines: paths.filter(path => path.props.strokeWidth === 3).map(listValues),
    targetLines: paths
      .filter(path => path.props.strokeDasharray)
      .map(listValues)
      .filter(values => values.length > 1),
  };
}

/** Returns the boxes in the paths `testId` of `chart`. */
function listBoxes(testId, chart) {
  return listParts(testId, chart).flatMap(({ props }) =>
    Array.from(props.d.matchAll(/M(.+?),(.+?) a(.+?),.+? H(.+?) /g), match => {
      const [left, cornerY, radius, cornerX] = match.slice(1).map(Number);
      const color = `#${props.fill.payload.toString(16).slice(2).toUpperCase()}`;
      return { left, right: cornerX + radius, top: Math.round(cornerY - radius), color };
    }),
  );
}

/** Reads the timeline of the topmost screen, whose tracks run from `firstHour` to `lastHour`. */
export function readTimeline(firstHour, lastHour) {
  const chart = screen.getAllByTestId('timeline', INCLUDE_HIDDEN).at(-1);
  const tracks = listBoxes('timeline-tracks', chart);
  const readHour = x =>
    Number((firstHour + ((lastHour - firstHour) * x) / tracks[0].right).toFixed(2));

  return {
    blocks: listBoxes('timeline-blocks', chart).map(({ left, right, top, color }) => ({
      rowIndex: tracks.findIndex(track => track.top === top),
      startHour: readHour(left),
      endHour: readHour(right),
      color,
    })),
    hasArrow: listParts('timeline-arrows', chart).length > 0,
    axisLabels: listParts('x-axis', chart).flatMap(listTexts),
  };
}

/** Returns the first heatmap grid's weekday labels, and its cell colours in date order. */
export function readHeatmap() {
  const [chart] = screen.getAllByTestId('heatmap');

  return {
    weekdayLabels: listParts('y-axis', chart).flatMap(listTexts),
    colors: listBoxes('heatmap-cells', chart)
      .sort((first, second) => first.left - second.left || first.top - second.top)
      .map(cell => cell.color),
  };
}
