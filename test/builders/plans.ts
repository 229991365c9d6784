import { createId } from '../../src/domain/collections/entity';
import { MATH, TODAY } from '.';

const PLAN_TEMPLATE = {
  subjectId: MATH.id,
  bookId: null,
  startTime: null,
  plannedMinutes: 60,
  reminderOffsetMin: null,
};

export function buildPlan(overrides = {}) {
  return {
    ...PLAN_TEMPLATE,
    id: createId(),
    title: 'Integrals',
    date: TODAY,
    seriesId: null,
    done: false,
    remainderPlanId: null,
    ...overrides,
  };
}

/** An endless daily series from Monday 2027-01-04. Its occurrence ids read `drills@2027-01-04`. */
export function buildPlanSeries(overrides = {}) {
  return {
    ...PLAN_TEMPLATE,
    id: 'drills',
    title: 'Drills',
    rule: 'daily',
    weekdays: [],
    startDate: '2027-01-04',
    untilDate: null,
    exceptions: [],
    earlierVersions: [],
    ...overrides,
  };
}
