import { getRowKey } from "../database/core/tables";

function getCancellationKey(item) {
  return `cancellation/${item.inspectionId}`;
}

function getProvidedKeys(item) {
  const rowKey = getRowKey(item.table, item.rowId);
  const releasesSamples = item.name === "cancelOrder" && !item.isFailed;
  return releasesSamples ? [rowKey, getCancellationKey(item)] : [rowKey];
}

function getRequiredKeys(item) {
  if (item.name === "submitOrder") {
    const { sampleLines, labId } = item.payload.order;
    const sampleKeys = sampleLines.map((line) => getRowKey("samples", line.sampleId));
    return [...sampleKeys, getRowKey("labs", labId), getCancellationKey(item)];
  }
  const rowKey = getRowKey(item.table, item.rowId);
  const isLockedByOrders =
    item.table === "samples" || (item.table === "inspections" && item.op === "delete");
  return isLockedByOrders ? [rowKey, getCancellationKey(item)] : [rowKey];
}

/**
 * Returns a Map from the ID of each item that cannot be sent yet to an item that it waits for.
 * `items` is in sequence order. An item waits only for earlier ones, and for the creation of its
 * inspection, which waits for nothing, so there is no cycle.
 */
export function findBlockingItems(items) {
  const creations = items.filter((item) => item.table === "inspections" && item.isNewRow);
  const creationsByInspectionId = new Map(creations.map((item) => [item.rowId, item]));
  const providersByKey = new Map();
  const blockingItems = new Map();

  for (const item of items) {
    const creation = item.table !== "inspections" && creationsByInspectionId.get(item.inspectionId);
    const blockingKey = getRequiredKeys(item).find((key) => providersByKey.has(key));
    if (creation || blockingKey) {
      blockingItems.set(item.id, creation || providersByKey.get(blockingKey));
    }
    getProvidedKeys(item).forEach((key) => providersByKey.set(key, item));
  }
  return blockingItems;
}

export function getReadyItems(items) {
  const blockingItems = findBlockingItems(items);
  return items.filter((item) => !item.isFailed && !blockingItems.has(item.id));
}
