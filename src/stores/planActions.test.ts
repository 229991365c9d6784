import { createStore } from 'zustand/vanilla';
import { buildAppData, buildStudyRecord } from '../../test/builders';
import { buildPlan, buildPlanSeries } from '../../test/builders/plans';
import { listAllItems } from '../domain/collections/monthlyLists';
import { listDates } from '../domain/dates/dateRange';
import { listPlanStatuses } from '../domain/plans/planStatus';
import { deletePlan, movePlan, savePlanChanges, updatePlan } from './planActions';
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

function editAllFuture(date, changes) {
  savePlanChanges(store, getPlan(date), changes, 'future');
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

  it('keeps a later done occurrence', () => {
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

  it('keeps the other fields of later edits', () => {
    editAllFuture(THURSDAY, { plannedMinutes: 90 });
    updatePlan(store, getPlan(FRIDAY), { plannedMinutes: 15 });
    editAllFuture(TUESDAY, { title: 'Proofs' });

    expect(listMinutesByDate()).toEqual([[60], [60], [60], [90], [15]]);
    expect(getPlan(FRIDAY).title).toBe('Proofs');
  });

  it('gives a new book only to the occurrences of its subject', () => {
    updatePlan(store, getPlan(FRIDAY), { subjectId: 'english' });
    editAllFuture(THURSDAY, { bookId: 'calculus' });

    expect([getPlan(THURSDAY).bookId, getPlan(FRIDAY).bookId]).toEqual(['calculus', null]);
  });

  it("clears a later occurrence's book together with its subject", () => {
    updatePlan(store, getPlan(FRIDAY), { bookId: 'calculus' });
    editAllFuture(THURSDAY, { subjectId: 'english' });

    expect(getPlan(FRIDAY)).toMatchObject({ subjectId: 'english', bookId: null });
  });

  it('gives a new reminder only to the occurrences with a start time', () => {
    updatePlan(store, getPlan(MONDAY), { startTime: '19:00' });
    editAllFuture(MONDAY, { reminderOffsetMin: 10 });

    expect([MONDAY, TUESDAY].map(date => getPlan(date).reminderOffsetMin)).toEqual([10, null]);
  });

  it("clears a later occurrence's reminder together with its start time", () => {
    editAllFuture(MONDAY, { startTime: '19:00' });
    updatePlan(store, getPlan(TUESDAY), { reminderOffsetMin: 10 });
    editAllFuture(MONDAY, { startTime: null });

    expect(getPlan(TUESDAY)).toMatchObject({ startTime: null, reminderOffsetMin: null });
  });

  it('leaves no series if repeat is turned off on its first date', () => {
    editAllFuture(MONDAY, { recurrence: null });

    expect(store.getState().planSeries).toEqual([]);
    expect(listMinutesByDate()).toEqual([[60], [], [], [], []]);
  });

  it('does not duplicate a moved occurrence whose weekday becomes the rule', () => {
    editAllFuture(MONDAY, { recurrence: { ...DAILY, rule: 'weekly', weekdays: [1] } });
    updatePlan(store, getPlan(MONDAY), { date: TUESDAY });
    editAllFuture(TUESDAY, { recurrence: { ...DAILY, rule: 'weekly', weekdays: [2] } });

    expect(listMinutesByDate()).toEqual([[], [60], [], [], []]);
  });

  it('ends the series after the edited plan if repeat is off', () => {
    editAllFuture(WEDNESDAY, { plannedMinutes: 90, recurrence: null });

    expect(listMinutesByDate()).toEqual([[60], [60], [90], [], []]);
  });
});

describe('turning on repeat for a single plan', () => {
  beforeEach(() => store.setState(buildAppData({ plans: [buildPlan({ date: THURSDAY })] })));

  function enableRepeat(recurrence = DAILY) {
    savePlanChanges(store, getPlan(THURSDAY), { recurrence }, 'single');
  }

  it('starts a series on its date', () => {
    enableRepeat();

    expect(listMinutesByDate()).toEqual([[], [], [], [60], [60]]);
  });

  it('keeps the plan if the rule skips its weekday', () => {
    enableRepeat({ ...DAILY, rule: 'weekly', weekdays: [5] });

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
    'applies the scope %s from Wednesday, with Monday done and Tuesday linked',
    (scope, expected) => {
      updatePlan(store, getPlan(MONDAY), { done: true });
      linkRecord(TUESDAY);
      deletePlan(store, getPlan(WEDNESDAY), scope);

      expect(listMinutesByDate()).toEqual(expected);
    },
  );

  it('leaves no gap on an edited date when the series is extended over it again', () => {
    updatePlan(store, getPlan(THURSDAY), { plannedMinutes: 15 });
    deletePlan(store, getPlan(WEDNESDAY), 'future');
    editAllFuture(TUESDAY, { recurrence: DAILY });

    expect(listMinutesByDate()).toEqual([[60], [60], [60], [60], [60]]);
  });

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

describe('movePlan', () => {
  beforeEach(() => store.setState(buildAppData({ plans: [buildPlan({ date: THURSDAY })] })));

  const moveToFriday = () => movePlan(store, getPlan(THURSDAY), FRIDAY);

  it('moves a plan without linked records whole', () => {
    moveToFriday();

    expect(listMinutesByDate()).toEqual([[], [], [], [], [60]]);
  });

  it('moves the remaining minutes only once', () => {
    linkRecord(THURSDAY);
    moveToFriday();
    moveToFriday();

    expect(listMinutesByDate()).toEqual([[], [], [], [60], [30]]);
  });

  it('moves the remaining minutes again after their plan is deleted', () => {
    linkRecord(THURSDAY);
    moveToFriday();
    deletePlan(store, getPlan(FRIDAY), 'single');
    moveToFriday();

    expect(listMinutesByDate()).toEqual([[], [], [], [60], [30]]);
  });

  it('moves a split plan whole after its date is changed', () => {
    linkRecord(THURSDAY);
    moveToFriday();
    updatePlan(store, getPlan(THURSDAY), { date: MONDAY });
    movePlan(store, getPlan(MONDAY), TUESDAY);

    expect(listMinutesByDate()).toEqual([[], [60], [], [], [30]]);
  });

  it('returns a function that restores the date', () => {
    const undoMove = moveToFriday();
    undoMove();

    expect(listMinutesByDate()).toEqual([[], [], [], [60], []]);
  });
});

describe('marking an outdated copy of a plan done', () => {
  it('keeps a later edit', () => {
    const outdatedPlan = getPlan(FRIDAY);
    editAllFuture(FRIDAY, { plannedMinutes: 90 });

    updatePlan(store, outdatedPlan, { done: true });

    expect(getPlan(FRIDAY)).toMatchObject({ plannedMinutes: 90, done: true });
  });

  it('does not recreate a deleted plan', () => {
    const outdatedPlan = getPlan(FRIDAY);
    deletePlan(store, outdatedPlan, 'series');

    updatePlan(store, outdatedPlan, { done: true });

    expect(listStatuses(FRIDAY)).toEqual([]);
  });
});
