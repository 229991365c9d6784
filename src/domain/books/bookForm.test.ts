import { SUBJECT_INPUT_SCHEMA, TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildBook,
  buildBookPass,
  buildBookRecords,
  buildQuotaRule,
} from '../../../test/builders/books';
import { en } from '../../i18n/en';
import { groupByMonth } from '../collections/monthlyLists';
import { applyBookForm, createBookFormSchema, suggestFormQuota, toBookFormInput } from './bookForm';
import { calculateBookProgress } from './bookProgress';
import { countIncompleteDays } from './quotaDays';

const schema = createBookFormSchema(SUBJECT_INPUT_SCHEMA, en.books.errors);
const toDraft = book => ({ book, pass: book.passes[0] });
const buildInput = (book, changes) => ({ ...toBookFormInput(toDraft(book)), ...changes });
const editBook = (book, changes, storedBook = book) =>
  applyBookForm([storedBook], toDraft(book), schema.parse(buildInput(book, changes)), TODAY);

it.each([
  ['title', '  '],
  ['title', 'a'.repeat(101)],
  ['lastUnit', '0'],
  ['lastUnit', '100000'],
  ['firstUnit', '0'],
  ['initialUnits', '300'],
  ['dailyQuota', '2.5'],
  ['weekdays', []],
  ['finishByDate', '2027-01-01'],
])('rejects the %s %j', (field, value) => {
  expect(schema.safeParse(buildInput(buildBook(), { [field]: value })).error.issues).toMatchObject([
    { path: [field] },
  ]);
});

it('rejects a last page before the first', () => {
  expect(
    schema.safeParse(buildInput(buildBook(), { firstUnit: '301' })).error.issues,
  ).toMatchObject([{ path: ['lastUnit'], message: "The last number can't be before the first." }]);
});

it('stores pages 88 to 109 as 22 pages', () => {
  expect(editBook(buildBook(), { firstUnit: '88', lastUnit: '109' }).passes).toMatchObject([
    { firstUnit: 88, totalUnits: 22 },
  ]);
});

describe('an older book without a quota', () => {
  const quotaRules = [buildQuotaRule({ effectiveDate: '2026-12-01', dailyQuota: null })];
  const book = buildBook({ pass: { quotaStart: '2026-12-01', quotaRules } });
  const countIncomplete = changes =>
    countIncompleteDays(calculateBookProgress(editBook(book, changes), {}), TODAY);

  it('changes nothing else when it is renamed', () => {
    expect(editBook(book, { title: 'Vectors' })).toEqual({ ...book, title: 'Vectors' });
  });

  it('gets its first quota from today', () => {
    expect(countIncomplete({ dailyQuota: '5' })).toBe(0);
  });

  it('gets its first quota from a start date that is picked with it', () => {
    expect(countIncomplete({ dailyQuota: '5', quotaStart: '2027-01-05' })).toBe(3);
  });
});

it('moves the pass and its quota to a corrected start date', () => {
  expect(editBook(buildBook(), { quotaStart: '2027-01-04' })).toEqual(
    buildBook({ pass: { quotaStart: '2027-01-04' } }),
  );
});

it('lets a pass take records from today if its quota starts later', () => {
  expect(editBook(buildBook(), { quotaStart: '2027-02-01' }).passes[0].startDate).toBe(TODAY);
});

it('edits an earlier pass and leaves the current one', () => {
  const book = buildBook({
    passes: [buildBookPass(), buildBookPass({ id: 'calculus-2', quotaStart: TODAY })],
  });

  expect(editBook(book, { lastUnit: '250' }).passes).toMatchObject([
    { totalUnits: 250 },
    { totalUnits: 300 },
  ]);
});

it('keeps a book paused when its quota is edited', () => {
  const book = buildBook({ pass: { quotaRules: [buildQuotaRule({ paused: true })] } });

  expect(editBook(book, { dailyQuota: '5' }).passes[0].quotaRules.at(-1).paused).toBe(true);
});

it('keeps the changes that were stored while the editor was open', () => {
  const passes = [
    buildBookPass({ totalUnits: 320, quotaRules: [buildQuotaRule({ dailyQuota: 25 })] }),
    buildBookPass({ id: 'calculus-2' }),
  ];
  const storedBook = buildBook({ unitLabel: 'words', passes });

  expect(editBook(buildBook(), { title: 'Vectors' }, storedBook)).toEqual({
    ...storedBook,
    title: 'Vectors',
  });
});

it('suggests a quota from the total that is typed', () => {
  const book = buildBook({ pass: { initialUnits: 100 } });
  const records = groupByMonth(buildBookRecords({ [YESTERDAY]: 100 }));
  const input = buildInput(book, { lastUnit: '350', finishByDate: '2027-01-12' });

  expect(suggestFormQuota(toDraft(book), input, records, TODAY)).toBe(30);
});
