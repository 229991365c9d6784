import { normalizeText } from '../input/textInput';

// An id tells which import created its entity, so an import can be undone at any later time.

const PREFIX = 'import:';
/** Their product is a safe integer. The modulus is the largest prime below 2^36. */
const HASH_BASE = 65_599;
const HASH_MODULUS = 68_719_476_731;

export function createRecordId(importedAtMs: number, index: number): string {
  return `${PREFIX}${importedAtMs}:${index}`;
}

/** The same `sourceName` gives the same id, which finds its subject even if that was shortened or renamed. */
export function createSubjectId(sourceName: string): string {
  const hash = normalizeText(sourceName)
    .split('')
    .reduce((sum, character) => (sum * HASH_BASE + character.charCodeAt(0)) % HASH_MODULUS, 0);
  return PREFIX + hash.toString(36);
}

export function isImportedId(id: string): boolean {
  return id.startsWith(PREFIX);
}

/** The inverse of `createRecordId`. Returns null for the id of any other record. */
export function getImportedAtMs(recordId: string): number | null {
  return isImportedId(recordId) ? parseInt(recordId.slice(PREFIX.length), 10) : null;
}
