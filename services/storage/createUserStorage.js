import { UserError } from '../../utils/UserError';

const FORMAT_VERSION = 1;
export const KEY_PREFIX = `setout:${FORMAT_VERSION}:`;

/** Returned in place of a value that exists but cannot be read or parsed. */
export const UNREADABLE = Symbol('unreadable');

export class StorageWriteError extends UserError {
  constructor(cause) {
    super('Couldn’t save on this phone. Free up some storage space and try again.', { cause });
  }
}

/** One user's JSON values in AsyncStorage. Keys are relative to the format version and `uid`. */
export function createUserStorage(asyncStorage, uid) {
  const prefix = `${KEY_PREFIX}${uid}:`;
  const addPrefix = (key) => prefix + key;
  let isClosed = false;

  async function listKeys() {
    const keys = await asyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Resolves to null when `key` is absent. */
  async function readValue(key) {
    try {
      return JSON.parse(await asyncStorage.getItem(addPrefix(key)));
    } catch {
      return UNREADABLE;
    }
  }

  async function readValues(keys) {
    if (keys.length === 0) return [];
    try {
      const texts = new Map(await asyncStorage.multiGet(keys.map(addPrefix)));
      return keys.map((key) => JSON.parse(texts.get(addPrefix(key))));
    } catch {
      // One bad value fails the whole read, so isolate it.
      return Promise.all(keys.map(readValue));
    }
  }

  async function runWrite(write) {
    if (isClosed) throw new UserError('You’ve been signed out. Sign in and try again.');
    try {
      await write();
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  /** Writes `[key, jsonText]` pairs. Not atomic: on iOS any subset may be written. */
  async function writeTexts(pairs) {
    if (pairs.length === 0) return;
    await runWrite(() => asyncStorage.multiSet(pairs.map(([key, text]) => [addPrefix(key), text])));
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await runWrite(() => asyncStorage.multiRemove(keys.map(addPrefix)));
  }

  return {
    listKeys,
    readValue,
    readValues,
    writeTexts,
    writeValue: (key, value) => writeTexts([[key, JSON.stringify(value)]]),
    removeKeys,
    /** Also works after `close()`. */
    removeAll: async () => asyncStorage.multiRemove((await listKeys()).map(addPrefix)),
    /** Rejects later writes: a late server reply must not overwrite the next session's values. */
    close() {
      isClosed = true;
    },
  };
}

/** The remainder of each of `keys` that starts with `prefix`. */
export function listKeySuffixes(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** False for UNREADABLE, for null, and for JSON that is not an object. */
export function isStoredObject(value) {
  return typeof value === 'object' && value !== null;
}
