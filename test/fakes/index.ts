import { createFakeBilling } from '../../dev/services/fakeBilling';
import { createPreviewAdSlot } from '../../dev/services/previewAdSlot';
import { createPreviewLocale } from '../../dev/services/previewLocale';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeCoverStorage } from './fakeCoverStorage';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeStorage } from './fakeStorage';
import { createFakeUndoStorage } from './fakeUndoStorage';
import { createFakeViewCapture } from './fakeViewCapture';

export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    lifecycle: createFakeLifecycle(),
    deviceLocale: createPreviewLocale('en-US'),
    splashScreen: { hideSplash: jest.fn(async () => {}) },
    notifier: createFakeNotifier(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    coverStorage: createFakeCoverStorage(),
    photoPicker: createFakePhotoPicker(),
    billing: createFakeBilling(),
    adSlot: createPreviewAdSlot(),
    fileExchange: createFakeFileExchange(),
    undoStorage: createFakeUndoStorage(),
    viewCapture: createFakeViewCapture(),
    TimePicker: FakeTimePicker,
  };
}
