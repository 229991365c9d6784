import type { Services } from '../../src/services';
import { PreviewTimePicker } from './PreviewTimePicker';
import { createPreviewLifecycle } from './previewLifecycle';
import { createPreviewLocale } from './previewLocale';
import { createPreviewStorage } from './previewStorage';

export function createPreviewServices() {
  return {
    storage: createPreviewStorage(),
    lifecycle: createPreviewLifecycle(),
    deviceLocale: createPreviewLocale(navigator.language),
    // The preview has no splash screen.
    splashScreen: { hideSplash: async () => {} },
    TimePicker: PreviewTimePicker,
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
