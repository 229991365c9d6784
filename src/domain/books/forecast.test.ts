import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress, buildQuotaRule, buildRangeEntry } from '../../../test/builders/books';
import { listDates } from '../dates/dateRange';
import { addDays, getWeekday } from '../dates/localDate';
import { calculateForecast, calculateQuotaBalance } from './forecast';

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

  it('counts a paused day that has new units', () => {
    const quotaRules = [
      buildQuotaRule({ effectiveDate: '2027-01-01', paused: true }),
      buildQuotaRule(),
    ];
    const unitsByDate = { '2027-01-05': 10, '2027-01-06': 10, [YESTERDAY]: 10 };

    expect(getForecast({ quotaStart: '2027-01-01', quotaRules }, unitsByDate).unitsPerDay).toBe(10);
  });

  it('excludes paused days from the pace', () => {
    const quotaRules = [
      buildQuotaRule({ effectiveDate: '2027-01-01', paused: true }),
      buildQuotaRule(),
    ];

    expect(
      getForecast({ quotaStart: '2027-01-01', quotaRules }, { [YESTERDAY]: 10 }).unitsPerDay,
    ).toBe(10);
  });

  it('uses only the last 14 days', () => {
    const unitsByDate = { '2026-12-25': 100, '2026-12-26': 18, [TODAY]: 10 };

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

  it('counts from the latest quota change', () => {
    const quotaRules = [
      buildQuotaRule({ effectiveDate: '2027-01-01' }),
      buildQuotaRule({ dailyQuota: 15 }),
    ];
    const progress = buildBookProgress(
      { quotaStart: '2027-01-01', quotaRules },
      { [YESTERDAY]: 12 },
    );

    expect(calculateQuotaBalance(progress, TODAY)).toBe(-3);
  });

  it('counts a review, as the quota does', () => {
    const progress = buildBookProgress(
      { initialUnits: 50 },
      { [YESTERDAY]: buildRangeEntry(1, 10) },
    );

    expect(calculateQuotaBalance(progress, TODAY)).toBe(0);
  });

  it('is never further behind than the units that are left', () => {
    const progress = buildBookProgress({ totalUnits: 8 }, { [TODAY]: 5 });

    expect(calculateQuotaBalance(progress, TODAY)).toBe(-3);
  });
});

describe('200 pages, 50 done, and 10 met on each weekday from Monday, March 1', () => {
  const quotaRules = [buildQuotaRule({ effectiveDate: '2027-03-01', weekdays: [1, 2, 3, 4, 5] })];
  const pass = { totalUnits: 200, initialUnits: 50, quotaStart: '2027-03-01', quotaRules };
  const dates = listDates({ startDate: '2027-03-01', endDate: '2027-03-18' });

  function getFinishDate(lastMetDate, today, todayUnits = {}) {
    const metDates = dates.filter(
      date => date <= lastMetDate && ![0, 6].includes(getWeekday(date)),
    );
    const unitsByDate = { ...Object.fromEntries(metDates.map(date => [date, 10])), ...todayUnits };
    return calculateForecast(buildBookProgress(pass, unitsByDate), today).finishDate;
  }

  it('forecasts March 19 at the end of every day', () => {
    expect(new Set(dates.map(date => getFinishDate(date, date)))).toEqual(new Set(['2027-03-19']));
  });

  it('forecasts March 19 at the start of every later day', () => {
    expect(new Set(dates.map(date => getFinishDate(date, addDays(date, 1))))).toEqual(
      new Set(['2027-03-19']),
    );
  });

  it("forecasts March 19 while today's quota is partly done", () => {
    expect(getFinishDate('2027-03-01', '2027-03-02', { '2027-03-02': 3 })).toBe('2027-03-19');
  });
});
