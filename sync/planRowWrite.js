import isEqual from "lodash/isEqual";

import { buildConflict } from "../database/core/conflicts";
import { findLockError } from "../database/core/rowLocks";
import { AppError } from "../domain/errors";
import { findMalformedField } from "./rowShapes";

function hasSameContent(payload, serverRow) {
  return Object.keys(payload).every(
    (field) => field === "updatedAt" || isEqual(payload[field], serverRow[field] ?? null),
  );
}

function findMalformedRowError(table, serverRow) {
  const field = findMalformedField(table, serverRow);
  if (field === null) {
    return null;
  }
  return new AppError(`Server row ${serverRow.id} of ${table} has a malformed ${field}`, {
    reason: "malformed_row",
    userMessage: "The server's copy of this record can't be read, so it wasn't replaced.",
  });
}

function planWrite(fields, serverRow) {
  return { fields, serverRow: { syncedAt: 0, ...serverRow, ...fields } };
}

function planUpdate({ table, op, baseVersions }, payload, serverRow, context) {
  const { time: savedAt, hasUnseenChildren } = context;
  const isConcurrent = !baseVersions.includes(serverRow.updatedAt);
  const isConflict = isConcurrent && !hasSameContent(payload, serverRow);
  if (hasUnseenChildren || serverRow.updatedAt >= payload.updatedAt) {
    const conflict = buildConflict({ kind: "superseded", table, row: payload, savedAt });
    return { serverRow, conflict: hasUnseenChildren || isConflict ? conflict : null };
  }
  const error = findLockError(table, serverRow, op);
  if (error) {
    return { error };
  }
  const fields = op === "delete" ? { deleted: true, updatedAt: payload.updatedAt } : payload;
  const conflict = buildConflict({ kind: "overwritten", table, row: serverRow, savedAt });
  return { ...planWrite(fields, serverRow), conflict: isConflict ? conflict : null };
}

function planOutcome(item, serverRow, context) {
  // Firestore rejects a nested undefined, which the stored JSON of the payload does not have.
  const payload = JSON.parse(JSON.stringify(item.payload));
  if (item.table === "notifications") {
    const isUnread = serverRow !== null && !serverRow.readAt;
    return isUnread ? planWrite({ readAt: payload.readAt }, serverRow) : { serverRow };
  }
  if (serverRow === null) {
    return item.op === "delete" ? { serverRow } : planWrite(payload, serverRow);
  }
  if (serverRow.deleted) {
    return { serverRow };
  }
  const error = findMalformedRowError(item.table, serverRow);
  return error ? { error } : planUpdate(item, payload, serverRow, context);
}

/**
 * Decides, by last write wins, what the push transaction does with `item` given `serverRow` (or
 * null). Returns `{ item, fields, serverRow, conflict, error }`: the fields to merge, the server's
 * row after the commit, the replaced version to keep, and the reason for a rejection. `context` is
 * `{ time, hasUnseenChildren }`; the latter supersedes the deletion of an inspection.
 */
export function planRowWrite(item, serverRow, context) {
  return {
    item,
    fields: null,
    conflict: null,
    error: null,
    ...planOutcome(item, serverRow, context),
  };
}
