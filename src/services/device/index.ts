import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { findBestLanguageTag } from 'react-native-localize';
import type { Services } from '..';
import { DeviceTimePicker } from './DeviceTimePicker';
import { createDeviceLifecycle } from './deviceLifecycle';

/** Names the database file. Changing it makes existing data unreachable. */
const DATABASE_NAME = 'kotsulog';

export function createDeviceServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    lifecycle: createDeviceLifecycle(),
    deviceLocale: { findBestLanguage: languages => findBestLanguageTag(languages)?.languageTag },
    splashScreen: { hideSplash: () => BootSplash.hide({ fade: true }) },
    TimePicker: DeviceTimePicker,
  };
}
