// The browser's Cache Storage stands in for the document directory.

const openCache = () => caches.open('documents');
const toRequestUrl = (path) => `${window.location.origin}/documents/${path}`;
const readBlob = async (uri) => (await fetch(uri)).blob();

/** The file name of each temporary blob URL. */
export const previewFileNames = new Map();

function createNamedUrl(blob, name) {
  const uri = URL.createObjectURL(blob);
  previewFileNames.set(uri, name);
  return uri;
}

async function importFile(sourceUri, path) {
  await (await openCache()).put(toRequestUrl(path), new Response(await readBlob(sourceUri)));
}

export const previewFiles = {
  importFile,
  download: importFile,

  async getUri(path) {
    const response = await (await openCache()).match(toRequestUrl(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  remove: async (path) => (await openCache()).delete(toRequestUrl(path)),

  async removeDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      url.startsWith(toRequestUrl(`${path}/`)),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  async removeTemporaryFiles() {
    previewFileNames.forEach((name, uri) => URL.revokeObjectURL(uri));
    previewFileNames.clear();
  },

  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return reader.result.split(',')[1];
  },

  async writeTemporaryFile(name, content, encoding) {
    return createNamedUrl(
      encoding === 'base64' ? await readBlob(`data:;base64,${content}`) : new Blob([content]),
      name,
    );
  },

  copyToTemporaryFile: async (uri, name) => createNamedUrl(await readBlob(uri), name),
};
