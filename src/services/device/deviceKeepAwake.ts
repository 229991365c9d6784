import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  return { setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()) };
}
