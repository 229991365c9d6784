// Hermes has no crypto.getRandomValues, and an id needs to be unique, not unpredictable.
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';

export interface Entity {
  id: string;
}

export const idSchema = z.string().min(1);

export function createId(): string {
  return nanoid(16);
}

export function findById<T extends Entity>(
  list: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return list.find(entity => entity.id === id);
}

/** The key type includes null, so that an optional reference can be looked up as it is. */
export function indexById<T extends Entity>(list: readonly T[]): ReadonlyMap<string | null, T> {
  return new Map(list.map(entity => [entity.id, entity]));
}

/** Replaces the element with the id of `entity` at its index, or appends `entity`. */
export function upsertById<T extends Entity>(list: readonly T[], entity: T): T[] {
  return findById(list, entity.id)
    ? list.map(existing => (existing.id === entity.id ? entity : existing))
    : [...list, entity];
}

export function removeById<T extends Entity>(list: readonly T[], id: string): T[] {
  return list.filter(entity => entity.id !== id);
}

/**
 * Returns the fields of `edited` that differ from `original`. An editor applies only these to the
 * stored entity, so that it undoes no change made while it was open.
 */
export function getChangedFields<T extends object>(original: T, edited: T): Partial<T> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field as keyof T]),
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}

export function hasChangedFields<T extends object>(original: T, edited: T): boolean {
  return Object.keys(getChangedFields(original, edited)).length > 0;
}
