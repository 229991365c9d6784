// Maps AppData to storage keys: one key per field, and `<field>/<YYYY-MM>` for monthly lists.
import { EMPTY_APP_DATA, type AppData } from '../domain/appData';
import { groupBy } from '../domain/collections/aggregate';
import { SCHEMA_VERSION, upgradeSnapshot } from '../domain/migrations/migrations';
import { decodeValue } from './storedValue';

const RECORDS_PREFIX = 'records/';
const PLANS_PREFIX = 'plans/';

export function toValuesByKey({
  records,
  plans,
  ...singleKeyFields
}: AppData): Map<string, unknown> {
  return new Map<string, unknown>([
    ...Object.entries(singleKeyFields),
    ...Object.entries(records).map(([month, list]) => [RECORDS_PREFIX + month, list] as const),
    ...Object.entries(plans).map(([month, list]) => [PLANS_PREFIX + month, list] as const),
  ]);
}

const SINGLE_KEYS = new Set(toValuesByKey(EMPTY_APP_DATA).keys());

function isDataKey(key: string): boolean {
  return SINGLE_KEYS.has(key) || key.startsWith(RECORDS_PREFIX) || key.startsWith(PLANS_PREFIX);
}

/** The inverse of `toValuesByKey`. The values of `entries` must be valid. */
function toAppData(entries: [string, unknown][]): AppData {
  const getMonthlyLists = (prefix: string) =>
    Object.fromEntries(
      entries
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, list]) => [key.slice(prefix.length), list]),
    );
  return {
    ...EMPTY_APP_DATA,
    ...Object.fromEntries(entries.filter(([key]) => SINGLE_KEYS.has(key))),
    records: getMonthlyLists(RECORDS_PREFIX) as AppData['records'],
    plans: getMonthlyLists(PLANS_PREFIX) as AppData['plans'],
  };
}

/**
 * Returns the valid data in the current version. `outdatedKeys` hold an earlier version.
 * @throws If any value, of a known key or not, has a newer version, or if a migration fails.
 */
export function decodeAppData(textByKey: ReadonlyMap<string, string>) {
  const storedValues = Array.from(textByKey, ([key, text]) => ({
    key,
    ...decodeValue(text),
  })).filter(({ key }) => isDataKey(key));
  const results = Array.from(
    groupBy(storedValues, value => value.schemaVersion),
    ([schemaVersion, values]) =>
      upgradeSnapshot(
        Object.fromEntries(values.map(({ key, data }) => [key, data])),
        schemaVersion,
      ),
  );
  return {
    data: toAppData(results.flatMap(({ snapshot }) => Object.entries(snapshot))),
    issues: results.flatMap(({ issues }) => issues),
    outdatedKeys: storedValues
      .filter(value => value.schemaVersion < SCHEMA_VERSION)
      .map(({ key }) => key),
  };
}
