import {
  buildAppData,
  buildStudyRecord,
  ENGLISH,
  SUBJECT_INPUT_SCHEMA,
  TODAY,
  YESTERDAY,
} from '../../../test/builders';
import { buildBook, buildBookRecord } from '../../../test/builders/books';
import { buildPlan } from '../../../test/builders/plans';
import { en } from '../../i18n/en';
import { toSubjectInput } from '../subjects/subjectForm';
import {
  applyRecordForm,
  createRecordFormSchema,
  findFormPlanId,
  toRecordFormInput,
} from './recordForm';

/** Submits `changes` to `draft` at noon. Returns the saved record, or the error of each field. */
function submitForm(draft, changes, storedData = {}) {
  const data = buildAppData({ books: [buildBook()], ...storedData });
  const { data: values, error } = createRecordFormSchema({
    draft,
    data,
    nowMs: new Date(`${TODAY}T12:00`).getTime(),
    subjectSchema: SUBJECT_INPUT_SCHEMA,
    messages: en.records.errors,
    formatDayLimitError: minutes => `${minutes} left`,
  }).safeParse({ ...toRecordFormInput(draft), ...changes });
  return values
    ? { record: applyRecordForm(draft, values, data) }
    : { errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])) };
}

it('rejects a future date', () => {
  expect(submitForm(buildStudyRecord(), { date: '2027-01-09' }).errors).toEqual({
    date: en.records.errors.futureDate,
  });
});

it.each([
  ['12:00', undefined],
  ['12:01', { startTime: en.records.errors.futureStart }],
])('validates the start %s at noon', (startTime, expectedErrors) => {
  expect(submitForm(buildStudyRecord(), { startTime }).errors).toEqual(expectedErrors);
});

it('saves an untouched record of a future date unchanged', () => {
  const record = buildStudyRecord({ date: '2027-01-09', startAt: '2027-01-09T10:00' });

  expect(submitForm(record, {}).record).toEqual(record);
});

describe('on a day that has 900 minutes', () => {
  const records = [buildStudyRecord({ minutes: 900 })];

  it.each([
    ['540', undefined],
    ['900', { minutes: '540 left' }],
  ])('validates %s more minutes', (minutes, expectedErrors) => {
    expect(
      submitForm(buildStudyRecord({ minutes: null }), { minutes }, { records }).errors,
    ).toEqual(expectedErrors);
  });

  it('rejects 900 minutes moved there from another day', () => {
    const record = buildStudyRecord({ date: YESTERDAY, minutes: 900 });

    expect(submitForm(record, { date: TODAY }, { records }).errors).toEqual({
      minutes: '540 left',
    });
  });

  it.each(['900', '800'])('accepts %s minutes for a stored or timed record of 900', minutes => {
    expect(
      submitForm(buildStudyRecord({ minutes: 900 }), { minutes }, { records }).errors,
    ).toBeUndefined();
  });
});

it('clears the book and its pages when the subject changes', () => {
  const { record } = submitForm(buildBookRecord(), { subject: toSubjectInput(ENGLISH.id) });

  expect(record).toMatchObject({
    subjectId: ENGLISH.id,
    bookId: null,
    bookPassId: null,
    progressEntries: [],
  });
});

it('keeps the reference to a book that failed to load', () => {
  const record = buildBookRecord();

  expect(submitForm(record, {}, { books: [], records: [record] }).record).toEqual(record);
});

describe('findFormPlanId', () => {
  const record = buildBookRecord({ planId: 'calculus-plan' });
  const data = buildAppData({
    books: [
      buildBook(),
      buildBook({ id: 'algebra' }),
      buildBook({ id: 'words', subjectId: ENGLISH.id }),
    ],
    plans: [
      buildPlan({ id: 'calculus-plan', bookId: 'calculus' }),
      buildPlan({ id: 'earlier-plan', bookId: 'calculus', date: YESTERDAY }),
      buildPlan({ id: 'algebra-plan', bookId: 'algebra' }),
      buildPlan({ id: 'words-plan', bookId: 'words', subjectId: ENGLISH.id }),
    ],
    records: [record],
  });

  it.each([
    [{ bookId: 'algebra' }, 'algebra-plan'],
    [{ subjectId: ENGLISH.id }, 'words-plan'],
    [{ date: YESTERDAY }, 'earlier-plan'],
  ])('follows the edit %j of a stored record to %s', (changes, expectedPlanId) => {
    expect(findFormPlanId(record, { ...record, ...changes }, data)).toBe(expectedPlanId);
  });
});
