import { buildBookProgress, buildQuotaRule } from '../../../test/builders/books';
import { findCatchUpQuota, suggestDailyQuota } from './quotaSuggestion';

const MONDAY = '2027-03-01';
const FRIDAY = '2027-03-05';

describe('54 pages left on Monday, due Friday', () => {
  const buildProgress = (unitCount, rule) =>
    buildBookProgress(
      {
        totalUnits: 54,
        quotaStart: MONDAY,
        finishByDate: FRIDAY,
        quotaRules: [buildQuotaRule({ effectiveDate: MONDAY, ...rule })],
      },
      { [MONDAY]: unitCount },
    );

  it.each([
    [0, 11],
    [4, 11],
    [40, 4],
  ])('with %i logged today, suggests %i', (unitCount, expected) => {
    expect(suggestDailyQuota(buildProgress(unitCount), MONDAY)).toBe(expected);
  });

  it('divides by the quota weekdays', () => {
    expect(suggestDailyQuota(buildProgress(0, { weekdays: [2, 4] }), MONDAY)).toBe(27);
  });

  it('suggests nothing if only rest days are left', () => {
    expect(suggestDailyQuota(buildProgress(0, { weekdays: [0] }), MONDAY)).toBeNull();
  });

  it('offers a quota that is higher than the current one', () => {
    expect(findCatchUpQuota(buildProgress(0), MONDAY)).toBe(11);
  });

  it("spreads the offer over the later days once today's quota is done", () => {
    expect(findCatchUpQuota(buildProgress(2, { dailyQuota: 2 }), MONDAY)).toBe(13);
  });

  it.each([
    ['a sufficient quota', { dailyQuota: 11 }],
    ['a paused book', { paused: true }],
  ])('offers nothing for %s', (_description, rule) => {
    expect(findCatchUpQuota(buildProgress(0, rule), MONDAY)).toBeNull();
  });
});
