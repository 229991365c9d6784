import { z } from 'zod';
import { parseJson } from '../domain/input/jsonInput';
import { SCHEMA_VERSION } from '../domain/migrations/migrations';

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown().optional() });

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion (${schemaVersion}) is greater than SCHEMA_VERSION (${SCHEMA_VERSION})`);
  }
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/**
 * `data` is undefined if `text` is not an envelope.
 * @throws NewerSchemaError if a later release wrote `text`.
 */
export function decodeValue(text: string): z.infer<typeof envelopeSchema> {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data ?? {
    schemaVersion: SCHEMA_VERSION,
  };
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(envelope.schemaVersion);
  }
  return envelope;
}
