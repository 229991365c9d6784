import { useAppData, useAppStore } from '../context/StoreContext';
import type { Settings } from '../domain/settings/settings';
import { updateSettings } from '../stores/settingsActions';

/** Returns the `value` and `onChange` props that bind a control to the setting `key`. */
export function useSettingProps<Key extends keyof Settings>(key: Key) {
  const store = useAppStore();

  return {
    value: useAppData(data => data.settings[key]),
    onChange: (value: Settings[Key]) => updateSettings(store, { [key]: value }),
  };
}
