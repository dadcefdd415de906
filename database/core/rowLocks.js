import { AppError } from "../../domain/errors";

/** Returns the error for a write that an order forbids, or null. `op` is upsert or delete. */
export function findLockError(table, row, op) {
  if (table === "samples" && row.orderId) {
    return new AppError(`Sample ${row.id} belongs to order ${row.orderId}`, {
      reason: "sample_ordered",
      userMessage: `Sample ${row.sampleCode} is already in an order, so it can't be changed.`,
    });
  }
  if (table === "inspections" && op === "delete" && row.activeOrderCount > 0) {
    return new AppError(`Inspection ${row.id} has activeOrderCount ${row.activeOrderCount}`, {
      reason: "has_orders",
      userMessage: "This inspection has an order, so it can't be deleted.",
    });
  }
  return null;
}
