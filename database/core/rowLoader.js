import { createEmitter } from "../../utils/emitter";
import { getGroupKey, getRecentRowsKey, getRowKey, TABLES } from "./tables";

/** Reads stored rows into `cache` on demand, each set of rows once. */
export function createRowLoader({ rowStore, cache }) {
  const loadsByKey = new Map();
  const requestedKeys = new Set();
  const loadedKeys = new Set();
  const { emit, subscribe } = createEmitter();

  async function runLoad(table, key, readRows) {
    requestedKeys.add(key);
    cache.mergeServerRows(table, await readRows());
    loadedKeys.add(key);
    emit(key);
  }

  function loadOnce(table, key, readRows) {
    if (!loadsByKey.has(key)) {
      loadsByKey.set(key, runLoad(table, key, readRows));
    }
    return loadsByKey.get(key);
  }

  async function loadRecentRows(table) {
    await loadOnce(table, getRecentRowsKey(table), () => rowStore.readRecentRows(table));
  }

  async function loadRows(table) {
    const groupKey = getGroupKey(table);
    await loadRecentRows(table);
    await loadOnce(table, groupKey, () => rowStore.readTable(table));
    return cache.getGroup(groupKey);
  }

  async function loadChildRows(table, parentId) {
    const groupKey = getGroupKey(table, parentId);
    if (table === "orders") {
      cache.trackInspectionOrders(parentId);
    }
    await loadOnce(table, groupKey, () => rowStore.readChildRows(table, parentId));
    return cache.getGroup(groupKey);
  }

  /** A row of a child table is found only after `loadChildRows` of its parent. */
  async function loadRow(table, id) {
    if (id && !TABLES[table].parentField) {
      await loadOnce(table, getRowKey(table, id), async () => {
        const row = cache.getServerRow(table, id) ?? (await rowStore.readRow(table, id));
        return row ? [row] : [];
      });
    }
    return cache.getRow(table, id);
  }

  /** Caches newly stored `rows`, except the children of parents that were never opened. */
  function cacheStoredRows(table, rows) {
    const { parentField } = TABLES[table];
    const isRequested = (row) => requestedKeys.has(getGroupKey(table, row[parentField]));
    cache.mergeServerRows(table, parentField ? rows.filter(isRequested) : rows);
  }

  return {
    loadRow,
    loadRows,
    loadRecentRows,
    loadChildRows,
    cacheStoredRows,
    getLoadedKeys: () => [...loadedKeys],
    /** The listener receives the key of each load that finishes. */
    subscribe,
    /** Makes the next loads read storage again, because a read error can be transient. */
    invalidateLoads: () => loadsByKey.clear(),
  };
}
