import fc from 'fast-check';
import { TODAY } from '../../../test/builders';
import {
  buildAmountEntry,
  buildBook,
  buildBookProgress,
  buildBookRecord,
  buildBookRecords,
  buildQuotaRule,
  buildRangeEntry,
  buildUpToEntry,
} from '../../../test/builders/books';
import { compareByDate } from '../collections/compare';
import { groupByMonth, upsertItem } from '../collections/monthlyLists';
import { addDays } from '../dates/localDate';
import { calculateBookProgress } from './bookProgress';
import { listCoveredRanges } from './coverage';
import { listQuotaDays } from './quotaDays';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];

function replayRecords(pass, recordOverrides) {
  return calculateBookProgress(
    buildBook({ pass }),
    groupByMonth(recordOverrides.map(buildBookRecord)),
  );
}

const listDailyUnits = progress => progress.days.map(day => day.workedUnits);

describe('words 1–100 on three days, with a quota of 100', () => {
  const words = buildRangeEntry(1, 100);
  const progress = buildBookProgress(
    {
      totalUnits: 1900,
      quotaStart: MONDAY,
      quotaRules: [buildQuotaRule({ effectiveDate: MONDAY, dailyQuota: 100 })],
    },
    { [MONDAY]: words, [TUESDAY]: words, [WEDNESDAY]: words },
  );

  it('is 100 of 1,900', () => {
    expect(progress.unitsDone).toBe(100);
  });

  it('gives three done days', () => {
    const quotaDays = listQuotaDays(progress, { startDate: MONDAY, endDate: WEDNESDAY }, TODAY);

    expect(quotaDays.map(day => day.state)).toEqual(['done', 'done', 'done']);
  });
});

describe('Tuesday filled in after Monday and Wednesday', () => {
  const upToEntries = {
    [MONDAY]: buildUpToEntry(10),
    [WEDNESDAY]: buildUpToEntry(30),
    [TUESDAY]: buildUpToEntry(20),
  };

  it.each([
    ['up to 10, 30 and 20', upToEntries],
    ['amounts of 10', { [MONDAY]: 10, [WEDNESDAY]: 10, [TUESDAY]: 10 }],
  ])('leaves the book at 30 with %s', (_description, unitsByDate) => {
    expect(buildBookProgress({}, unitsByDate).unitsDone).toBe(30);
  });

  it("lowers Wednesday's amount", () => {
    expect(listDailyUnits(buildBookProgress({}, upToEntries))).toEqual([10, 10, 10]);
  });
});

it.each([50, 52, 48])('is at 58 from 40 after up to %i and up to 58 on one day', endUnit => {
  const records = [endUnit, 58].map(unit => ({ progressEntries: [buildUpToEntry(unit)] }));

  expect(replayRecords({ initialUnits: 40 }, records).unitsDone).toBe(58);
});

it('caps 50 pages at 290 of 300 at the total', () => {
  expect(buildBookProgress({ initialUnits: 290 }, { [TODAY]: 50 }).unitsDone).toBe(300);
});

it('starts a pass of pages 88–109 at 0%', () => {
  expect(buildBookProgress({ firstUnit: 88, totalUnits: 22 })).toMatchObject({
    unitsDone: 0,
    coverage: { gaps: [{ startUnit: 88, endUnit: 109 }] },
  });
});

it('does not finish a pass that reaches its last unit with a gap', () => {
  expect(buildBookProgress({}, { [TODAY]: buildRangeEntry(2, 300) }).finishedAt).toBeNull();
});

it('covers 41–50 for "up to 50" at page 40, after pages 88–109', () => {
  const { days } = buildBookProgress(
    { initialUnits: 40 },
    { [MONDAY]: buildRangeEntry(88, 109), [TUESDAY]: buildUpToEntry(50) },
  );

  expect(days[1].records[0].change.ranges).toEqual([{ startUnit: 41, endUnit: 50 }]);
});

describe('10 pages and then up to page 18 on one day', () => {
  const first = { unitCount: 10 };
  const second = { progressEntries: [buildUpToEntry(18)], startAt: `${TODAY}T19:00` };

  it('follows the start times, in any order of entry', () => {
    expect(replayRecords({}, [second, { ...first, startAt: `${TODAY}T08:00` }]).unitsDone).toBe(18);
  });

  it('follows the order of entry for a record without a start time', () => {
    expect(replayRecords({}, [first, second]).unitsDone).toBe(18);
  });

  it('keeps 5 further pages without a start time last when the first record is filled in', () => {
    const records = [second, { unitCount: 5 }, { ...first, startAt: `${TODAY}T08:00` }];

    expect(replayRecords({}, records).unitsDone).toBe(23);
  });
});

it('replays the later months after an edit of an earlier one', () => {
  const book = buildBook();
  const records = groupByMonth(buildBookRecords({ [TODAY]: buildUpToEntry(30) }));
  calculateBookProgress(book, records);

  const editedRecords = upsertItem(records, buildBookRecord({ date: '2026-12-01', unitCount: 12 }));

  expect(listDailyUnits(calculateBookProgress(book, editedRecords))).toEqual([12, 18]);
});

describe('for any pass and records', () => {
  const unitArbitrary = fc.integer({ min: 1, max: 130 });
  const entryArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 12 }).map(buildAmountEntry),
    unitArbitrary.map(buildUpToEntry),
    fc
      .tuple(unitArbitrary, fc.nat(12))
      .map(([start, length]) => buildRangeEntry(start, start + length)),
  );
  const passArbitrary = fc.record({
    firstUnit: fc.integer({ min: 1, max: 20 }),
    totalUnits: fc.integer({ min: 11, max: 100 }),
    initialUnits: fc.nat(10),
  });
  const recordsArbitrary = fc.uniqueArray(
    fc.record({
      date: fc.nat(90).map(age => addDays(TODAY, -age)),
      progressEntries: fc.array(entryArbitrary, { maxLength: 3 }),
    }),
    { selector: record => record.date },
  );
  const listUnits = ({ startUnit, endUnit }) =>
    Array.from({ length: endUnit - startUnit + 1 }, (_, index) => startUnit + index);

  function listNaiveCoverage({ firstUnit, totalUnits, initialUnits }, records) {
    const units = listUnits({ startUnit: firstUnit, endUnit: firstUnit + totalUnits - 1 });
    const covered = new Set(units.slice(0, initialUnits));
    for (const entry of [...records]
      .sort(compareByDate)
      .flatMap(record => record.progressEntries)) {
      const startUnit =
        entry.startUnit ?? Math.max(0, ...[...covered].filter(unit => unit < entry.endUnit)) + 1;
      const added =
        entry.kind === 'amount'
          ? units.filter(unit => !covered.has(unit)).slice(0, entry.unitCount)
          : units.filter(unit => unit >= startUnit && unit <= entry.endUnit);
      added.forEach(unit => covered.add(unit));
    }
    return units.filter(unit => covered.has(unit));
  }

  it('covers the same units as a naive set', () => {
    fc.assert(
      fc.property(passArbitrary, recordsArbitrary, (pass, records) => {
        const { coverage, unitsDone } = replayRecords(pass, records);
        const expected = listNaiveCoverage(pass, records);

        expect(listCoveredRanges(coverage).flatMap(listUnits)).toEqual(expected);
        expect(unitsDone).toBe(expected.length);
      }),
      { numRuns: 500 },
    );
  });

  it('gives the same coverage in any order of entry of different dates', () => {
    const orderingsArbitrary = recordsArbitrary.chain(records =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
    );

    fc.assert(
      fc.property(passArbitrary, orderingsArbitrary, (pass, [records, shuffledRecords]) => {
        expect(replayRecords(pass, shuffledRecords).coverage).toEqual(
          replayRecords(pass, records).coverage,
        );
      }),
    );
  });
});
