import { z } from 'zod';

const unitSchema = z.int().min(1);

/** A record's work in a book, as the student stated it. `startUnit` and `endUnit` are inclusive. */
export const progressEntrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), unitCount: unitSchema }),
  z.object({ kind: z.literal('upTo'), endUnit: unitSchema }),
  z.object({ kind: z.literal('range'), startUnit: unitSchema, endUnit: unitSchema }),
]);

export type ProgressEntry = z.infer<typeof progressEntrySchema>;

export function toAmountEntries(unitCount: number | null): ProgressEntry[] {
  return unitCount ? [{ kind: 'amount', unitCount }] : [];
}

export function sumAmounts(entries: readonly ProgressEntry[]): number {
  return entries.reduce((sum, entry) => sum + (entry.kind === 'amount' ? entry.unitCount : 0), 0);
}
