import { buildAppData, buildStudyRecord, TODAY, YESTERDAY } from '../../../test/builders';
import { buildBook, buildBookRecord, buildRangeEntry } from '../../../test/builders/books';
import { buildPlan } from '../../../test/builders/plans';
import { buildTimerSession } from '../../../test/builders/timer';
import {
  createProgressFormSchema,
  getDefaultProgressValues,
  resolveProgressForm,
} from './progressForm';
import { SESSION_RECORD_ID } from './sessionRecord';

const book = buildBook();
const MESSAGES = {
  minutesRange: 'minutesRange',
  formatAmountError: error => error.code,
  formatDayLimitError: minutes => `${minutes} minutes left`,
};

function openForm(data, changes) {
  const context = { data: buildAppData({ books: [book], ...data }), book, today: TODAY };
  const values = { ...getDefaultProgressValues(context), ...changes };
  const issues = createProgressFormSchema(context, MESSAGES).safeParse(values).error?.issues ?? [];
  return {
    values,
    errors: issues.map(issue => issue.message),
    ...resolveProgressForm(context, values),
  };
}

it("prefills the book's last duration", () => {
  const records = [
    buildBookRecord({ date: YESTERDAY, minutes: 35 }),
    buildStudyRecord({ minutes: 90 }),
  ];

  expect(openForm({ records }).values.minutes).toBe('35');
});

it("links a new record to the day's plan", () => {
  expect(openForm({ plans: [buildPlan({ id: 'integrals' })] }).target.record.planId).toBe(
    'integrals',
  );
});

it('requires an amount', () => {
  const amount = [{ kind: 'amount', startText: '', text: '' }];

  expect(openForm({}, { amount, minutes: '30' }).errors).toEqual(['required']);
});

it('rejects minutes that take the day past 24 hours', () => {
  expect(
    openForm({ records: [buildStudyRecord({ minutes: 900 })] }, { minutes: '900' }).errors,
  ).toEqual(['540 minutes left']);
});

describe("while the book's timer holds pages 1–4", () => {
  const timerSession = buildTimerSession({
    bookId: book.id,
    progressEntries: [buildRangeEntry(1, 4)],
  });

  it('prefills the rest of the quota after them', () => {
    expect(openForm({ timerSession }).entries).toEqual([buildRangeEntry(5, 10)]);
  });

  it('adds to the session rather than to an earlier record of the day', () => {
    expect(openForm({ timerSession, records: [buildBookRecord()] }).target.record.id).toBe(
      SESSION_RECORD_ID,
    );
  });

  it('creates a record for another date', () => {
    expect(openForm({ timerSession }, { date: YESTERDAY }).isNewRecord).toBe(true);
  });
});

it('creates a record while the timer runs without the book', () => {
  expect(openForm({ timerSession: buildTimerSession() }).isNewRecord).toBe(true);
});
