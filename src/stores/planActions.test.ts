import { createStore } from 'zustand/vanilla';
import { buildAppData, buildStudyRecord } from '../../test/builders';
import { buildPlan, buildPlanFormValues, buildPlanSeries } from '../../test/builders/plans';
import { listAllItems } from '../domain/collections/monthlyLists';
import { listDates } from '../domain/dates/dateRange';
import { listPlanStatuses } from '../domain/plans/planStatus';
import { deletePlan, savePlanEdit, updatePlan } from './planActions';
import { saveRecord } from './recordActions';

const DATES = listDates({ startDate: '2027-01-04', endDate: '2027-01-08' });
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = DATES;
const DAILY = { rule: 'daily', weekdays: [], untilDate: null };

let store;

beforeEach(() => {
  store = createStore(() => buildAppData({ planSeries: [buildPlanSeries()] }));
});

const listStatuses = date =>
  listPlanStatuses(store.getState(), { startDate: date, endDate: date }, 0);
const getPlan = date => listStatuses(date)[0].plan;
const listRecords = () => listAllItems(store.getState().records);

/** Returns the planned minutes of each plan, for each date from Monday to Friday. */
const listMinutesByDate = () =>
  DATES.map(date => listStatuses(date).map(({ plan }) => plan.plannedMinutes));

function linkRecord(date) {
  saveRecord(store, buildStudyRecord({ date, planId: getPlan(date).id }));
}

function editAllFuture(date, changes, recurrence = DAILY) {
  const plan = getPlan(date);
  savePlanEdit(store, plan, buildPlanFormValues({ ...plan, ...changes }, recurrence), 'future');
}

describe('an "all future" edit', () => {
  it('leaves the earlier occurrences unchanged', () => {
    editAllFuture(WEDNESDAY, { plannedMinutes: 90 });

    expect(listMinutesByDate()).toEqual([[60], [60], [90], [90], [90]]);
  });

  it('replaces a later "all future" edit', () => {
    editAllFuture(THURSDAY, { plannedMinutes: 90 });
    editAllFuture(TUESDAY, { plannedMinutes: 30 });

    expect(listMinutesByDate()).toEqual([[60], [30], [30], [30], [30]]);
  });

  it('replaces a later "this one only" edit', () => {
    updatePlan(store, getPlan(FRIDAY), { plannedMinutes: 15 });
    editAllFuture(THURSDAY, { plannedMinutes: 90 });

    expect(listMinutesByDate()).toEqual([[60], [60], [60], [90], [90]]);
  });

  it('keeps a later ticked occurrence', () => {
    updatePlan(store, getPlan(FRIDAY), { done: true });
    editAllFuture(MONDAY, { plannedMinutes: 90 });

    expect(listStatuses(FRIDAY)).toMatchObject([{ isDone: true, plan: { plannedMinutes: 60 } }]);
  });

  it('keeps the links of the edited occurrence', () => {
    linkRecord(TUESDAY);
    editAllFuture(TUESDAY, { plannedMinutes: 90 });

    expect(listStatuses(TUESDAY)).toMatchObject([
      { linkedMinutes: 30, plan: { plannedMinutes: 90 } },
    ]);
  });

  it('keeps valid the occurrence id that a running timer holds', () => {
    const planId = getPlan(FRIDAY).id;
    editAllFuture(WEDNESDAY, { plannedMinutes: 90 });
    saveRecord(store, buildStudyRecord({ date: FRIDAY, planId }));

    expect(listStatuses(FRIDAY)).toMatchObject([{ linkedMinutes: 30 }]);
  });

  it.each([
    [TUESDAY, [[60], [90], [90], [90], [90]]],
    [FRIDAY, [[60], [60], [], [], [90]]],
  ])("restarts the series on %s if that replaces Wednesday's date", (date, expected) => {
    editAllFuture(WEDNESDAY, { date, plannedMinutes: 90 });

    expect(listMinutesByDate()).toEqual(expected);
  });

  it('does not duplicate a moved occurrence whose weekday becomes the rule', () => {
    editAllFuture(MONDAY, {}, { ...DAILY, rule: 'weekly', weekdays: [1] });
    updatePlan(store, getPlan(MONDAY), { date: TUESDAY });
    editAllFuture(TUESDAY, {}, { ...DAILY, rule: 'weekly', weekdays: [2] });

    expect(listMinutesByDate()).toEqual([[], [60], [], [], []]);
  });

  it('ends the series after the edited plan if repeat is off', () => {
    editAllFuture(WEDNESDAY, { plannedMinutes: 90 }, null);

    expect(listMinutesByDate()).toEqual([[60], [60], [90], [], []]);
  });
});

describe('turning on repeat for a single plan', () => {
  beforeEach(() => store.setState(buildAppData({ plans: [buildPlan({ date: THURSDAY })] })));

  function enableRepeat() {
    const plan = getPlan(THURSDAY);
    savePlanEdit(store, plan, buildPlanFormValues(plan, DAILY), 'single');
  }

  it('starts a series on its date', () => {
    enableRepeat();

    expect(listMinutesByDate()).toEqual([[], [], [], [60], [60]]);
  });

  it('keeps its links', () => {
    linkRecord(THURSDAY);
    enableRepeat();

    expect(listStatuses(THURSDAY)).toMatchObject([{ linkedMinutes: 30 }]);
  });
});

describe('deletePlan', () => {
  it.each([
    ['single', [[60], [60], [], [60], [60]]],
    ['future', [[60], [60], [], [], []]],
    ['series', [[], [60], [], [], []]],
  ])(
    'applies the scope %s from Wednesday, with Monday ticked and Tuesday linked',
    (scope, expected) => {
      updatePlan(store, getPlan(MONDAY), { done: true });
      linkRecord(TUESDAY);
      deletePlan(store, getPlan(WEDNESDAY), scope);

      expect(listMinutesByDate()).toEqual(expected);
    },
  );

  it('unlinks the records of the deleted plan', () => {
    linkRecord(TUESDAY);
    deletePlan(store, getPlan(TUESDAY), 'single');

    expect(listRecords()).toMatchObject([{ minutes: 30, planId: null }]);
  });
});

describe.each([{ date: '2027-02-01' }, { subjectId: 'english' }])('the change %j', changes => {
  beforeEach(() => linkRecord(TUESDAY));

  it('to a plan unlinks its record', () => {
    updatePlan(store, getPlan(TUESDAY), changes);

    expect(listRecords()).toMatchObject([{ planId: null }]);
  });

  it('to a record drops its link', () => {
    saveRecord(store, { ...listRecords()[0], ...changes });

    expect(listRecords()).toMatchObject([{ planId: null }]);
  });
});
