import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress } from '../../../test/builders/books';
import { buildProgressSeries } from './progressSeries';

it('gives the actual, quota and forecast values from the start to the projected finish', () => {
  const progress = buildBookProgress({ totalUnits: 30 }, { [YESTERDAY]: 4, [TODAY]: 12 });

  expect(buildProgressSeries(progress, TODAY).points).toEqual([
    { date: '2027-01-06', actual: 0, quota: 0, forecast: null },
    { date: YESTERDAY, actual: 4, quota: 10, forecast: null },
    { date: TODAY, actual: 16, quota: 20, forecast: 16 },
    { date: '2027-01-09', actual: null, quota: 30, forecast: 23 },
    { date: '2027-01-10', actual: null, quota: null, forecast: 30 },
  ]);
});

it('ends a finished pass on its finish date', () => {
  const progress = buildBookProgress({}, { [YESTERDAY]: 300 });

  expect(buildProgressSeries(progress, TODAY).range.endDate).toBe(YESTERDAY);
});

describe('a five-year-old pass with a distant finish', () => {
  const progress = buildBookProgress(
    { totalUnits: 99_999, quotaStart: '2022-01-08' },
    { [TODAY]: 1 },
  );

  it('ends one year after today', () => {
    expect(buildProgressSeries(progress, TODAY).range.endDate).toBe('2028-01-08');
  });

  it('has at most 42 points', () => {
    expect(buildProgressSeries(progress, TODAY).points.length).toBeLessThanOrEqual(42);
  });
});
