// Android cannot read back a row over about 2 MB. The app stays under 500 KB, so that is enforced.
const MAX_VALUE_BYTES = 500 * 1024;
/** Android's database limit without the app's config plugin. */
export const ANDROID_DEFAULT_CAPACITY_BYTES = 6 * 1024 * 1024;

/**
 * An AsyncStorage double over `values`. As on iOS, a `multiSet` that fails keeps the pairs before
 * the failure. Set `capacityBytes` to fill the disk, and add to `unreadableKeys` to fail a read.
 */
export function createMemoryStorage(values = new Map()) {
  function countBytesExcept(excludedKey) {
    let byteCount = 0;
    for (const [key, value] of values)
      if (key !== excludedKey) byteCount += Buffer.byteLength(value);
    return byteCount;
  }

  function writeValue(key, value) {
    const byteCount = Buffer.byteLength(value);
    if (byteCount > MAX_VALUE_BYTES)
      throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    const { capacityBytes } = storage;
    if (capacityBytes < Infinity && countBytesExcept(key) + byteCount > capacityBytes)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    values.set(key, value);
  }

  function readValue(key) {
    if (storage.unreadableKeys.has(key)) throw new Error(`Couldn't read row of ${key}`);
    return values.get(key) ?? null;
  }

  const storage = {
    values,
    capacityBytes: Infinity,
    unreadableKeys: new Set(),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}
