import fc from 'fast-check';
import { buildPlanSeries } from '../../../test/builders/plans';
import { addDays } from '../dates/localDate';
import { countOccurrences, listOccurrences } from './occurrences';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-14' };

const listOccurrenceDates = overrides =>
  listOccurrences(buildPlanSeries(overrides), RANGE).map(({ date }) => date);

describe('listOccurrences', () => {
  it('includes startDate and untilDate', () => {
    expect(listOccurrenceDates({ untilDate: '2027-01-06' })).toEqual([
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
    ]);
  });

  it('generates a weekly series on its weekdays', () => {
    expect(listOccurrenceDates({ rule: 'weekly', weekdays: [0, 3] })).toEqual([
      '2027-01-06',
      '2027-01-10',
      '2027-01-13',
    ]);
  });

  it('omits exceptions', () => {
    expect(listOccurrenceDates({ untilDate: '2027-01-06', exceptions: ['2027-01-05'] })).toEqual([
      '2027-01-04',
      '2027-01-06',
    ]);
  });

  it('derives the id from the series and the date', () => {
    expect(listOccurrences(buildPlanSeries(), RANGE)[0].id).toBe('drills@2027-01-04');
  });
});

describe('countOccurrences', () => {
  it('equals the number of generated occurrences', () => {
    const dateArbitrary = fc.nat(90).map(dayCount => addDays('2027-01-01', dayCount));
    const seriesArbitrary = fc
      .record({
        rule: fc.constantFrom('daily', 'weekly'),
        weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
        startDate: dateArbitrary,
        untilDate: fc.option(dateArbitrary),
        exceptions: fc.array(dateArbitrary),
      })
      .map(buildPlanSeries);
    const rangeArbitrary = fc.record({ startDate: dateArbitrary, endDate: dateArbitrary });

    fc.assert(
      fc.property(seriesArbitrary, rangeArbitrary, (series, range) => {
        expect(countOccurrences(series, series.exceptions, range)).toBe(
          listOccurrences(series, range).length,
        );
      }),
      { numRuns: 500 },
    );
  });
});
