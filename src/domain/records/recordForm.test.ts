import { buildAppData, buildStudyRecord, ENGLISH, TODAY } from '../../../test/builders';
import { buildBook, buildBookPass, buildBookRecord } from '../../../test/builders/books';
import { en } from '../../i18n/en';
import {
  applyRecordForm,
  createRecordDraft,
  createRecordFormSchema,
  dropDeletedBook,
  toRecordFormInput,
} from './recordForm';

function validateDate(draft, date) {
  const schema = createRecordFormSchema({
    draft,
    data: buildAppData(),
    today: TODAY,
    messages: en.records.errors,
  });
  return schema.safeParse({ ...toRecordFormInput(draft), date });
}

it('rejects a future date', () => {
  expect(validateDate(buildStudyRecord(), '2027-01-09').error.issues).toMatchObject([
    { path: ['date'], message: 'Choose today or an earlier day.' },
  ]);
});

it('accepts the unedited date of a stored record that is after today', () => {
  expect(validateDate(buildStudyRecord({ date: '2027-01-09' }), '2027-01-09').success).toBe(true);
});

it('replaces a future prefill date with today', () => {
  expect(createRecordDraft({ date: '2027-02-01' }, TODAY).date).toBe(TODAY);
});

describe('the book of a record', () => {
  const book = buildBook({
    passes: [buildBookPass({ initialUnits: 40 }), buildBookPass({ id: 'calculus-2' })],
  });
  const noBook = { bookId: null, bookPassId: null, progressEntries: [] };

  function editRecord(draft, changes, storedData = {}) {
    const data = buildAppData({ books: [book], ...storedData });
    const schema = createRecordFormSchema({
      draft,
      data,
      today: TODAY,
      messages: en.records.errors,
    });
    return applyRecordForm(draft, schema.parse({ ...toRecordFormInput(draft), ...changes }), data);
  }

  it('resolves to the current pass if the draft names none', () => {
    expect(editRecord(buildStudyRecord({ bookId: book.id }), {}).bookPassId).toBe('calculus-2');
  });

  it('stays in its earlier pass after an edit', () => {
    expect(editRecord(buildBookRecord(), { minutes: '45' }).bookPassId).toBe('calculus-1');
  });

  it("excludes the record's own units from the position that an amount starts at", () => {
    const record = buildBookRecord({ unitCount: 10 });
    const amount = { mode: 'position', text: '55' };

    expect(editRecord(record, { amount }, { records: [record] }).progressEntries).toEqual([
      { kind: 'amount', unitCount: 15 },
    ]);
  });

  it('is cleared together with its units', () => {
    expect(editRecord(buildBookRecord(), { bookId: null })).toMatchObject(noBook);
  });

  it('is dropped if it was picked under another subject', () => {
    expect(
      editRecord(buildStudyRecord(), { bookId: book.id, subjectId: ENGLISH.id }),
    ).toMatchObject(noBook);
  });

  it('is kept by a stored record when the book failed to load', () => {
    const record = buildBookRecord();

    expect(editRecord(record, {}, { books: [] })).toEqual(record);
  });

  it('is dropped from a prefill if it no longer exists', () => {
    expect(
      dropDeletedBook({ bookId: 'deleted', progressEntries: [{ kind: 'amount', unitCount: 5 }] }, [
        book,
      ]),
    ).toEqual(noBook);
  });
});
