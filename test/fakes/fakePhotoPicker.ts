/** The base64 content that each source returns. */
export const FAKE_PHOTOS = { camera: 'Y2FtZXJh', library: 'bGlicmFyeQ==' };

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
      return status === 'picked' ? { status, base64: FAKE_PHOTOS[source] } : { status };
    },
  };
}
