import { createPreviewLocale } from '../../dev/services/previewLocale';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeStorage } from './fakeStorage';

export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    lifecycle: createFakeLifecycle(),
    deviceLocale: createPreviewLocale('en-US'),
    splashScreen: { hideSplash: jest.fn(async () => {}) },
    TimePicker: FakeTimePicker,
  };
}
