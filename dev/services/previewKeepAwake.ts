import type { KeepAwake } from '../../src/services/KeepAwake';
import { logAlert } from './alertLog';

export function createPreviewKeepAwake(): KeepAwake {
  let wasEnabled = false;

  return {
    setKeepAwake(isEnabled) {
      if (isEnabled !== wasEnabled) {
        logAlert(`Keep awake: ${isEnabled ? 'on' : 'off'}`);
      }
      wasEnabled = isEnabled;
    },
  };
}
