// Android cannot read a larger AsyncStorage value.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** An AsyncStorage in memory. setMany is atomic, as on a device. */
export function createMemoryStorage() {
  const valuesByKey = new Map();

  async function setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(
          `The value of ${key} must be at most ${MAX_VALUE_BYTES} bytes, got ${byteCount}`,
        );
      }
    }
    Object.entries(entries).forEach(entry => valuesByKey.set(...entry));
  }

  async function removeMany(keys) {
    keys.forEach(key => valuesByKey.delete(key));
  }

  return {
    setMany,
    removeMany,
    getItem: async key => valuesByKey.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, valuesByKey.get(key) ?? null])),
    getAllKeys: async () => [...valuesByKey.keys()],
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: key => removeMany([key]),
  };
}
