import BootSplash from 'react-native-bootsplash';
import { findBestLanguageTag, getCountry, uses24HourClock } from 'react-native-localize';
import type { Services } from '..';
import { DeviceTimePicker } from './DeviceTimePicker';
import { createDeviceAdSlot } from './deviceAdSlot';
import { createDeviceBilling } from './deviceBilling';
import { createDeviceCoverStorage } from './deviceCoverStorage';
import { createDeviceFileExchange } from './deviceFileExchange';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceKeepAwake } from './deviceKeepAwake';
import { createDeviceLifecycle } from './deviceLifecycle';
import { createDeviceNotifier } from './deviceNotifier';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { createDeviceStorage } from './deviceStorage';
import { createDeviceUndoStorage } from './deviceUndoStorage';
import { createDeviceViewCapture } from './deviceViewCapture';

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    lifecycle: createDeviceLifecycle(),
    deviceLocale: {
      findBestLanguage: languages => findBestLanguageTag(languages)?.languageTag,
      getRegion: getCountry,
      uses24HourClock,
    },
    splashScreen: { hideSplash: () => BootSplash.hide({ fade: true }) },
    notifier: createDeviceNotifier(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    coverStorage: createDeviceCoverStorage(),
    photoPicker: createDevicePhotoPicker(),
    billing: createDeviceBilling(),
    adSlot: createDeviceAdSlot(),
    fileExchange: createDeviceFileExchange(),
    undoStorage: createDeviceUndoStorage(),
    viewCapture: createDeviceViewCapture(),
    TimePicker: DeviceTimePicker,
  };
}
