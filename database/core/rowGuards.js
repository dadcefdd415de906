import { AppError } from "../../domain/errors";
import { getDeletionConflictId } from "./conflicts";
import { findLockError } from "./rowLocks";
import { TABLES } from "./tables";

/** Returns the preconditions of an edit. Each resolves to the row, or rejects with an AppError. */
export function createRowGuards({ member, loader, conflicts }) {
  async function requireOwnRow(table, id) {
    const row = await loader.loadRow(table, id);
    // A conflict is stored before its tombstone, and the app can be terminated in between.
    if (!row || conflicts.getRecord(getDeletionConflictId(id))) {
      throw new AppError(`Row ${id} of ${table} does not exist`, { code: "not-found" });
    }
    if (row.ownerId !== member.id) {
      throw new AppError(`Row ${id} of ${table} has ownerId ${row.ownerId}`, {
        code: "permission-denied",
        userMessage: "Only the person who created this record can change it.",
      });
    }
    return row;
  }

  async function requireWritableRow(table, id, op) {
    const { inspectionId } = await requireOwnRow(table, id);
    if (TABLES[table].parentField) {
      await requireOwnRow("inspections", inspectionId);
      // An unsent row is cached at start-up without its server version, which holds the lock.
      await loader.loadChildRows(table, inspectionId);
    }
    const row = await requireOwnRow(table, id);
    const lockError = findLockError(table, row, op);
    if (lockError) {
      throw lockError;
    }
    return row;
  }

  return { requireOwnRow, requireWritableRow };
}
