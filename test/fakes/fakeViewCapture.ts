export const FAKE_IMAGE = 'aW1hZ2U=';

export function createFakeViewCapture() {
  return { captureView: async () => FAKE_IMAGE };
}
