import type { Notifier } from '../Notifier';

export function createDeviceNotifier() {
  return {} as Notifier;
}
