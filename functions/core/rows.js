import { FieldValue } from "firebase-admin/firestore";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";

import { isDocumentId } from "../../domain/documentIds";
import { firestore } from "./firebase";
import { buildInvalidRequestError } from "./rejections";

/** Every document reference is built here, so an ID from a request can never act as a path. */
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

// Devices pull by syncedAt, so every write to a synced table goes through one of these two.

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

/** Returns the timestamps of an edit by the server. A new row keeps the device's `createdAt`. */
export function getEditTimestamps(storedRow, deviceCreatedAt) {
  const now = Date.now();
  if (storedRow) {
    return { createdAt: storedRow.createdAt, updatedAt: Math.max(now, storedRow.updatedAt + 1) };
  }
  const createdAt = Number.isSafeInteger(deviceCreatedAt) ? deviceCreatedAt : now;
  return { createdAt, updatedAt: now };
}

/** Returns whether writing `valuesByField` would leave `row`, which may be null, as it is. */
export function hasFieldValues(row, valuesByField) {
  return isEqual(pick(row, Object.keys(valuesByField)), valuesByField);
}
