import { formatRatio } from './formatRatio';

it.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.666, '67%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats %d as %s', (ratio, expectedText) => {
  expect(formatRatio(ratio)).toBe(expectedText);
});
