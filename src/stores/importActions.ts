import { addImport, removeImport } from '../domain/import/importHistory';
import type { ImportEntry } from '../domain/import/importPreview';
import type { AppStore } from './appStore';
import { applyProgressEdit } from './bookActions';

/** Adds `entries` and their new subjects in one transaction. `importedAtMs` identifies the import. */
export function importEntries(
  store: AppStore,
  entries: readonly ImportEntry[],
  importedAtMs: number,
): void {
  store.setState(data => addImport(data, entries, importedAtMs));
}

export function undoImport(store: AppStore, importedAtMs: number): void {
  applyProgressEdit(store, data => removeImport(data, importedAtMs));
}
