import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookPass, buildQuotaRule } from '../../../test/builders/books';
import { applyQuotaChange, getScheduledUnits, moveQuotaStart } from './quotaRules';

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

it('keeps the date of a pause that starts tomorrow when the quota is edited', () => {
  const pausedPass = applyQuotaChange(buildBookPass(), { paused: true }, '2027-01-09');

  expect(getScheduledUnits(applyQuotaChange(pausedPass, { dailyQuota: 5 }, TODAY), TODAY)).toBe(10);
});

describe('moveQuotaStart', () => {
  const quotaRules = [
    buildQuotaRule({ effectiveDate: '2027-01-02' }),
    buildQuotaRule({ effectiveDate: '2027-01-05', dailyQuota: 20 }),
  ];
  const pass = buildBookPass({ quotaStart: '2027-01-02', quotaRules });

  it('extends the first rule to an earlier date', () => {
    expect(moveQuotaStart(pass, '2027-01-01').quotaRules).toMatchObject([
      { effectiveDate: '2027-01-01', dailyQuota: 10 },
      { effectiveDate: '2027-01-05', dailyQuota: 20 },
    ]);
  });

  it('does not extend a quota that was added after the start', () => {
    const movedPass = moveQuotaStart({ ...pass, quotaStart: '2026-12-01' }, '2026-12-10');

    expect(getScheduledUnits(movedPass, '2027-01-01')).toBe(0);
  });

  it('drops the rules that ended before a later date', () => {
    expect(moveQuotaStart(pass, '2027-01-06').quotaRules).toMatchObject([
      { effectiveDate: '2027-01-06', dailyQuota: 20 },
    ]);
  });
});
