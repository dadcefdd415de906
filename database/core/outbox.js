import max from "lodash/max";

import { openRecordSet } from "./recordSet";
import { INITIAL_RETRY_STATE } from "./retryState";
import { getRowKey } from "./tables";

/**
 * Opens the queue of unsent changes. An item's `id` is its sequence number. A row's edits merge into
 * one `upsert` or `delete` item, whose `revision` counts them; `command` items are never merged.
 */
export async function openOutbox({ values, getTime, reportError }) {
  const items = await openRecordSet({ values, name: "outbox", reportError });
  const rowItemsByRowKey = new Map();
  // After a restart this is empty, because any stored payload may have been sent.
  const neverSentPayloads = new WeakSet();
  const storedIds = [...items.getRecords().map((item) => item.id), ...items.getUnreadableIds()];
  let lastSequence = max(storedIds.map(Number)) ?? 0;

  function indexRowItems(changedItems) {
    for (const item of changedItems.filter(({ op }) => op !== "command")) {
      const rowKey = getRowKey(item.table, item.rowId);
      // A row that was edited while its item was unreadable has two. The later one is current.
      if (Number(rowItemsByRowKey.get(rowKey)?.id) > Number(item.id)) {
        continue;
      }
      if (items.getRecord(item.id)) {
        rowItemsByRowKey.set(rowKey, item);
      } else {
        rowItemsByRowKey.delete(rowKey);
      }
    }
  }

  function getRowItem(table, rowId) {
    return rowItemsByRowKey.get(getRowKey(table, rowId)) ?? null;
  }

  function hasPendingDeletion(table, rowId) {
    const item = getRowItem(table, rowId);
    return item?.op === "delete" && !item.isFailed;
  }

  function getItems() {
    return items.getRecords().sort((left, right) => Number(left.id) - Number(right.id));
  }

  function appendItem(fields) {
    lastSequence += 1;
    const id = String(lastSequence);
    return items.putRecord({
      ...fields,
      ...INITIAL_RETRY_STATE,
      id,
      revision: 1,
      savedAt: getTime(),
    });
  }

  /**
   * Queues `payload` as the next version of its row. `baseVersions` lists each `updatedAt` that the
   * server can hold without a conflict: the version first edited, and each that this device sent.
   * `childVersions` lists the same for the children of an inspection that is being deleted.
   */
  function putRowItem(table, payload, { serverRow, childVersions }) {
    const op = payload.deleted ? "delete" : "upsert";
    const item = getRowItem(table, payload.id);
    neverSentPayloads.add(payload);
    if (!item) {
      return appendItem({
        op,
        table,
        rowId: payload.id,
        inspectionId: table === "inspections" ? payload.id : (payload.inspectionId ?? null),
        payload,
        isNewRow: serverRow === null,
        baseVersions: serverRow ? [serverRow.updatedAt] : [],
        childVersions,
      });
    }
    const sentVersions = neverSentPayloads.has(item.payload) ? [] : [item.payload.updatedAt];
    return items.updateRecord(item.id, {
      ...INITIAL_RETRY_STATE,
      op,
      payload,
      baseVersions: [...item.baseVersions, ...sentVersions],
      childVersions,
      revision: item.revision + 1,
      savedAt: getTime(),
    });
  }

  indexRowItems(getItems());
  items.subscribe(indexRowItems);

  return {
    ...items,
    getItems,
    getRowItem,
    hasPendingDeletion,
    appendItem,
    putRowItem,
    markPayloadSent: (item) => neverSentPayloads.delete(item.payload),
  };
}
