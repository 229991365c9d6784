import { buildAppData, buildStudyRecord, MATH, TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildBook,
  buildBookPass,
  buildBookRecord,
  buildRangeEntry,
  buildUpToEntry,
} from '../../../test/builders/books';
import { buildTest, buildTestResult } from '../../../test/builders/scores';
import { listBookRows, listRecordRows } from './csvRows';
import { listTestResultRows } from './testRows';

const LABELS = {
  getSubject: () => MATH,
  units: { pages: { name: 'Pages' } },
  sources: { manual: 'By hand' },
  testTypes: { mock: 'Mock' },
};

const TWO_PASS_BOOK = buildBook({
  passes: [buildBookPass(), buildBookPass({ id: 'calculus-2', quotaStart: TODAY })],
});

it('orders records by date, then by start time', () => {
  const records = [
    buildStudyRecord({ minutes: 4 }),
    buildStudyRecord({ minutes: 3, startAt: `${TODAY}T19:00` }),
    buildStudyRecord({ minutes: 2, startAt: `${TODAY}T07:00` }),
    buildStudyRecord({ minutes: 1, date: YESTERDAY }),
  ];

  const rows = listRecordRows(buildAppData({ records }), LABELS);

  expect(rows.map(row => row.minutes)).toEqual([1, 2, 3, 4]);
});

it('leaves the cells of a missing book and plan empty', () => {
  const records = [buildBookRecord({ planId: 'missing' })];

  expect(listRecordRows(buildAppData({ records }), LABELS)).toMatchObject([
    { book: null, pass: null, unit: null, plan: null },
  ]);
});

it('gives the amount and the ranges of each kind of entry', () => {
  const records = [
    buildBookRecord({ progressEntries: [buildUpToEntry(20)] }),
    buildBookRecord({ progressEntries: [buildRangeEntry(3, 5), buildRangeEntry(21, 290)] }),
    buildBookRecord({ unitCount: 50 }),
  ];

  expect(listRecordRows(buildAppData({ books: [buildBook()], records }), LABELS)).toMatchObject([
    { amount: 20, ranges: '1–20' },
    { amount: 273, ranges: '3–5, 21–290' },
    { amount: 50, ranges: '291–300' },
  ]);
});

it("numbers a record's pass from 1", () => {
  const records = [buildBookRecord({ bookPassId: 'calculus-2' })];

  const [row] = listRecordRows(buildAppData({ books: [TWO_PASS_BOOK], records }), LABELS);

  expect(row.pass).toBe(2);
});

it('rounds a score percentage to one decimal', () => {
  const testResults = [buildTestResult({ score: 100, maxScore: 150 })];

  const [row] = listTestResultRows(buildAppData({ tests: [buildTest()], testResults }), LABELS);

  expect(row.percentage).toBe(66.7);
});

it('gives each pass of a book its own row', () => {
  const records = [
    buildBookRecord({ date: YESTERDAY, unitCount: 300 }),
    buildBookRecord({ bookPassId: 'calculus-2', unitCount: 30 }),
  ];

  expect(
    listBookRows(buildAppData({ books: [TWO_PASS_BOOK], records }), LABELS, TODAY),
  ).toMatchObject([
    { pass: 1, unitsDone: 300, percentage: 100, finishedAt: { date: YESTERDAY } },
    { pass: 2, unitsDone: 30, percentage: 10, finishedAt: { date: null } },
  ]);
});
