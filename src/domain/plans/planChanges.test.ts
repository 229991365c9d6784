import { buildAppData, buildStudyRecord } from '../../../test/builders';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { listEditEffects } from './editEffects';
import { applyPlanChanges, listEditScopes } from './planChanges';
import { editPlan, listLinkedRecords, upsertLinkedRecord } from './planEdits';
import { listPlanStatuses } from './planStatus';

const MONDAYS_AND_WEDNESDAYS = { rule: 'weekly', weekdays: [1, 3], untilDate: null };

let data;

beforeEach(() => {
  data = buildAppData({ planSeries: [buildPlanSeries(MONDAYS_AND_WEDNESDAYS)] });
});

/** Each `day` is a day of January 2027. */
const toDate = day => `2027-01-${String(day).padStart(2, '0')}`;
const listDayPlans = (firstDay, lastDay = firstDay) =>
  listPlanStatuses(data, { startDate: toDate(firstDay), endDate: toDate(lastDay) }, 0).map(
    ({ plan }) => plan,
  );
const getPlan = day => listDayPlans(day)[0];
const listPlannedDays = () => listDayPlans(1, 31).map(({ date }) => Number(date.slice(-2)));
const changeRule = changes => ({ recurrence: { ...MONDAYS_AND_WEDNESDAYS, ...changes } });

function editOne(day, changes) {
  data = editPlan(data, getPlan(day), changes);
}

function editFuture(day, changes) {
  data = applyPlanChanges(data, getPlan(day), changes, 'future');
}

describe('applyPlanChanges', () => {
  it('keeps a done day and a moved day when Repeat is turned off before them', () => {
    editOne(18, { done: true });
    editOne(25, { date: toDate(26) });
    editFuture(11, { recurrence: null });

    expect(listPlannedDays()).toEqual([4, 6, 11, 18, 26]);
  });

  it.each([1, 2])('has each kept day once after Repeat is turned off and on %d times', count => {
    editOne(18, { done: true });
    data = upsertLinkedRecord(data, buildStudyRecord({ date: toDate(20), planId: getPlan(20).id }));
    for (let index = 0; index < count; index++) {
      editFuture(11, { recurrence: null });
      editFuture(11, { recurrence: MONDAYS_AND_WEDNESDAYS });
    }

    expect(listPlannedDays()).toEqual([4, 6, 11, 13, 18, 20, 25, 27]);
    expect(getPlan(18).done).toBe(true);
    expect(listLinkedRecords(data, getPlan(20))).toHaveLength(1);
  });

  it('leaves an unrelated single plan beside the occurrence when Repeat is turned on', () => {
    data = buildAppData({ plans: [11, 13].map(day => buildPlan({ date: toDate(day) })) });
    editFuture(11, changeRule({ untilDate: toDate(18) }));

    expect(listPlannedDays()).toEqual([11, 13, 13, 18]);
  });

  it('keeps a linked day when its weekday is removed', () => {
    data = upsertLinkedRecord(data, buildStudyRecord({ date: toDate(18), planId: getPlan(18).id }));
    editFuture(13, changeRule({ weekdays: [3] }));

    expect(listPlannedDays()).toEqual([4, 6, 11, 13, 18, 20, 27]);
  });

  it('leaves one 45-minute plan when a moved day is moved back and shortened in one save', () => {
    editOne(25, { date: toDate(26) });
    const changes = { date: toDate(25), plannedMinutes: 45 };
    data = applyPlanChanges(data, getPlan(26), changes, 'single');

    expect(listEditScopes(changes)).toEqual(['single']);
    expect(listDayPlans(25, 26)).toMatchObject([changes]);
  });

  it.each([
    [{ plannedMinutes: 45 }, [45, 45]],
    [changeRule({ untilDate: toDate(27) }), [60, 60]],
    [{ recurrence: null }, [60, 60]],
  ])(
    'keeps both plans of Wednesday after the change %j to the one moved there',
    (changes, expected) => {
      editOne(18, { date: toDate(20) });
      editFuture(20, changes);

      expect(listDayPlans(20).map(plan => plan.plannedMinutes)).toEqual(expected);
    },
  );

  it('changes only the end date for a new Until on a day with its own title', () => {
    editFuture(25, { startTime: '19:00' });
    editOne(20, { title: 'Quiz' });
    editOne(27, { plannedMinutes: 15 });
    const {
      plans,
      planSeries: [series],
    } = data;
    editFuture(20, changeRule({ untilDate: '2027-02-28' }));

    expect(data.plans).toEqual(plans);
    expect(data.planSeries).toEqual([{ ...series, untilDate: '2027-02-28' }]);
  });

  it('extends a series with its latest values', () => {
    editFuture(13, { plannedMinutes: 90, ...changeRule({ untilDate: toDate(18) }) });
    editFuture(6, changeRule({ untilDate: toDate(20) }));

    expect(listDayPlans(1, 31).map(plan => plan.plannedMinutes)).toEqual([60, 60, 60, 90, 90, 90]);
  });
});

describe('listEditEffects', () => {
  const listEffects = (day, changes) =>
    listEditEffects(data, data.planSeries[0], getPlan(day), changes);

  it('is empty if no later day has its own value of the changed field', () => {
    editOne(25, { title: 'Quiz' });

    expect(listEffects(20, { plannedMinutes: 45 })).toEqual([]);
  });

  it('names a day whose own value is overwritten', () => {
    editOne(25, { plannedMinutes: 15 });

    expect(listEffects(20, { plannedMinutes: 45 })).toEqual([
      { kind: 'overwritten', dates: [toDate(25)], isEndless: false },
    ]);
  });

  it('names the removed and the kept days of a shortened series', () => {
    editFuture(4, changeRule({ untilDate: toDate(27) }));
    editOne(25, { done: true });

    expect(listEffects(11, changeRule({ untilDate: toDate(18) }))).toEqual([
      { kind: 'removed', dates: [toDate(20), toDate(27)], isEndless: false },
      { kind: 'kept', dates: [toDate(25)], isEndless: false },
    ]);
  });

  it('marks a removal from an endless series as endless', () => {
    expect(listEffects(20, { recurrence: null })).toMatchObject([
      { kind: 'removed', isEndless: true },
    ]);
  });
});
