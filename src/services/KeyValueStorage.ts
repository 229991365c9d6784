export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. Android cannot read back a value over about 2 MB. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
