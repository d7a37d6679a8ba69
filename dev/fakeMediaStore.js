const SLOW_DELAY_MS = 5000;
const getPath = (key) => `fake-media-store/${key}`;

/**
 * A MediaStore in the device's document directory, following `settings.mediaMode`. A seeded key
 * that ends in `sample-<name>` is served from `getSampleUrl(name)`.
 */
export function createFakeMediaStore({ files, settings, getSampleUrl }) {
  async function simulateNetwork() {
    const { isOffline, mediaMode } = settings.getState();
    if (isOffline || mediaMode === 'failing') throw new Error('Fake media store is unreachable');
    if (mediaMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  return {
    async put(key, { uri }) {
      await simulateNetwork();
      if (settings.getState().mediaMode === 'refusing')
        throw Object.assign(new Error(`Refused key ${key}`), { code: 'refused' });
      await files.importFile(uri, getPath(key));
    },

    async getUrl(key) {
      await simulateNetwork();
      const sampleName = key.match(/\/sample-([^/]+)$/)?.[1];
      const url = sampleName ? getSampleUrl(sampleName) : await files.getUri(getPath(key));
      if (!url) throw new Error(`No media for key ${key}`);
      return url;
    },

    async remove(key) {
      await simulateNetwork();
      await files.remove(getPath(key));
    },
  };
}
