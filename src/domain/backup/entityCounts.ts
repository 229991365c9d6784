import { indexById, type Entity } from '../collections/entity';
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

export function countEntities(lists: Omit<EntityLists, 'testResults'>): EntityCounts {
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

export function hasEntities(counts: EntityCounts): boolean {
  return Object.values(counts).some(count => count > 0);
}

function subtractById<T extends Entity>(list: readonly T[], otherList: readonly T[]): T[] {
  const othersById = indexById(otherList);
  return list.filter(({ id }) => !othersById.has(id));
}

/** Counts the entities of `lists` that `otherLists` lacks. */
export function countMissingEntities(lists: EntityLists, otherLists: EntityLists): EntityCounts {
  return countEntities({
    records: subtractById(lists.records, otherLists.records),
    subjects: subtractById(lists.subjects, otherLists.subjects),
    books: subtractById(lists.books, otherLists.books),
    plans: subtractById(lists.plans, otherLists.plans),
    planSeries: subtractById(lists.planSeries, otherLists.planSeries),
    tests: subtractById(lists.tests, otherLists.tests),
    goals: subtractById(lists.goals, otherLists.goals),
  });
}
