import { createId } from '../../src/domain/collections/entity';

export function buildGoalRule(overrides = {}) {
  return {
    effectiveDate: '2020-01-01',
    targetMinutes: 60,
    weekdayTargets: [],
    paused: false,
    suspended: false,
    ...overrides,
  };
}

/** By default: 60 minutes a day, over all subjects. */
export function buildMinutesGoal({ targetMinutes = 60, active = true, ...overrides } = {}) {
  const rules = [buildGoalRule({ targetMinutes, paused: !active })];
  return { id: createId(), kind: 'dailyMinutes', subjectId: null, rules, ...overrides };
}

/** By default, 38 days after TODAY. */
export function buildDatedGoal(overrides = {}) {
  return {
    id: createId(),
    kind: 'dated',
    subjectId: null,
    label: 'Entrance exam',
    targetDate: '2027-02-15',
    active: true,
    ...overrides,
  };
}
