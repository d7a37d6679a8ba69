import { Directory, File, Paths } from 'expo-file-system';
import { createRecordId } from '../../domain/records/changes';

// Paths are relative to the document directory, whose location changes when the app updates.

function createTargetFile(baseDirectory, path) {
  const file = new File(baseDirectory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const getTemporaryDirectory = () => new Directory(Paths.cache, 'temporary');
const createTemporaryFile = (name) =>
  createTargetFile(new Directory(getTemporaryDirectory(), createRecordId()), name);

export const files = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(createTargetFile(Paths.document, path), { overwrite: true });
  },

  /** Null when there is no file at `path`. */
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async download(url, path) {
    // An interrupted download must not leave a partial file at `path`.
    const file = await File.downloadFileAsync(url, createTemporaryFile('download'));
    await file.move(createTargetFile(Paths.document, path), { overwrite: true });
  },

  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async removeTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },

  readBase64: (uri) => new File(uri).base64(),

  /** Writes a string or Uint8Array to the cache and returns its URI. `encoding` may be 'base64'. */
  async writeTemporaryFile(name, content, encoding = 'utf8') {
    const file = createTemporaryFile(name);
    file.write(content, { encoding });
    return file.uri;
  },

  /** Copies `uri` to the cache under the `name` that a recipient should see. */
  async copyToTemporaryFile(uri, name) {
    const file = createTemporaryFile(name);
    await new File(uri).copy(file);
    return file.uri;
  },
};
