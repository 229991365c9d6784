import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { buildAppData, buildStudyRecord } from '../../test/builders';
import { buildPlan, buildPlanFormValues, buildPlanSeries } from '../../test/builders/plans';
import { findItem, listAllItems } from '../domain/collections/monthlyLists';
import { listDates } from '../domain/dates/dateRange';
import { addDays } from '../domain/dates/localDate';
import { listPlans } from '../domain/plans/planStatus';
import { deletePlan, savePlanEdit, updatePlan } from './planActions';
import { saveRecord } from './recordActions';

/** Short, so that operations collide, and across a month boundary. */
const RANGE = { startDate: '2027-01-28', endDate: '2027-02-04' };

const operationArbitrary = fc.record({
  kind: fc.constantFrom('tick', 'link', 'link', 'edit', 'edit', 'edit', 'delete'),
  planIndex: fc.nat(20),
  changes: fc.record(
    { date: fc.constantFrom(...listDates(RANGE)), subjectId: fc.constantFrom('math', 'english') },
    { requiredKeys: [] },
  ),
  appliesChanges: fc.boolean(),
  editScope: fc.constantFrom('single', 'future'),
  deleteScope: fc.constantFrom('single', 'future', 'series'),
  rule: fc.constantFrom('daily', 'weekly', null),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  untilDayCount: fc.option(fc.nat(7)),
});

function applyOperation(store, plan, operation) {
  const { kind, rule, weekdays, untilDayCount } = operation;
  const editedPlan = operation.appliesChanges ? { ...plan, ...operation.changes } : plan;
  const { date, subjectId } = editedPlan;

  if (kind === 'tick') {
    updatePlan(store, plan, { done: !plan.done });
  } else if (kind === 'link') {
    saveRecord(store, buildStudyRecord({ date, subjectId, planId: plan.id }));
  } else if (kind === 'delete') {
    deletePlan(store, plan, operation.deleteScope);
  } else {
    const untilDate = untilDayCount === null ? null : addDays(date, untilDayCount);
    const values = buildPlanFormValues(editedPlan, rule && { rule, weekdays, untilDate });
    savePlanEdit(store, plan, values, operation.editScope);
  }
}

function assertAfterEachOperation(assertInvariant) {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 10, maxLength: 30 });
  fc.assert(
    fc.property(operationsArbitrary, operations => {
      const store = createStore(() =>
        buildAppData({
          plans: [buildPlan({ date: RANGE.startDate })],
          planSeries: [buildPlanSeries({ startDate: RANGE.startDate })],
        }),
      );
      for (const operation of operations) {
        const plans = listPlans(store.getState(), RANGE);
        if (plans.length > 0) {
          applyOperation(store, plans[operation.planIndex % plans.length], operation);
          assertInvariant(store.getState());
        }
      }
    }),
    { numRuns: 300 },
  );
}

describe('after any sequence of edits and deletes', () => {
  it('no occurrence appears twice', () => {
    assertAfterEachOperation(data => {
      const planIds = listPlans(data, RANGE).map(plan => plan.id);

      expect(planIds).toEqual([...new Set(planIds)]);
    });
  });

  it('each linked record points to a stored plan with its date and subject', () => {
    assertAfterEachOperation(data => {
      const linkedRecords = listAllItems(data.records).filter(record => record.planId !== null);

      for (const { planId, date, subjectId } of linkedRecords) {
        expect(findItem(data.plans, planId)).toMatchObject({ date, subjectId });
      }
    });
  });

  it('no plan points to a missing series', () => {
    assertAfterEachOperation(data => {
      const seriesIds = [null, ...data.planSeries.map(series => series.id)];

      expect(listAllItems(data.plans).filter(plan => !seriesIds.includes(plan.seriesId))).toEqual(
        [],
      );
    });
  });
});
