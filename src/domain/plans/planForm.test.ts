import { SUBJECT_INPUT_SCHEMA } from '../../../test/builders';
import { buildBook } from '../../../test/builders/books';
import { buildPlan } from '../../../test/builders/plans';
import { listEditScopes } from './planChanges';
import { createPlanFormSchema, getPlanChanges, toPlanFormInput } from './planForm';

const MESSAGES = {
  titleLength: 'titleLength',
  minutesRange: 'minutesRange',
  weekdayRequired: 'weekdayRequired',
  untilBeforeStart: 'untilBeforeStart',
  noOccurrence: 'noOccurrence',
  dateWithRepeat: 'dateWithRepeat',
  startTimeRequired: 'startTimeRequired',
};
const PLAN = buildPlan();
const FRIDAYS = { rule: 'weekly', weekdays: [5], untilDate: '2027-01-15' };

function parseForm(changes, recurrence = null) {
  const draft = { plan: PLAN, recurrence };
  return createPlanFormSchema({
    draft,
    books: [buildBook()],
    subjectSchema: SUBJECT_INPUT_SCHEMA,
    messages: MESSAGES,
  }).safeParse({ ...toPlanFormInput(draft), ...changes });
}

const getSeriesChanges = changes =>
  getPlanChanges({ plan: PLAN, recurrence: FRIDAYS }, parseForm(changes, FRIDAYS).data);

describe('createPlanFormSchema', () => {
  it('accepts surrounding spaces and full-width digits', () => {
    expect(parseForm({ title: ' 数学　', plannedMinutes: ' ４５' }).data.planFields).toMatchObject({
      title: '数学',
      plannedMinutes: 45,
    });
  });

  it.each([
    [
      'noOccurrence',
      { isRepeating: true, rule: 'weekly', weekdays: [1, 3], untilDate: '2027-01-10' },
    ],
    ['titleLength', { title: 'a'.repeat(61) }],
    ['minutesRange', { plannedMinutes: '1441' }],
    ['startTimeRequired', { reminderOffsetMin: 0 }],
  ])('reports %s for %j', (expected, changes) => {
    expect(parseForm(changes).error.issues).toMatchObject([{ message: expected }]);
  });

  it('accepts an empty title', () => {
    expect(parseForm({ title: ' ' }).data.planFields.title).toBe('');
  });

  it("drops a book that is not of the plan's subject", () => {
    const changes = { bookId: 'calculus', subject: { id: 'english', newName: '' } };

    expect(parseForm(changes).data.planFields.bookId).toBeNull();
  });

  it('rejects a new date together with a new rule', () => {
    expect(parseForm({ date: '2027-01-09', weekdays: [6] }, FRIDAYS).error.issues).toMatchObject([
      { path: ['date'], message: 'dateWithRepeat' },
    ]);
  });

  it('accepts an untilDate equal to the date', () => {
    expect(parseForm({ isRepeating: true, untilDate: '2027-01-08' }).success).toBe(true);
  });

  it('accepts ending a series on an occurrence that was moved off its weekdays', () => {
    const mondays = { ...FRIDAYS, weekdays: [1] };

    expect(parseForm({ untilDate: '2027-01-08' }, mondays).success).toBe(true);
  });

  it('ignores the repeat fields while isRepeating is false', () => {
    expect(parseForm({ rule: 'weekly', untilDate: '2027-01-01' }).data.recurrence).toBeNull();
  });
});

describe('getPlanChanges', () => {
  it('is empty for an untouched form', () => {
    expect(getSeriesChanges({})).toEqual({});
  });
});

describe('listEditScopes', () => {
  it.each([
    [['single', 'future'], { plannedMinutes: '90' }],
    [['future'], { weekdays: [4] }],
    [['future'], { untilDate: null }],
    [['future'], { isRepeating: false }],
    [['single'], { date: '2027-01-15' }],
    [['single'], { date: '2027-01-22' }],
  ])('returns %j for the change %j to a Friday series', (expected, changes) => {
    expect(listEditScopes(getSeriesChanges(changes))).toEqual(expected);
  });
});
