import { SUBJECT_INPUT_SCHEMA, TODAY, YESTERDAY } from '../../../test/builders';
import { buildBook, buildBookRecords, buildQuotaRule } from '../../../test/builders/books';
import { en } from '../../i18n/en';
import { groupByMonth } from '../collections/monthlyLists';
import {
  appendPass,
  applyBookForm,
  createBookFormSchema,
  suggestFormQuota,
  toBookFormInput,
} from './bookForm';

const schema = createBookFormSchema(SUBJECT_INPUT_SCHEMA, en.books.errors);
const buildInput = (book, changes) => ({ ...toBookFormInput(book, TODAY), ...changes });
const editBook = (book, changes) =>
  applyBookForm(book, schema.parse(buildInput(book, changes)), TODAY);

it.each([
  ['title', '  '],
  ['title', 'a'.repeat(101)],
  ['totalUnits', '0'],
  ['totalUnits', '100000'],
  ['initialUnits', '300'],
  ['dailyQuota', '2.5'],
  ['weekdays', []],
  ['finishByDate', '2027-01-01'],
])('rejects the %s %j', (field, value) => {
  expect(schema.safeParse(buildInput(buildBook(), { [field]: value })).error.issues).toMatchObject([
    { path: [field] },
  ]);
});

it('applies the first quota of an older book from today', () => {
  const quotaRules = [buildQuotaRule({ effectiveDate: '2026-12-01', dailyQuota: null })];
  const book = buildBook({ pass: { quotaStart: '2026-12-01', quotaRules } });

  expect(editBook(book, { dailyQuota: '5' }).passes[0].quotaRules).toMatchObject([
    { effectiveDate: TODAY, dailyQuota: 5 },
  ]);
});

describe('a paused book', () => {
  const book = buildBook({
    pass: { initialUnits: 20, quotaRules: [buildQuotaRule({ paused: true })] },
  });

  it('stays paused after an edit', () => {
    expect(editBook(book, { dailyQuota: '5' }).passes[0].quotaRules.at(-1).paused).toBe(true);
  });

  it('starts its next pass unpaused and from 0', () => {
    expect(appendPass(book, TODAY).passes[1]).toMatchObject({
      totalUnits: 300,
      initialUnits: 0,
      quotaRules: [{ effectiveDate: TODAY, dailyQuota: 10, paused: false }],
    });
  });
});

it('suggests a quota for the units that were left at the start of today', () => {
  const book = buildBook({ pass: { initialUnits: 100 } });
  const records = groupByMonth(buildBookRecords({ [YESTERDAY]: 100, [TODAY]: 15 }));

  expect(
    suggestFormQuota(book, buildInput(book, { finishByDate: '2027-01-12' }), records, TODAY),
  ).toBe(20);
});
