import { buildAppData, buildStudyRecord, TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildAmountEntry,
  buildBook,
  buildBookPass,
  buildBookRecord,
  buildBookRecords,
  buildRangeEntry,
  buildUpToEntry,
} from '../../../test/builders/books';
import { NO_BOOK } from './book';
import {
  listRecordBooks,
  toRecordBookFields,
  toRecordBookInput,
  validateRecordBookInput,
} from './recordBookInput';

const TWO_PASS_BOOK = buildBook({
  passes: [
    buildBookPass({ quotaStart: '2027-03-01' }),
    buildBookPass({
      id: 'calculus-2',
      startDate: '2027-03-20',
      quotaStart: '2027-03-21',
      totalUnits: 100,
    }),
  ],
});

/** Submits the field for `draft`, with the edits `changes` and the form's `date`. */
function submitField(
  draft,
  { isStored = true, date = draft.date, books = [TWO_PASS_BOOK], ...changes } = {},
) {
  const data = buildAppData({ books, records: isStored ? [draft] : [] });
  const context = { draft, data, subjectId: draft.subjectId, date, startAt: null };
  const input = { ...toRecordBookInput(context.draft), ...changes };
  const errorCodes = [];
  validateRecordBookInput(
    input,
    { ...context, formatAmountError: error => error.code },
    (_path, code) => errorCodes.push(code),
  );
  return { record: { ...draft, ...toRecordBookFields(input, context) }, errorCodes };
}

it.each([
  ['2027-03-02', 'calculus-1'],
  ['2027-03-20', 'calculus-2'],
])('puts a new record dated %s in the pass %s', (date, expected) => {
  const draft = buildBookRecord({ date: '2027-03-25', bookPassId: 'calculus-2' });

  expect(submitField(draft, { isStored: false, date }).record.bookPassId).toBe(expected);
});

it('keeps the pass of a stored record whose date is edited', () => {
  expect(
    submitField(buildBookRecord({ date: '2027-03-02' }), { date: '2027-03-25' }).record.bookPassId,
  ).toBe('calculus-1');
});

it('moves a record to the pass that is picked', () => {
  expect(submitField(buildBookRecord(), { passId: 'calculus-2' }).record.bookPassId).toBe(
    'calculus-2',
  );
});

it('checks a stored range against the pass that it moves to', () => {
  const draft = buildBookRecord({ progressEntries: [buildRangeEntry(150, 160)] });

  expect(submitField(draft, { passId: 'calculus-2' }).errorCodes).toEqual(['invalidRange']);
});

it.each([
  ['no entry', []],
  ['entries of every kind', [buildAmountEntry(4), buildUpToEntry(20), buildRangeEntry(1, 5)]],
  ['a version 1 amount above the total', [buildAmountEntry(1000)]],
  ['a range beyond a lowered total', [buildRangeEntry(290, 320)]],
])('leaves an untouched record with %s equal', (_description, progressEntries) => {
  const record = buildBookRecord({ progressEntries });

  expect(submitField(record)).toEqual({ record, errorCodes: [] });
});

it('replaces a version 1 amount with the edited one', () => {
  const amount = [{ kind: 'amount', startText: '', text: '18' }];

  expect(submitField(buildBookRecord({ unitCount: 1000 }), { amount })).toMatchObject({
    record: { progressEntries: [buildAmountEntry(18)] },
    errorCodes: [],
  });
});

it('drops a book that was deleted while the form was open', () => {
  expect(submitField(buildBookRecord(), { isStored: false, books: [] }).record).toMatchObject(
    NO_BOOK,
  );
});

it('keeps the stored reference to a missing book', () => {
  const record = buildBookRecord();

  expect(submitField(record, { books: [] }).record).toEqual(record);
});

it.each([
  ['2027-01-06', 1],
  [TODAY, 0],
])(
  'for a record dated %s, lists %i of the books that were finished yesterday',
  (date, expected) => {
    const data = buildAppData({
      books: [buildBook()],
      records: buildBookRecords({ [YESTERDAY]: 300 }),
    });

    expect(
      listRecordBooks({ draft: buildStudyRecord(), data, subjectId: 'math', date }),
    ).toHaveLength(expected);
  },
);
