import { parseNumberInput } from './numberInput';

it.each([
  ['４５', 45],
  ['\u300045 ', 45],
  ['045', 45],
  ['57,3', 57.3],
  ['５７．３', 57.3],
  ['５７。３', 57.3],
  ['1,200', 1200],
  ['-5', -5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

it.each(['', 'abc', '1e3', '0x10', '4 5', '1.2.3'])('parses %j as NaN', text => {
  expect(parseNumberInput(text)).toBeNaN();
});
