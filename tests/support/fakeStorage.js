const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with the limitations of both platforms: as on Android, a value above
 * 2 MB can be written but not read; as on iOS, `multiSet` and `multiRemove` are not atomic.
 * `values` and `counters` are for assertions, and the `fail...` methods inject faults.
 */
export function createFakeStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const counters = { readCount: 0, readByteCount: 0, writeCount: 0, writtenByteCount: 0 };
  const unreadableKeys = new Set();
  let remainingWriteCount = Infinity;
  let isDiskFull = false;

  function readValue(key) {
    const value = values.get(key) ?? null;
    const byteCount = Buffer.byteLength(value ?? "");
    if (unreadableKeys.has(key)) {
      throw new Error(`Failed to read storage file for key ${key}`);
    }
    if (byteCount > ANDROID_MAX_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    counters.readCount += 1;
    counters.readByteCount += byteCount;
    return value;
  }

  function consumeWrite() {
    if (remainingWriteCount === 0) {
      throw new Error("The process was terminated before this write");
    }
    remainingWriteCount -= 1;
  }

  function writeValue(key, value) {
    if (typeof value !== "string") {
      throw new TypeError(`value of key ${key} must be a string, received ${typeof value}`);
    }
    if (isDiskFull) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    consumeWrite();
    values.set(key, value);
    counters.writeCount += 1;
    counters.writtenByteCount += Buffer.byteLength(value);
  }

  function removeValue(key) {
    consumeWrite();
    values.delete(key);
  }

  function assertNotEmpty(entries) {
    if (entries.length === 0) {
      throw new Error("[AsyncStorage] Expected a non-empty array");
    }
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(entries) {
      assertNotEmpty(entries);
      entries.forEach(([key, value]) => writeValue(key, value));
    },
    multiRemove: async (keys) => keys.forEach(removeValue),

    values,
    counters,
    resetCounters() {
      Object.keys(counters).forEach((name) => (counters[name] = 0));
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    /** Simulates termination: `writeCount` more writes or removals succeed, and no later one. */
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    failReadsOf(key) {
      unreadableKeys.add(key);
    },
    clearFaults() {
      unreadableKeys.clear();
      remainingWriteCount = Infinity;
      isDiskFull = false;
    },
  };
}
