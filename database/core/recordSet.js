import { createEmitter } from "../../utils/emitter";
import { TABLE_NAMES } from "./tables";

function isRecord(value) {
  return TABLE_NAMES.includes(value?.table) && typeof value.rowId === "string" && !!value.payload;
}

/**
 * Opens a durable map of `{ id, table, rowId, inspectionId, payload, ... }` records, one value each,
 * so that `putRecord` is atomic. An unreadable record stays in storage and is listed by its ID.
 */
export async function openRecordSet({ values, name, reportError }) {
  const keyPrefix = `${name}/`;
  const records = new Map();
  const unreadableIds = new Set();
  const { emit, subscribe } = createEmitter();
  let deferredRecords = null;
  let changeCount = 0;

  function publishChange(changedRecords) {
    changeCount += 1;
    if (deferredRecords) {
      deferredRecords.push(...changedRecords);
    } else {
      emit(changedRecords);
    }
  }

  /** Notifies subscribers once, after `runChanges` has settled. */
  async function batchChanges(runChanges) {
    const changedRecords = [];
    deferredRecords = changedRecords;
    try {
      await runChanges();
    } finally {
      deferredRecords = null;
      emit(changedRecords);
    }
  }

  async function loadRecord(id) {
    try {
      const record = await values.readValue(keyPrefix + id);
      if (!isRecord(record)) {
        throw new TypeError(`Value of ${keyPrefix}${id} must have table, rowId and payload`);
      }
      records.set(id, record);
      unreadableIds.delete(id);
    } catch (error) {
      unreadableIds.add(id);
      throw error;
    }
    publishChange([records.get(id)]);
  }

  async function putRecord(record) {
    await values.writeValue(keyPrefix + record.id, record);
    records.set(record.id, record);
    publishChange([record]);
  }

  /** Does nothing when the record has been removed. */
  async function updateRecord(id, changes) {
    if (records.has(id)) {
      await putRecord({ ...records.get(id), ...changes });
    }
  }

  async function removeRecords(ids) {
    if (ids.length === 0) {
      return;
    }
    await values.removeValues(ids.map((id) => keyPrefix + id));
    const removedRecords = ids.map((id) => records.get(id)).filter(Boolean);
    for (const id of ids) {
      records.delete(id);
      unreadableIds.delete(id);
    }
    publishChange(removedRecords);
  }

  const storedIds = values.listKeys(keyPrefix).map((key) => key.slice(keyPrefix.length));
  await Promise.all(storedIds.map((id) => loadRecord(id).catch(reportError)));

  return {
    getRecord: (id) => records.get(id) ?? null,
    getRecords: () => [...records.values()],
    getUnreadableIds: () => [...unreadableIds],
    getChangeCount: () => changeCount,
    loadRecord,
    putRecord,
    updateRecord,
    removeRecords,
    batchChanges,
    /** The listener receives the records that were added, changed or removed. */
    subscribe,
  };
}
