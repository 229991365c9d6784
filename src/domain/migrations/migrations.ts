import type { Snapshot } from './snapshot';
import {
  CURRENT_SCHEMAS,
  formatIssues,
  validateSnapshot,
  type FieldSchemas,
  type ValidationIssue,
} from './validation';
import { VERSION_1_SCHEMAS } from './version1Schemas';
import { migrateToVersion2 } from './version2';

/** The version of the entity schemas. Every stored value and every backup file carries it. */
export const SCHEMA_VERSION = 2;

interface Migration {
  toVersion: number;
  /** The previous version's schema of each field that this step changes. */
  sourceSchemas: Partial<FieldSchemas>;
  /** Receives only data that is valid in the previous version. */
  migrateData(snapshot: Snapshot): Snapshot;
}

/** In ascending order. Storage and backups share it. */
export const MIGRATIONS: readonly Migration[] = [
  { toVersion: 2, sourceSchemas: VERSION_1_SCHEMAS, migrateData: migrateToVersion2 },
];

/**
 * Returns the valid part of `rawSnapshot` in the current version, and the issues of the part that
 * was already invalid in `schemaVersion`.
 * @throws If a step throws, or turns valid data into invalid data.
 */
export function upgradeSnapshot(
  rawSnapshot: Snapshot,
  schemaVersion: number,
): { snapshot: Snapshot; issues: ValidationIssue[] } {
  const steps = MIGRATIONS.filter(({ toVersion }) => toVersion > schemaVersion);
  const schemas = steps.reduceRight(
    (later, step) => ({ ...later, ...step.sourceSchemas }),
    CURRENT_SCHEMAS,
  );
  const source = validateSnapshot(rawSnapshot, schemas);
  if (steps.length === 0) {
    return source;
  }

  const migratedSnapshot = steps.reduce<Snapshot>(
    (snapshot, step) => step.migrateData(snapshot),
    source.snapshot,
  );
  const { snapshot, issues } = validateSnapshot(migratedSnapshot, CURRENT_SCHEMAS);
  if (issues.length > 0) {
    throw new Error(
      `Migrating from schemaVersion ${schemaVersion} invalidated data:\n${formatIssues(issues)}`,
    );
  }
  return { snapshot, issues: source.issues };
}
