import type { AppData } from '../appData';

export type FieldName = keyof AppData;

/**
 * The JSON of storage or of a backup. A key is a field name, or `<field name>/<part>` for a part of
 * a list, such as a month.
 */
export type Snapshot = Readonly<Record<string, unknown>>;

export function getFieldName(key: string): string {
  return key.replace(/\/.*/, '');
}
