import { getHeatColor } from './heatLevels';

it.each([
  [0, undefined],
  [1, 'heatLow'],
  [90, 'heatMedium'],
  [180, 'heatHigh'],
  [360, 'heatHighest'],
])('shades %i minutes as %s', (minutes, expectedColor) => {
  expect(getHeatColor(minutes)).toBe(expectedColor);
});
