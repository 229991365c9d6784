/** The version of the entity schemas. Every stored value and every backup file carries it. */
export const SCHEMA_VERSION = 1;
