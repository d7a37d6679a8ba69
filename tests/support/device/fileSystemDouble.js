// A double of expo-file-system. As on a phone, `copy` and `move` are asynchronous, need the target's
// directory to exist, and refuse to replace a file without `overwrite`.

export const disk = { contents: new Map(), directoryUris: new Set() };
export const Paths = {};

export function resetDisk() {
  disk.contents = new Map();
  disk.directoryUris = new Set();
  Object.assign(Paths, { document: 'file:///app-1/documents', cache: 'file:///app-1/cache' });
}

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');
const listUrisUnder = (uri) => [...disk.contents.keys()].filter((key) => key.startsWith(`${uri}/`));

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return listUrisUnder(this.uri).length > 0;
  }

  create() {
    disk.directoryUris.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`No directory at ${this.uri}`);
    listUrisUnder(this.uri).forEach((uri) => disk.contents.delete(uri));
  }
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return disk.contents.has(this.uri);
  }

  get size() {
    return disk.contents.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  write(content) {
    if (!disk.directoryUris.has(this.parentDirectory.uri)) {
      throw new Error(`No parent directory for ${this.uri}`);
    }
    disk.contents.set(this.uri, content);
  }

  delete() {
    if (!disk.contents.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  }

  async copy(target, { overwrite = false } = {}) {
    await new Promise((resolve) => setImmediate(resolve));
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    if (target.exists && !overwrite) throw new Error(`File exists at ${target.uri}`);
    target.write(disk.contents.get(this.uri));
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
}
