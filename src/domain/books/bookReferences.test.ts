import { buildAppData } from '../../../test/builders';
import { buildAmountEntry, buildBook } from '../../../test/builders/books';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { buildTimerSession } from '../../../test/builders/timer';
import { listAllItems } from '../collections/monthlyLists';
import { removeBook, upsertBook } from './bookReferences';

const book = buildBook();
const linkedFields = { bookId: book.id, title: '' };
const unlinkedFields = { bookId: null, title: 'Calculus Drills' };

it("gives an untitled plan the book's title, and keeps a plan's own", () => {
  const plans = [buildPlan(linkedFields), buildPlan({ bookId: book.id })];

  expect(listAllItems(removeBook(buildAppData({ plans }), book).plans)).toMatchObject([
    unlinkedFields,
    { bookId: null, title: 'Integrals' },
  ]);
});

it('unlinks every version of a series', () => {
  const planSeries = [
    buildPlanSeries({ ...linkedFields, earlierVersions: [buildPlanSeries(linkedFields)] }),
  ];

  expect(removeBook(buildAppData({ planSeries }), book).planSeries).toMatchObject([
    { ...unlinkedFields, earlierVersions: [unlinkedFields] },
  ]);
});

it("truncates a long title to a plan's limit, between characters", () => {
  const data = buildAppData({ plans: [buildPlan(linkedFields)] });

  const { plans } = removeBook(data, buildBook({ title: `${'a'.repeat(59)}𠮷 workbook` }));

  expect(listAllItems(plans)[0].title).toBe('a'.repeat(59));
});

it.each([
  [{ subjectId: 'english' }, unlinkedFields],
  [{ title: 'Vectors' }, linkedFields],
])('after the edit %j, leaves a plan with %j', (changes, expected) => {
  const data = buildAppData({ books: [book], plans: [buildPlan(linkedFields)] });

  expect(listAllItems(upsertBook(data, { ...book, ...changes }).plans)).toMatchObject([expected]);
});

it('keeps a running session without the book and its work', () => {
  const timerSession = buildTimerSession({
    bookId: book.id,
    progressEntries: [buildAmountEntry(4)],
  });

  expect(removeBook(buildAppData({ timerSession }), book).timerSession).toEqual(
    buildTimerSession(),
  );
});
