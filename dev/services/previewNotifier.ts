import type { Notifier } from '../../src/services/Notifier';

export function createPreviewNotifier() {
  return {} as Notifier;
}
