import { buildAppData, MATH, TODAY, YESTERDAY } from '../../../test/builders';
import { buildBook, buildBookPass, buildBookRecord } from '../../../test/builders/books';
import { buildPlan } from '../../../test/builders/plans';
import { copyRecord, createRecordDraft } from './newRecord';

const BOOK = buildBook({
  passes: [
    buildBookPass({ quotaStart: '2026-12-01' }),
    buildBookPass({ id: 'calculus-2', quotaStart: TODAY }),
  ],
});

const buildData = (data = {}) => buildAppData({ subjects: [MATH], books: [BOOK], ...data });
const createDraft = (prefill, data) => createRecordDraft(buildData(data), prefill, TODAY);

it.each([
  ['manual', TODAY],
  ['timer', '2027-01-09'],
])('dates a %s record for tomorrow on %s', (source, expectedDate) => {
  expect(createDraft({ source, date: '2027-01-09' }).date).toBe(expectedDate);
});

it.each([
  ['2026-11-01', 'calculus-1'],
  [YESTERDAY, 'calculus-1'],
  [TODAY, 'calculus-2'],
])('puts a record of %s in the pass %s', (date, expectedPassId) => {
  expect(createDraft({ date, bookId: BOOK.id }).bookPassId).toBe(expectedPassId);
});

it('drops a book that no longer exists', () => {
  const prefill = { bookId: 'deleted', progressEntries: [{ kind: 'amount', unitCount: 5 }] };

  expect(createDraft(prefill)).toMatchObject({
    bookId: null,
    bookPassId: null,
    progressEntries: [],
  });
});

it.each([
  ['the first open plan', [{ id: 'a', done: true }, { id: 'b' }, { id: 'c' }], 'b'],
  ['the plan of its book before an earlier one', [{ id: 'a' }, { id: 'b', bookId: BOOK.id }], 'b'],
  ['no plan of another book', [{ id: 'a', bookId: 'vectors' }], null],
  ['no plan of another subject', [{ id: 'a', subjectId: 'english' }], null],
])('links %s', (_description, planOverrides, expectedPlanId) => {
  const plans = planOverrides.map(overrides => buildPlan(overrides));

  expect(createDraft({ bookId: BOOK.id }, { plans }).planId).toBe(expectedPlanId);
});

it.each([
  ['keeps its own plan, which has no book', [{ id: 'a' }, { id: 'own', done: true }], 'own'],
  ['leaves its own plan of another book', [{ id: 'own', bookId: 'vectors' }], null],
  ['moves to the open plan of that book', [{ id: 'own' }, { id: 'z', bookId: BOOK.id }], 'z'],
])('a record with a book %s', (_description, planOverrides, expectedPlanId) => {
  const plans = planOverrides.map(overrides => buildPlan(overrides));

  expect(createDraft({ bookId: BOOK.id, planId: 'own' }, { plans }).planId).toBe(expectedPlanId);
});

it("copies a record to today's pass and plan, without its start and its amount", () => {
  const record = buildBookRecord({
    date: YESTERDAY,
    startAt: `${YESTERDAY}T19:00`,
    note: 'Limits',
    planId: 'old',
    source: 'timer',
  });

  expect(
    copyRecord(buildData({ plans: [buildPlan({ id: 'plan' })] }), record, TODAY),
  ).toMatchObject({
    date: TODAY,
    minutes: 30,
    note: 'Limits',
    startAt: null,
    bookPassId: 'calculus-2',
    progressEntries: [],
    planId: 'plan',
    source: 'manual',
  });
});
