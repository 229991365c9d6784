import type { AdSlot } from './AdSlot';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { CoverStorage } from './CoverStorage';
import type { DeviceLocale } from './DeviceLocale';
import type { FileExchange } from './FileExchange';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { SplashScreen } from './SplashScreen';
import type { TimePicker } from './TimePicker';
import type { UndoStorage } from './UndoStorage';
import type { ViewCapture } from './ViewCapture';

/** Everything that the app needs from its platform. Each entry point passes its own to `App`. */
export interface Services {
  storage: KeyValueStorage;
  lifecycle: AppLifecycle;
  deviceLocale: DeviceLocale;
  splashScreen: SplashScreen;
  notifier: Notifier;
  haptics: Haptics;
  keepAwake: KeepAwake;
  coverStorage: CoverStorage;
  photoPicker: PhotoPicker;
  billing: Billing;
  adSlot: AdSlot;
  fileExchange: FileExchange;
  undoStorage: UndoStorage;
  viewCapture: ViewCapture;
  TimePicker: TimePicker;
}
