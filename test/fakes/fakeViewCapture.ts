export const FAKE_IMAGE = 'aW1hZ2U=';

export function createFakeViewCapture() {
  const viewCapture = {
    shouldFail: false,
    async captureView(view) {
      if (viewCapture.shouldFail) {
        throw new Error('captureView rejected because shouldFail is true');
      }
      if (view.props.collapsable !== false) {
        throw new Error('view must have collapsable={false}, or it may have no native view');
      }
      return FAKE_IMAGE;
    },
  };
  return viewCapture;
}
