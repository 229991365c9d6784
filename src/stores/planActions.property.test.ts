import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { buildAppData, buildStudyRecord } from '../../test/builders';
import { buildPlan, buildPlanSeries } from '../../test/builders/plans';
import { findById } from '../domain/collections/entity';
import { findItem, listAllItems } from '../domain/collections/monthlyLists';
import { listDates } from '../domain/dates/dateRange';
import { listEditEffects } from '../domain/plans/editEffects';
import { listEditScopes } from '../domain/plans/planChanges';
import { getLinkedMinutes, listPlans } from '../domain/plans/planStatus';
import { deletePlan, savePlanChanges, updatePlan } from './planActions';
import { saveRecord } from './recordActions';

/** Short, so that operations collide, and across a month boundary. */
const RANGE = { startDate: '2027-01-28', endDate: '2027-02-04' };

const templateChanges = {
  subjectId: fc.constantFrom('math', 'english'),
  plannedMinutes: fc.constantFrom(45, 90),
};
const recurrenceArbitrary = fc.record({
  rule: fc.constantFrom('daily', 'weekly'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  untilDate: fc.option(fc.constantFrom(...listDates(RANGE))),
});

const operationArbitrary = fc.record({
  kind: fc.constantFrom('markDone', 'link', 'link', 'edit', 'edit', 'edit', 'delete'),
  planIndex: fc.nat(20),
  // The form rejects a new date together with a new rule.
  changes: fc.oneof(
    fc.record(
      { ...templateChanges, date: fc.constantFrom(...listDates(RANGE)) },
      { requiredKeys: [] },
    ),
    fc.record(
      { ...templateChanges, recurrence: fc.option(recurrenceArbitrary) },
      { requiredKeys: [] },
    ),
  ),
  scopeIndex: fc.constantFrom(0, -1),
  deleteScope: fc.constantFrom('single', 'future', 'series'),
});

function applyOperation(store, plan, { kind, changes, scopeIndex, deleteScope }) {
  const { date, subjectId } = plan;

  if (kind === 'markDone') {
    updatePlan(store, plan, { done: !plan.done });
  } else if (kind === 'link') {
    saveRecord(store, buildStudyRecord({ date, subjectId, planId: plan.id }));
  } else if (kind === 'delete') {
    deletePlan(store, plan, deleteScope);
  } else {
    savePlanChanges(store, plan, changes, listEditScopes(changes).at(scopeIndex));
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
          const previousData = store.getState();
          const plan = plans[operation.planIndex % plans.length];
          applyOperation(store, plan, operation);
          assertInvariant(store.getState(), { previousData, plan, ...operation });
        }
      }
    }),
    { numRuns: 200 },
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

describe('no edit', () => {
  /** Asserts that each edit keeps the other plans that satisfy `isSelected`, in or out of a series. */
  function assertUnchanged(isSelected) {
    assertAfterEachOperation((editedData, { previousData, plan, kind }) => {
      const indexSelectedPlans = data =>
        Object.fromEntries(
          listPlans(data, RANGE)
            .filter(other => other.id !== plan.id && isSelected(other, plan, data))
            .map(other => [other.id, { ...other, seriesId: null }]),
        );

      if (kind === 'edit' && plan.seriesId !== null) {
        expect(indexSelectedPlans(editedData)).toEqual(indexSelectedPlans(previousData));
      }
    });
  }

  it('changes another, earlier occurrence', () => {
    assertUnchanged((other, plan) => other.date < plan.date);
  });

  it('removes or changes another plan that is done or linked', () => {
    assertUnchanged((other, _plan, data) => other.done || getLinkedMinutes(data, other) > 0);
  });

  it('removes a date that its dialog does not name', () => {
    assertAfterEachOperation((data, { previousData, plan, kind, changes }) => {
      const series = findById(previousData.planSeries, plan.seriesId);
      if (kind === 'edit' && series) {
        const editedPlans = listPlans(data, RANGE);
        const removedDates = listPlans(previousData, RANGE)
          .filter(({ id }) => !findById(editedPlans, id))
          .map(({ date }) => date);
        const namedDates = listEditEffects(previousData, series, plan, changes)
          .filter(effect => effect.kind === 'removed')
          .flatMap(({ dates }) => dates);

        expect(namedDates).toEqual(expect.arrayContaining(removedDates));
      }
    });
  });

  it('removes the edited occurrence if it is done or linked', () => {
    assertAfterEachOperation((data, { previousData, plan, kind }) => {
      const hasProgress = plan.done || getLinkedMinutes(previousData, plan) > 0;
      const isRemoved = kind === 'edit' && plan.seriesId !== null && !findItem(data.plans, plan.id);

      expect(hasProgress && isRemoved).toBe(false);
    });
  });
});
