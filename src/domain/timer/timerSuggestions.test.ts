import {
  buildAppData,
  buildStudyRecord,
  buildSubject,
  ENGLISH,
  MATH,
  TODAY,
  YESTERDAY,
} from '../../../test/builders';
import { buildBook, buildBookRecord } from '../../../test/builders/books';
import { buildPlan } from '../../../test/builders/plans';
import { listPlanStatuses } from '../plans/planStatus';
import { listTimerSuggestions, omitSessionSuggestion } from './timerSuggestions';
import { getTargetKey } from './timerTarget';

const HISTORY = buildSubject({ id: 'history', name: 'History', order: 2 });

function listSuggestions(fields) {
  const data = buildAppData({ subjects: [MATH, ENGLISH], ...fields });
  const todayPlans = listPlanStatuses(data, { startDate: TODAY, endDate: TODAY }, 0);
  return listTimerSuggestions(data, todayPlans, TODAY);
}

const listKeys = fields => listSuggestions(fields).map(({ target }) => getTargetKey(target));

it('lists open quotas, open plans, recent records, other subjects and other books, in that order', () => {
  expect(
    listKeys({
      subjects: [MATH, ENGLISH, HISTORY],
      books: [buildBook({ id: 'algebra', pass: { quotaRules: [] } }), buildBook()],
      plans: [buildPlan({ subjectId: 'history' })],
      records: [buildStudyRecord({ subjectId: 'english', date: YESTERDAY })],
    }),
  ).toEqual(['math/calculus', 'history/null', 'english/null', 'math/null', 'math/algebra']);
});

it('lists a book with a quota and a plan once, with both', () => {
  const suggestions = listSuggestions({
    books: [buildBook()],
    plans: [buildPlan({ id: 'integrals', bookId: 'calculus' })],
    records: [buildBookRecord({ unitCount: 4 })],
  });

  expect(suggestions.filter(({ book }) => book)).toMatchObject([
    { missingUnits: 6, plan: { id: 'integrals' } },
  ]);
});

it('gives no priority to a met quota or a done plan', () => {
  const [firstKey] = listKeys({
    books: [buildBook()],
    plans: [buildPlan({ done: true })],
    records: [buildBookRecord(), buildStudyRecord({ subjectId: 'english' })],
  });

  expect(firstKey).toBe('english/null');
});

it("gives a book its own time today, and a subject the whole subject's", () => {
  const records = [
    buildStudyRecord({ minutes: 90, date: YESTERDAY }),
    buildStudyRecord({ minutes: 15 }),
    buildBookRecord({ minutes: 40 }),
  ];

  expect(listSuggestions({ books: [buildBook()], records })).toMatchObject([
    { key: 'math/calculus', todayMinutes: 40 },
    { key: 'math/null', todayMinutes: 55 },
    { key: 'english/null', todayMinutes: 0 },
  ]);
});

it('omits a finished book', () => {
  expect(
    listKeys({ books: [buildBook()], records: [buildBookRecord({ unitCount: 300 })] }),
  ).toEqual(['math/null', 'english/null']);
});

it('omits an archived subject and its books', () => {
  expect(
    listKeys({ subjects: [{ ...MATH, archived: true }, ENGLISH], books: [buildBook()] }),
  ).toEqual(['english/null']);
});

describe('two open plans of one subject', () => {
  const plans = [
    buildPlan({ id: 'drills', startTime: '09:00' }),
    buildPlan({ id: 'paper', startTime: '10:00' }),
  ];
  const listPlanIds = suggestions => suggestions.map(({ target }) => target.planId);

  it('are both listed', () => {
    expect(listPlanIds(listSuggestions({ subjects: [MATH], plans }))).toEqual(['drills', 'paper']);
  });

  it.each([
    ['paper', 'drills'],
    ['drills', 'paper'],
    ['paper', null],
  ])('leave %s to switch to from a session with the planId %s', (expectedPlanId, planId) => {
    const suggestions = omitSessionSuggestion(listSuggestions({ subjects: [MATH], plans }), {
      subjectId: MATH.id,
      bookId: null,
      planId,
    });

    expect(listPlanIds(suggestions)).toEqual([expectedPlanId]);
  });
});
