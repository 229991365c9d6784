import type { Services } from '../../src/services';
import { PreviewTimePicker } from './PreviewTimePicker';
import { createPreviewAdSlot, getAdParameter } from './previewAdSlot';
import { createPreviewBilling } from './previewBilling';
import { createPreviewCoverStorage } from './previewCoverStorage';
import { createPreviewFileExchange } from './previewFileExchange';
import { createPreviewHaptics } from './previewHaptics';
import { createPreviewKeepAwake } from './previewKeepAwake';
import { createPreviewLifecycle } from './previewLifecycle';
import { createPreviewLocale } from './previewLocale';
import { createPreviewNotifier } from './previewNotifier';
import { createPreviewPhotoPicker } from './previewPhotoPicker';
import { createPreviewStorage } from './previewStorage';

export function createPreviewServices() {
  return {
    storage: createPreviewStorage(),
    lifecycle: createPreviewLifecycle(),
    deviceLocale: createPreviewLocale(navigator.language),
    // The preview has no splash screen.
    splashScreen: { hideSplash: async () => {} },
    notifier: createPreviewNotifier(),
    haptics: createPreviewHaptics(),
    keepAwake: createPreviewKeepAwake(),
    coverStorage: createPreviewCoverStorage(),
    photoPicker: createPreviewPhotoPicker(),
    billing: createPreviewBilling(),
    adSlot: createPreviewAdSlot(getAdParameter()),
    fileExchange: createPreviewFileExchange(),
    TimePicker: PreviewTimePicker,
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
