import type { EntityLists } from './backup';

/** In display order. */
export const COUNTED_ENTITIES = [
  'records',
  'subjects',
  'books',
  'plans',
  'tests',
  'goals',
] as const;

export type EntityCounts = Record<(typeof COUNTED_ENTITIES)[number], number>;

export function countEntities(lists: EntityLists): EntityCounts {
  return {
    records: lists.records.length,
    subjects: lists.subjects.length,
    books: lists.books.length,
    // A series counts once, however many of its occurrences are stored.
    plans: lists.planSeries.length + lists.plans.filter(plan => plan.seriesId === null).length,
    tests: lists.tests.length,
    goals: lists.goals.length,
  };
}
