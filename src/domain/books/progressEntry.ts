import { z } from 'zod';

const unitSchema = z.int().min(1);

/** A record's work in a book, as the student stated it. `startUnit` and `endUnit` are inclusive. */
export const progressEntrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), unitCount: unitSchema }),
  z.object({ kind: z.literal('upTo'), endUnit: unitSchema }),
  z.object({ kind: z.literal('range'), startUnit: unitSchema, endUnit: unitSchema }),
]);

export type ProgressEntry = z.infer<typeof progressEntrySchema>;
export type EntryKind = ProgressEntry['kind'];

/** Appends `added` to `entries`. Consecutive amounts become one, which covers the same units. */
export function appendEntries(
  entries: readonly ProgressEntry[],
  added: readonly ProgressEntry[],
): ProgressEntry[] {
  const [last, next] = [entries.at(-1), added[0]];
  return last?.kind === 'amount' && next?.kind === 'amount'
    ? [
        ...entries.slice(0, -1),
        { kind: 'amount', unitCount: last.unitCount + next.unitCount },
        ...added.slice(1),
      ]
    : [...entries, ...added];
}
