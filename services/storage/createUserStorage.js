import { UserError } from '../../utils/UserError';

export const FORMAT_VERSION = 1;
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

  async function listKeys() {
    const keys = await asyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Resolves to null when `key` is absent. */
  async function readValue(key) {
    try {
      return JSON.parse(await asyncStorage.getItem(prefix + key));
    } catch {
      return UNREADABLE;
    }
  }

  async function readValues(keys) {
    if (keys.length === 0) return [];
    try {
      const texts = new Map(await asyncStorage.multiGet(keys.map((key) => prefix + key)));
      return keys.map((key) => JSON.parse(texts.get(prefix + key)));
    } catch {
      // One bad value fails the whole read, so isolate it.
      return Promise.all(keys.map(readValue));
    }
  }

  /** Writes `[key, jsonText]` pairs. Not atomic: on iOS any subset may be written. */
  async function writeTexts(pairs) {
    if (pairs.length === 0) return;
    try {
      await asyncStorage.multiSet(pairs.map(([key, text]) => [prefix + key, text]));
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await asyncStorage.multiRemove(keys.map((key) => prefix + key));
  }

  return {
    listKeys,
    readValue,
    readValues,
    writeTexts,
    writeValue: (key, value) => writeTexts([[key, JSON.stringify(value)]]),
    removeKeys,
    removeAll: async () => removeKeys(await listKeys()),
  };
}
