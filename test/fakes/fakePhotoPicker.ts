export const FAKE_PHOTOS = {
  camera: { uri: 'file:///tmp/camera.jpg', base64: 'Y2FtZXJh' },
  library: { uri: 'file:///tmp/library.jpg', base64: 'bGlicmFyeQ==' },
};

export function createFakePhotoPicker() {
  /** The outcome for each source: `picked`, `cancelled`, `denied` or `failed`. */
  const outcomes = { camera: 'picked', library: 'picked' };

  return {
    outcomes,
    async pickPhoto(source) {
      const status = outcomes[source];
      if (status === 'failed') {
        throw new Error(`pickPhoto rejected because outcomes.${source} is "failed"`);
      }
      return status === 'picked' ? { status, photo: FAKE_PHOTOS[source] } : { status };
    },
  };
}
