import { buildRecordLists, TODAY } from '../../../test/builders';
import { buildTest } from '../../../test/builders/scores';
import { calculateStudyTimeBetween, findLastTakenTest } from './studyTime';

it.each([
  ['2026-12-20', 50],
  ['2027-01-05', 0],
  [undefined, 60],
])('sums the study after a test on %s through 2027-01-05 as %d minutes', (date, expected) => {
  const records = buildRecordLists([
    { date: '2026-12-20', minutes: 10 },
    { date: '2026-12-21', minutes: 20 },
    { date: '2027-01-05', minutes: 30 },
    { date: '2027-01-06', minutes: 40 },
  ]);
  const test = buildTest({ date: '2027-01-05' });

  expect(calculateStudyTimeBetween(records, date && buildTest({ date }), test).totalMinutes).toBe(
    expected,
  );
});

it('skips other types and future tests to find the last taken test', () => {
  const tests = [
    buildTest({ date: '2026-12-01' }),
    buildTest({ date: '2026-12-20', type: 'regular' }),
    buildTest({ date: '2027-01-15' }),
    buildTest({ date: '2027-01-22' }),
  ];

  expect(findLastTakenTest(tests, tests[3], TODAY).date).toBe('2026-12-01');
});
