const MAX_VALUE_BYTES = 500 * 1024;

/** An AsyncStorage double that rejects a value over the app's 500 KB limit. */
export function createMemoryStorage(values = new Map()) {
  function writeValue(key, value) {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
      throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    values.set(key, value);
  }
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
