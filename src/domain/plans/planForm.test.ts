import { SUBJECT_INPUT_SCHEMA } from '../../../test/builders';
import { buildPlan } from '../../../test/builders/plans';
import { createPlanFormSchema, listEditScopes, toPlanFormInput } from './planForm';

const MESSAGES = {
  titleLength: 'titleLength',
  minutesRange: 'minutesRange',
  weekdayRequired: 'weekdayRequired',
  untilBeforeStart: 'untilBeforeStart',
  startTimeRequired: 'startTimeRequired',
};
const FRIDAYS = { rule: 'weekly', weekdays: [5], untilDate: '2027-01-15' };

function parseForm(changes, storedRecurrence = null) {
  const input = { ...toPlanFormInput(buildPlan(), storedRecurrence), ...changes };
  return createPlanFormSchema(storedRecurrence, SUBJECT_INPUT_SCHEMA, MESSAGES).safeParse(input);
}

describe('createPlanFormSchema', () => {
  it('accepts surrounding spaces and full-width digits', () => {
    expect(parseForm({ title: ' 数学　', plannedMinutes: ' ４５' }).data.planFields).toMatchObject({
      title: '数学',
      plannedMinutes: 45,
    });
  });

  it.each([
    ['titleLength', { title: ' ' }],
    ['titleLength', { title: 'a'.repeat(61) }],
    ['minutesRange', { plannedMinutes: '1441' }],
    ['startTimeRequired', { reminderOffsetMin: 0 }],
  ])('reports %s for %j', (expected, changes) => {
    expect(parseForm(changes).error.issues).toMatchObject([{ message: expected }]);
  });

  it('accepts an untilDate equal to the date', () => {
    expect(parseForm({ isRepeating: true, untilDate: '2027-01-08' }).success).toBe(true);
  });

  it('ignores the repeat fields while isRepeating is false', () => {
    expect(parseForm({ rule: 'weekly', untilDate: '2027-01-01' }).data.recurrence).toBeNull();
  });
});

describe('listEditScopes', () => {
  it.each([
    [['single', 'future'], { plannedMinutes: '90' }],
    [['future'], { weekdays: [4] }],
    [['future'], { untilDate: null }],
    [['future'], { isRepeating: false }],
    [['single'], { date: '2027-01-09' }],
    [['single'], { date: '2027-01-22' }],
  ])('returns %j for the change %j to a Friday series', (expected, changes) => {
    expect(listEditScopes(FRIDAYS, parseForm(changes, FRIDAYS).data)).toEqual(expected);
  });
});
