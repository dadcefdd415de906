import { FieldValue } from "firebase-admin/firestore";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";

import { isDocumentId } from "../../domain/documentIds";
import { AppError } from "../../domain/errors";
import { firestore } from "./firebase";
import { buildInvalidRequestError } from "./rejections";

/** Throws for a malformed `id`, so that an ID from a request cannot act as a path. */
export function getRowReference(table, id) {
  if (!isDocumentId(id)) {
    throw buildInvalidRequestError(`${table} ID is malformed: ${JSON.stringify(id)}`);
  }
  return firestore.collection(table).doc(id);
}

/** Resolves to the document's data or null. `transaction` is optional. */
export async function readRow(table, id, transaction) {
  const reference = getRowReference(table, id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

/** Resolves to the data of each document that matches `query`. `transaction` is optional. */
export async function readRows(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Returns the query for the documents of `table` whose fields equal `valuesByField`. */
export function buildQuery(table, valuesByField) {
  let query = firestore.collection(table);
  for (const [field, value] of Object.entries(valuesByField)) {
    query = query.where(field, "==", value);
  }
  return query;
}

// Devices pull by syncedAt, so these two set it to the commit time.

export function setSyncedRow(transaction, table, row) {
  const syncedAt = FieldValue.serverTimestamp();
  transaction.set(getRowReference(table, row.id), { ...row, syncedAt });
}

export function updateSyncedRow(transaction, table, id, changes) {
  const syncedAt = FieldValue.serverTimestamp();
  transaction.update(getRowReference(table, id), { ...changes, syncedAt });
}

/** Converts a synced row to the form that a device stores, with syncedAt in milliseconds. */
export function serializeRow(row) {
  return { ...row, syncedAt: row.syncedAt.toMillis() };
}

function getTimeOrNow(deviceTime) {
  return Number.isSafeInteger(deviceTime) ? deviceTime : Date.now();
}

/**
 * Returns the timestamps of an edit of `storedRow`, which is null for a new row. `deviceRow` is the
 * version that a device queued, if any. The last write wins, so it throws when that one is older.
 */
export function getEditTimestamps(storedRow, deviceRow = {}) {
  const editTime = getTimeOrNow(deviceRow.updatedAt);
  if (!storedRow) {
    return { createdAt: getTimeOrNow(deviceRow.createdAt), updatedAt: editTime };
  }
  if (deviceRow.updatedAt < storedRow.updatedAt) {
    throw new AppError(`updatedAt ${editTime} precedes the stored ${storedRow.updatedAt}`, {
      reason: "superseded",
      userMessage: "This was changed later on another device, so your change wasn't saved.",
    });
  }
  return { createdAt: storedRow.createdAt, updatedAt: Math.max(editTime, storedRow.updatedAt + 1) };
}

/** Returns whether writing `valuesByField` would leave `row`, which may be null, as it is. */
export function hasFieldValues(row, valuesByField) {
  return isEqual(pick(row, Object.keys(valuesByField)), valuesByField);
}
