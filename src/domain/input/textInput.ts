import { z } from 'zod';

/** Returns a comparison key for `text` that ignores case, character width and surrounding spaces. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Counts code points, as the schemas' length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A text field whose trimmed value must satisfy `valueSchema`; every failure reports `message`. */
export function createTextInputSchema(valueSchema: z.ZodType<string>, message: string) {
  return z
    .string()
    .trim()
    .refine(text => valueSchema.safeParse(text).success, message);
}
