import { z } from 'zod';

/** Returns a comparison key for `text` that ignores case, character width and surrounding spaces. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Spaces, control and zero-width characters, variation selectors, and the Hangul and Braille blanks. */
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Removes surrounding spaces. Text with no visible character becomes empty. */
export function trimText(text: string): string {
  return INVISIBLE_TEXT.test(text) ? '' : text.trim();
}

/** Counts code points, as the schemas' length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A text field whose trimmed value must satisfy `valueSchema`; every failure reports `message`. */
export function createTextInputSchema(valueSchema: z.ZodType<string>, message: string) {
  return z
    .string()
    .overwrite(trimText)
    .refine(text => valueSchema.safeParse(text).success, message);
}
