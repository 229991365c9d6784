import { z } from 'zod';
import { parseJson } from '../domain/input/jsonInput';
import { SCHEMA_VERSION } from '../domain/schemaVersion';

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown().optional() });

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion (${schemaVersion}) is greater than SCHEMA_VERSION (${SCHEMA_VERSION})`);
  }
}

export interface DecodeResult<T> {
  value: T;
  /** True if some or all of the stored text is missing from `value`. */
  isCorrupted: boolean;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/**
 * Returns the envelope's `data`, or undefined if `text` is not an envelope.
 * @throws NewerSchemaError if a later release wrote `text`.
 */
function unwrapEnvelope(text: string): unknown {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(envelope.schemaVersion);
  }
  return envelope?.data;
}

export function decodeValue<T>(
  text: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): DecodeResult<T> {
  const result = schema.safeParse(unwrapEnvelope(text));
  return { value: result.success ? result.data : defaultValue, isCorrupted: !result.success };
}

/** Validates each item separately, so that an invalid item does not discard the others. */
export function decodeList<T>(text: string, itemSchema: z.ZodType<T>): DecodeResult<readonly T[]> {
  const items = unwrapEnvelope(text);
  if (!Array.isArray(items)) {
    return { value: [], isCorrupted: true };
  }
  const value = items
    .map(item => itemSchema.safeParse(item).data)
    .filter(item => item !== undefined);
  return { value, isCorrupted: value.length < items.length };
}
