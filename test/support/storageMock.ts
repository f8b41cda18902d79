const MEGABYTE = 1024 * 1024;

/**
 * AsyncStorage with the worst of both phones. As on Android, a value over 2 MB can be written and never read,
 * the database has a cap, and text passes through UTF-8. As on iOS, `multiSet` is not atomic.
 */
export function createStorageMock({ values = new Map(), capacity = 256 * MEGABYTE } = {}) {
  let used = 0;
  const cache = new Map();
  const storage = {
    values,
    writes: 0,
    bytesWritten: 0,
    failsReads: false,
    /** Decides, from its number, whether a write fails. */
    failsWrite: (_number) => false,
    /** As on iOS, where a failed write can still be read back until the app restarts. */
    cachesFailedWrites: false,

    async getItem(key) {
      if (storage.failsReads) throw new Error('Cannot read');
      const value = cache.get(key) ?? values.get(key) ?? null;
      if (value?.length > MEGABYTE / 2 && Buffer.byteLength(value) > 2 * MEGABYTE)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      if (storage.cachesFailedWrites) cache.set(key, value);
      countWrite();
      const bytes = Buffer.from(value);
      const growth = bytes.length - Buffer.byteLength(values.get(key) ?? '');
      if (used + growth > capacity) throw new Error('database or disk is full');
      used += growth;
      storage.bytesWritten += bytes.length;
      values.set(key, bytes.toString());
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
      for (const [key, value] of pairs) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite();
        used -= Buffer.byteLength(values.get(key) ?? '');
        values.delete(key);
        cache.delete(key);
      }
    },
    /** What the next start of the app finds. */
    restarted: () => createStorageMock({ values: new Map(values), capacity }),
  };

  function countWrite() {
    storage.writes += 1;
    if (storage.failsWrite(storage.writes)) throw new Error('Cannot write');
  }
  return storage;
}
