import sortBy from "lodash/sortBy";

/**
 * Returns `{ items, uploads, conflicts, unreadableRecords }`. A record under a deleted row is
 * omitted, and so never sent: the conflict, or the pending deletion, represents it.
 */
export function listUnsentWork(recordSets) {
  const { outbox, uploads, conflicts } = recordSets;
  const deletions = conflicts.getRecords().filter((conflict) => conflict.kind === "deleted");
  const remotelyDeletedIds = new Set(deletions.map((conflict) => conflict.rowId));

  function hasDeletedParent({ table, inspectionId }) {
    const isDeletedLocally = outbox.hasPendingDeletion("inspections", inspectionId);
    return table !== "inspections" && (isDeletedLocally || remotelyDeletedIds.has(inspectionId));
  }

  function isActive(record) {
    const isDeleted = remotelyDeletedIds.has(record.rowId) || hasDeletedParent(record);
    return record.op === "command" || !isDeleted;
  }

  const activeUploads = uploads
    .getRecords()
    .filter((upload) => isActive(upload) && !outbox.hasPendingDeletion("photos", upload.rowId));
  const openConflicts = [
    ...deletions.filter((conflict) => !hasDeletedParent(conflict)),
    ...conflicts.getRecords().filter(isActive),
  ];
  return {
    items: outbox.getItems().filter(isActive),
    uploads: sortBy(activeUploads, "savedAt"),
    conflicts: sortBy(openConflicts, "savedAt"),
    unreadableRecords: Object.entries(recordSets).flatMap(([source, recordSet]) =>
      recordSet.getUnreadableIds().map((id) => ({ source, id })),
    ),
  };
}
