import { z } from 'zod';

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
// A Japanese keyboard types 。 and 、 on the period and comma keys.
const DECIMAL_SEPARATOR = /[,。、]/;

/**
 * Parses typed `text`, accepting full-width digits, surrounding spaces, a decimal comma (`57,3`)
 * and thousands separators (`1,200`). Returns NaN for anything else.
 */
export function parseNumberInput(text: string): number {
  const normalized = text.normalize('NFKC').trim();
  const canonical = GROUPED_NUMBER.test(normalized)
    ? normalized.replace(/,/g, '')
    : normalized.replace(DECIMAL_SEPARATOR, '.');
  return DECIMAL_NUMBER.test(canonical) ? Number(canonical) : NaN;
}

/** A text field whose parsed value must satisfy `valueSchema`; every failure reports `message`. */
export function createNumberInputSchema(valueSchema: z.ZodType<number>, message: string) {
  return z
    .string()
    .transform(parseNumberInput)
    .refine(value => valueSchema.safeParse(value).success, message);
}

/** As `createNumberInputSchema`, but blank text parses to null. */
export function createOptionalNumberInputSchema(
  valueSchema: z.ZodType<number | null>,
  message: string,
) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : parseNumberInput(text)))
    .refine(value => value === null || valueSchema.safeParse(value).success, message);
}

export function toNumberInput(value: number | null | undefined): string {
  return String(value ?? '');
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
