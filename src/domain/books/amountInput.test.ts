import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress } from '../../../test/builders/books';
import { convertAmountInput, parseAmountInput } from './amountInput';

// At page 30 yesterday, and at page 40 of 300 today.
const progress = buildBookProgress({}, { [YESTERDAY]: 30, [TODAY]: 10 });
const target = { progress, date: TODAY };

it.each([
  ['count', ' １５ ', 15],
  ['count', '1,200', 1200],
  ['position', '５５', 15],
  ['position', '300', 260],
])('parses the %s %j as %i units', (mode, text, expected) => {
  expect(parseAmountInput({ mode, text }, target)).toBe(expected);
});

it.each([
  ['count', ''],
  ['count', '0'],
  ['count', '1.5'],
  ['count', '100000'],
  ['position', '40'],
  ['position', '301'],
  ['position', 'p55'],
])('rejects the %s %j', (mode, text) => {
  expect(parseAmountInput({ mode, text }, target)).toBeNull();
});

it('measures a position on an earlier date from the progress on that date', () => {
  expect(parseAmountInput({ mode: 'position', text: '36' }, { progress, date: YESTERDAY })).toBe(6);
});

it('converts a count to the position that it reaches', () => {
  expect(convertAmountInput({ mode: 'count', text: '10' }, 'position', target)).toEqual({
    mode: 'position',
    text: '50',
  });
});
