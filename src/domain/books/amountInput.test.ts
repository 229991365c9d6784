import { buildStudyRecord, TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildBook,
  buildBookRecords,
  buildRangeEntry,
  buildUpToEntry,
} from '../../../test/builders/books';
import { groupByMonth } from '../collections/monthlyLists';
import { findAmountError } from './amountError';
import {
  convertAmountInput,
  findInvalidRowIndex,
  parseAmountInput,
  suggestAmountInput,
} from './amountInput';
import { createAmountTarget } from './amountTarget';

/** Returns the target of a new record on `date`. By default, the book is at page 30 yesterday and 40 today. */
function buildTarget({ pass, unitsByDate = { [YESTERDAY]: 30, [TODAY]: 10 }, date = TODAY } = {}) {
  const book = buildBook({ pass });
  const records = groupByMonth(buildBookRecords(unitsByDate));
  return createAmountTarget(records, book, book.passes[0], buildStudyRecord({ date }));
}

const buildInput = (kind, text, startText = '') => ({ kind, text, startText });
const findError = (amount, target = buildTarget()) =>
  findAmountError(parseAmountInput(amount, target), target);

it('parses full-width digits and spaces', () => {
  expect(parseAmountInput([buildInput('range', '１０９ ', ' ８８')], buildTarget())).toEqual([
    buildRangeEntry(88, 109),
  ]);
});

it.each([
  ['a blank amount', buildInput('amount', ' ')],
  ['an amount of 0', buildInput('amount', '0')],
  ['a blank range', buildInput('range', '')],
  ['a range with only its prefilled start', buildInput('range', '', '41')],
])('parses %s as no entry', (_description, input) => {
  expect(parseAmountInput([input], buildTarget())).toEqual([]);
});

describe('at page 40 of 300', () => {
  it.each([
    [buildInput('amount', '1.5'), 'invalidAmount'],
    [buildInput('amount', '-3'), 'invalidAmount'],
    [buildInput('amount', '1,000'), 'aboveTotal'],
    [buildInput('upTo', '40'), 'alreadyCovered'],
    [buildInput('upTo', '301'), 'outsidePass'],
    [buildInput('upTo', 'p55'), 'outsidePass'],
    [buildInput('range', '301', '290'), 'invalidRange'],
    [buildInput('range', '', '88'), 'invalidRange'],
    [buildInput('range', '88', '109'), 'reversedRange'],
  ])('rejects %j as %s', (input, code) => {
    expect(findError([input])).toMatchObject({ code });
  });

  it('finds the row of an error, counting blank rows', () => {
    const amount = [
      buildInput('range', '5', '1'),
      buildInput('range', ''),
      buildInput('range', '7', '9'),
    ];

    expect(findInvalidRowIndex(amount, buildTarget())).toBe(2);
  });

  it('accepts page 36 for yesterday, when the book was at 30', () => {
    expect(findError([buildInput('upTo', '36')], buildTarget({ date: YESTERDAY }))).toBeUndefined();
  });

  it.each([
    ['upTo', buildInput('upTo', '50')],
    ['range', buildInput('range', '50', '41')],
  ])('converts an amount of 10 to the kind %s', (kind, expected) => {
    expect(convertAmountInput([buildInput('amount', '10')], kind, buildTarget())).toEqual([
      expected,
    ]);
  });
});

it('rejects a range before the first unit of the pass', () => {
  const target = buildTarget({ pass: { firstUnit: 88, totalUnits: 22 }, unitsByDate: {} });

  expect(findError([buildInput('range', '90', '80')], target)).toEqual({ code: 'invalidRange' });
});

it('asks for a range if "up to 90" at page 40 ends inside the covered pages 88–109', () => {
  const target = buildTarget({
    unitsByDate: { [YESTERDAY]: 40, [TODAY]: buildRangeEntry(88, 109) },
  });

  expect(findError([buildInput('upTo', '90')], target)).toEqual({ code: 'coveredAfterGap' });
});

it('accepts 50 pages at 290 of 300', () => {
  expect(
    findError([buildInput('amount', '50')], buildTarget({ unitsByDate: { [YESTERDAY]: 290 } })),
  ).toBeUndefined();
});

describe('suggestAmountInput with a quota of 10', () => {
  it.each([
    ['the rest of the quota', { [TODAY]: 4 }, buildInput('amount', '6')],
    ['the last amount once the quota is done', { [TODAY]: 12 }, buildInput('amount', '12')],
    [
      'the unit to reach after an "up to"',
      { [YESTERDAY]: buildUpToEntry(30) },
      buildInput('upTo', '40'),
    ],
    [
      'the next units after a range',
      { [YESTERDAY]: buildRangeEntry(1, 30) },
      buildInput('range', '40', '31'),
    ],
    [
      'the units after the last range if the first pages were skipped',
      { [YESTERDAY]: buildRangeEntry(5, 30) },
      buildInput('range', '40', '31'),
    ],
    [
      'a later unit to reach if the first pages were skipped',
      { '2027-01-06': buildRangeEntry(5, 30), [YESTERDAY]: buildUpToEntry(40) },
      buildInput('upTo', '50'),
    ],
    [
      'the units after the last new ones, not after a review',
      {
        '2027-01-05': buildRangeEntry(88, 109),
        '2027-01-06': buildRangeEntry(1, 10),
        [YESTERDAY]: buildRangeEntry(88, 109),
      },
      buildInput('range', '20', '11'),
    ],
    [
      'the first gap once the last page is reached',
      { [YESTERDAY]: buildRangeEntry(5, 300) },
      buildInput('range', '4', '1'),
    ],
  ])('suggests %s', (_description, unitsByDate, expected) => {
    expect(suggestAmountInput(buildTarget({ unitsByDate }))).toEqual([expected]);
  });
});
