import { createId } from '../../src/domain/collections/entity';

/** By default: 60 minutes a day, over all subjects. */
export function buildMinutesGoal(overrides = {}) {
  return {
    id: createId(),
    kind: 'dailyMinutes',
    subjectId: null,
    targetMinutes: 60,
    label: '',
    targetDate: null,
    active: true,
    ...overrides,
  };
}

/** By default, 38 days after TODAY. */
export function buildDatedGoal(overrides = {}) {
  return buildMinutesGoal({
    kind: 'dated',
    targetMinutes: null,
    label: 'Entrance exam',
    targetDate: '2027-02-15',
    ...overrides,
  });
}
