import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookPass } from '../../../test/builders/books';
import { applyQuotaChange, suggestDailyQuota } from './quotaRules';

describe('applyQuotaChange', () => {
  it('adds a rule from today and keeps the earlier one', () => {
    expect(applyQuotaChange(buildBookPass(), { weekdays: [1] }, TODAY).quotaRules).toMatchObject([
      { effectiveDate: YESTERDAY, weekdays: [0, 1, 2, 3, 4, 5, 6] },
      { effectiveDate: TODAY, weekdays: [1], dailyQuota: 10 },
    ]);
  });

  it('leaves no rule for a change that is reverted on the same day', () => {
    const pausedPass = applyQuotaChange(buildBookPass(), { paused: true }, TODAY);

    expect(applyQuotaChange(pausedPass, { paused: false }, TODAY)).toEqual(buildBookPass());
  });

  it('takes effect on a quotaStart that is after today', () => {
    const pass = buildBookPass({ quotaStart: '2027-02-01' });

    expect(applyQuotaChange(pass, { paused: true }, TODAY).quotaRules).toMatchObject([
      { effectiveDate: '2027-02-01', paused: true },
    ]);
  });
});

describe('suggestDailyQuota', () => {
  it('divides by the quota weekdays of the range and rounds up', () => {
    expect(suggestDailyQuota(100, { startDate: TODAY, endDate: '2027-01-15' }, [1, 5])).toBe(34);
  });

  it('returns null for a range of rest days', () => {
    expect(suggestDailyQuota(100, { startDate: TODAY, endDate: '2027-01-10' }, [1])).toBeNull();
  });
});
