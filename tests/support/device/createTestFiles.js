/** A `files` adapter over `contents`, a Map of Buffers by URI. */
export function createTestFiles(contents = new Map()) {
  const toUri = (path) => `file:///documents/${path}`;

  function readContent(uri) {
    if (!contents.has(uri)) throw new Error(`No file at ${uri}`);
    return contents.get(uri);
  }

  async function writeTemporaryFile(name, content, encoding) {
    const uri = `file:///cache/${contents.size}/${name}`;
    contents.set(uri, Buffer.from(content, encoding));
    return uri;
  }

  const removeUnder = async (prefix) =>
    [...contents.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .forEach((uri) => contents.delete(uri));
  const importFile = async (sourceUri, path) =>
    void contents.set(toUri(path), readContent(sourceUri));

  return {
    contents,
    importFile,
    download: importFile,
    getUri: async (path) => (contents.has(toUri(path)) ? toUri(path) : null),
    remove: async (path) => void contents.delete(toUri(path)),
    removeDirectory: (path) => removeUnder(toUri(`${path}/`)),
    removeTemporaryFiles: () => removeUnder('file:///cache/'),
    readBase64: async (uri) => readContent(uri).toString('base64'),
    writeTemporaryFile,
    copyToTemporaryFile: async (uri, name) => writeTemporaryFile(name, readContent(uri)),
  };
}
