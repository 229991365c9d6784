import type { AppLifecycle } from './AppLifecycle';
import type { DeviceLocale } from './DeviceLocale';
import type { KeyValueStorage } from './KeyValueStorage';
import type { SplashScreen } from './SplashScreen';
import type { TimePicker } from './TimePicker';

/** Everything that the app needs from its platform. Each entry point passes its own to `App`. */
export interface Services {
  storage: KeyValueStorage;
  lifecycle: AppLifecycle;
  deviceLocale: DeviceLocale;
  splashScreen: SplashScreen;
  TimePicker: TimePicker;
}
