import { TODAY } from '../../../test/builders';
import { buildAnalysisScope, listDailyOverrides } from '../../../test/builders/analysis';
import { listSubjectShares, summarizePeriod } from './periodTotals';

const summarizeRecords = (overridesList, options = {}) =>
  summarizePeriod(buildAnalysisScope(overridesList, options));

describe('the daily average', () => {
  it.each(['week', 'month', 'year', 'all'])('starts at the first record (%s)', kind => {
    const thursdayToSunday = listDailyOverrides('2026-10-15', '2026-10-18', 60);

    expect(
      summarizeRecords(thursdayToSunday, { kind, today: '2026-10-18' }).dailyAverageMinutes,
    ).toBe(60);
  });

  it('counts the elapsed days that have no record', () => {
    expect(summarizeRecords([{ date: '2026-12-01' }, { minutes: 100 }]).dailyAverageMinutes).toBe(
      20,
    );
  });

  it('of one subject starts at the first record of any subject', () => {
    const overridesList = [{ date: '2027-01-07' }, { subjectId: 'english', minutes: 20 }];

    expect(summarizeRecords(overridesList, { subjectId: 'english' }).dailyAverageMinutes).toBe(10);
  });
});

describe('the change', () => {
  it('excludes the part of the prior week that has not elapsed in this one', () => {
    const summary = summarizeRecords([
      { minutes: 100 },
      { date: '2027-01-01', minutes: 40 },
      { date: '2027-01-02', minutes: 500 },
    ]);

    expect(summary.changeMinutes).toBe(60);
  });

  it('of a custom range is against as many days before it', () => {
    const overridesList = [
      ...listDailyOverrides('2026-12-28', '2027-01-02', 10),
      { date: '2027-01-04', minutes: 100 },
    ];
    const range = { startDate: '2027-01-03', endDate: '2027-01-05' };

    expect(summarizeRecords(overridesList, { range }).changeMinutes).toBe(70);
  });

  it('is null for the first period with records', () => {
    expect(summarizeRecords([{ date: '2027-01-04' }]).changeMinutes).toBeNull();
  });

  it('is null if this time last year is before the first record', () => {
    expect(
      summarizeRecords([{ date: '2026-07-13' }, {}], { kind: 'year' }).changeMinutes,
    ).toBeNull();
  });
});

describe.each(['2027-01-09', '9999-12-31', '0001-01-01'])('a record dated %s', date => {
  it.each(['week', 'year', 'all'])('changes no figure (%s)', kind => {
    expect(
      summarizeRecords(
        [
          { date: TODAY, minutes: 60 },
          { date, minutes: 600 },
        ],
        { kind },
      ),
    ).toEqual({
      totalMinutes: 60,
      dayCount: 1,
      studyDayCount: 1,
      dailyAverageMinutes: 60,
      bestDayMinutes: 60,
      changeMinutes: null,
    });
  });
});

it('lists the subject shares, largest first', () => {
  const { records, period } = buildAnalysisScope([
    { minutes: 30 },
    { subjectId: 'english', minutes: 90 },
  ]);

  expect(listSubjectShares(records, period.range)).toEqual([
    { subjectId: 'english', minutes: 90, ratio: 0.75 },
    { subjectId: 'math', minutes: 30, ratio: 0.25 },
  ]);
});
