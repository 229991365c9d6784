import fc from 'fast-check';
import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress, buildQuotaRule, buildRangeEntry } from '../../../test/builders/books';
import { addDays } from '../dates/localDate';
import {
  countIncompleteDays,
  findQuotaDay,
  listQuotaDays,
  listQuotaHistory,
  listRecentStates,
} from './quotaDays';

const listHistoryDates = progress => listQuotaHistory(progress, TODAY).map(day => day.date);

it('requires nothing on rest days', () => {
  const quotaRules = [buildQuotaRule({ effectiveDate: '2027-01-01', weekdays: [1, 3] })];

  expect(listHistoryDates(buildBookProgress({ quotaStart: '2027-01-01', quotaRules }))).toEqual([
    '2027-01-11',
    '2027-01-06',
    '2027-01-04',
  ]);
});

it('requires nothing on paused days', () => {
  const quotaRules = [
    buildQuotaRule({ effectiveDate: '2027-01-01' }),
    buildQuotaRule({ effectiveDate: '2027-01-02', paused: true }),
    buildQuotaRule({ effectiveDate: TODAY }),
  ];

  expect(listHistoryDates(buildBookProgress({ quotaStart: '2027-01-01', quotaRules }))).toEqual([
    '2027-01-09',
    TODAY,
    '2027-01-01',
  ]);
});

it('lists the first quota day of a book that starts next month', () => {
  expect(listHistoryDates(buildBookProgress({ quotaStart: '2027-02-10' }))).toEqual(['2027-02-10']);
});

it("does not credit yesterday's surplus to today", () => {
  expect(findQuotaDay(buildBookProgress({}, { [YESTERDAY]: 25 }), TODAY, TODAY)).toEqual({
    date: TODAY,
    required: 10,
    done: 0,
    state: 'upcoming',
  });
});

it('ends the upcoming days where meeting each quota would finish the book', () => {
  const range = { startDate: TODAY, endDate: '2027-01-31' };

  expect(listQuotaDays(buildBookProgress({ totalUnits: 25 }), range, TODAY)).toMatchObject([
    { date: TODAY, required: 10 },
    { date: '2027-01-09', required: 10 },
    { date: '2027-01-10', required: 5 },
  ]);
});

it('requires only what was done on the day that a pass is marked as finished', () => {
  const progress = buildBookProgress({ earlyFinishDate: YESTERDAY }, { [YESTERDAY]: 4 });

  expect(listQuotaHistory(progress, TODAY)).toEqual([
    { date: YESTERDAY, required: 4, done: 4, state: 'done' },
  ]);
});

describe('listRecentStates', () => {
  const listStates = unitsByDate =>
    listRecentStates(buildBookProgress({ quotaStart: '2027-01-06' }, unitsByDate), TODAY);

  it("ends yesterday while today's quota is open", () => {
    expect(listStates({ [YESTERDAY]: 10 })).toEqual([
      null,
      null,
      null,
      null,
      null,
      'incomplete',
      'done',
    ]);
  });

  it("ends today once today's quota is done", () => {
    expect(listStates({ [TODAY]: 10 }).slice(-3)).toEqual(['incomplete', 'incomplete', 'done']);
  });
});

it('counts as many incomplete days as it lists, for any rules and records', () => {
  const dateArbitrary = fc.integer({ min: -50, max: 2 }).map(offset => addDays(TODAY, offset));
  const settingsArbitrary = fc.record({
    dailyQuota: fc.option(fc.integer({ min: 1, max: 20 })),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    paused: fc.constantFrom(false, false, true),
  });

  fc.assert(
    fc.property(
      fc.dictionary(dateArbitrary, settingsArbitrary, { minKeys: 1 }),
      fc.dictionary(dateArbitrary, fc.oneof(fc.nat(25), fc.constant(buildRangeEntry(1, 12))), {
        maxKeys: 40,
        size: 'max',
      }),
      fc.integer({ min: 1, max: 400 }),
      fc.option(dateArbitrary),
      (settingsByDate, unitsByDate, totalUnits, earlyFinishDate) => {
        const dates = Object.keys(settingsByDate).sort();
        const quotaRules = dates.map(date => ({ ...settingsByDate[date], effectiveDate: date }));
        const progress = buildBookProgress(
          { totalUnits, earlyFinishDate, quotaStart: dates[0], quotaRules },
          unitsByDate,
        );
        const incompleteDays = listQuotaHistory(progress, TODAY).filter(
          day => day.state === 'incomplete',
        );

        expect(countIncompleteDays(progress, TODAY)).toBe(incompleteDays.length);
      },
    ),
  );
});
