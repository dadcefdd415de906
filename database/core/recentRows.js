import { isAwaitingResults } from "../../domain/orders/status";

const NEWEST_ROW_COUNT = 20;
export const OPEN_ROW_COUNT = 100;

const OPEN_ROW_PREDICATES = {
  sites: () => false,
  inspections: (inspection) => inspection.status === "draft",
  orders: isAwaitingResults,
  notifications: (notification) => !notification.readAt,
};

/** Returns whether the store keeps a separate copy of the recent rows of `table`. */
export function hasRecentRows(table) {
  return table in OPEN_ROW_PREDICATES;
}

/**
 * Returns the bounded subset of `sortedRows` (newest first) that start-up needs: the newest rows and
 * the open ones of any age, both of the organization and of the member `uid`.
 */
export function selectRecentRows(table, sortedRows, uid) {
  if (!hasRecentRows(table)) {
    return sortedRows;
  }
  const ownRows = sortedRows.filter((row) => (row.ownerId ?? row.inspectorId) === uid);
  const selectedRows = new Set(
    [sortedRows, ownRows].flatMap((rows) => [
      ...rows.slice(0, NEWEST_ROW_COUNT),
      ...rows.filter(OPEN_ROW_PREDICATES[table]).slice(0, OPEN_ROW_COUNT),
    ]),
  );
  return sortedRows.filter((row) => selectedRows.has(row));
}
