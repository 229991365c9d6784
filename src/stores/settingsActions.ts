import type { Settings } from '../domain/settings/settings';
import type { AppStore } from './appStore';

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
