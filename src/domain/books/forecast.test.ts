import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress, buildQuotaRule } from '../../../test/builders/books';
import { calculateForecast, calculateQuotaBalance, calculateTimeSpent } from './forecast';

describe('calculateForecast', () => {
  const getForecast = (pass, unitsByDate) =>
    calculateForecast(buildBookProgress(pass, unitsByDate), TODAY);

  it('averages over the days since the pass started', () => {
    expect(getForecast({ totalUnits: 100 }, { [YESTERDAY]: 4, [TODAY]: 16 })).toEqual({
      unitsPerDay: 10,
      finishDate: '2027-01-16',
    });
  });

  it('excludes today while today has no units', () => {
    expect(getForecast({ totalUnits: 100 }, { [YESTERDAY]: 10 })).toEqual({
      unitsPerDay: 10,
      finishDate: '2027-01-16',
    });
  });

  it('uses only the last 14 days', () => {
    const unitsByDate = { '2026-12-25': 100, '2026-12-26': 21, [TODAY]: 7 };

    expect(getForecast({}, unitsByDate).unitsPerDay).toBe(2);
  });

  it.each([
    ['only initialUnits', { initialUnits: 120 }, {}],
    ['no recent units', {}, { '2026-12-01': 50 }],
    ['a paused quota', { quotaRules: [buildQuotaRule({ paused: true })] }, { [TODAY]: 10 }],
    ['all units done', {}, { [TODAY]: 300 }],
  ])('returns null for a pass with %s', (_description, pass, unitsByDate) => {
    expect(getForecast(pass, unitsByDate)).toBeNull();
  });
});

describe('calculateQuotaBalance with a quota of 10', () => {
  it.each([
    [10, 0, 0],
    [4, 0, -6],
    [4, 10, -6],
    [4, 16, 0],
    [15, 12, 7],
  ])('gives, for %i yesterday and %i today, %i', (yesterdayUnits, todayUnits, expected) => {
    const progress = buildBookProgress({}, { [YESTERDAY]: yesterdayUnits, [TODAY]: todayUnits });

    expect(calculateQuotaBalance(progress, TODAY)).toBe(expected);
  });

  it('does not count units from before quotaStart as ahead', () => {
    const progress = buildBookProgress({ initialUnits: 50 }, { '2027-01-01': 30, [YESTERDAY]: 10 });

    expect(calculateQuotaBalance(progress, TODAY)).toBe(0);
  });

  it('is never further behind than the units that are left', () => {
    const progress = buildBookProgress({ totalUnits: 8 }, { [TODAY]: 5 });

    expect(calculateQuotaBalance(progress, TODAY)).toBe(-3);
  });
});

it('excludes initialUnits from the minutes per unit', () => {
  expect(calculateTimeSpent(buildBookProgress({ initialUnits: 120 }, { [TODAY]: 12 }))).toEqual({
    minutes: 30,
    minutesPerUnit: 2.5,
  });
});
