import { getRowKey } from "../database/core/tables";

function getCancellationKey(item) {
  return `cancellation/${item.inspectionId}`;
}

function isPendingCancellation(item) {
  return item.name === "cancelOrder" && !item.isFailed;
}

function isInspectionCreation(item) {
  return item.table === "inspections" && item.isNewRow;
}

function isLockedByOrders({ table, op }) {
  return table === "samples" || (table === "inspections" && op === "delete");
}

function getProvidedKeys(item) {
  const rowKey = getRowKey(item.table, item.rowId);
  return isPendingCancellation(item) ? [rowKey, getCancellationKey(item)] : [rowKey];
}

function getRequiredKeys(item) {
  if (item.name !== "submitOrder") {
    return [getRowKey(item.table, item.rowId)];
  }
  const { sampleLines, labId } = item.payload.order;
  const sampleKeys = sampleLines.map((line) => getRowKey("samples", line.sampleId));
  return [...sampleKeys, getRowKey("labs", labId), getCancellationKey(item)];
}

function indexByInspectionId(items) {
  return new Map(items.map((item) => [item.inspectionId, item]));
}

/**
 * Returns a Map from the ID of each item that cannot be sent yet to an item that it waits for.
 * `items` is in sequence order, but a row's item keeps its position when it is edited again. It can
 * therefore also wait for a later creation or cancellation, neither of which waits for a row.
 */
export function findBlockingItems(items) {
  const creations = indexByInspectionId(items.filter(isInspectionCreation));
  const cancellations = indexByInspectionId(items.filter(isPendingCancellation));
  const providersByKey = new Map();
  const blockingItems = new Map();

  for (const item of items) {
    const creation = item.table !== "inspections" && creations.get(item.inspectionId);
    const cancellation = isLockedByOrders(item) && cancellations.get(item.inspectionId);
    const blockingKey = getRequiredKeys(item).find((key) => providersByKey.has(key));
    const blockingItem = creation || cancellation || providersByKey.get(blockingKey);
    if (blockingItem) {
      blockingItems.set(item.id, blockingItem);
    }
    getProvidedKeys(item).forEach((key) => providersByKey.set(key, item));
  }
  return blockingItems;
}

export function getReadyItems(items) {
  const blockingItems = findBlockingItems(items);
  return items.filter((item) => !item.isFailed && !blockingItems.has(item.id));
}
