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
import { createPreviewUndoStorage } from './previewUndoStorage';
import { createPreviewViewCapture } from './previewViewCapture';

export function createPreviewServices() {
  return {
    storage: createPreviewStorage(),
    lifecycle: createPreviewLifecycle(),
    deviceLocale: createPreviewLocale(
      navigator.language,
      new URLSearchParams(location.search).get('clock') !== '12',
    ),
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
    undoStorage: createPreviewUndoStorage(),
    viewCapture: createPreviewViewCapture(),
    TimePicker: PreviewTimePicker,
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
