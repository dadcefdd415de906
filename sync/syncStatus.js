function getState({ isOnline, pendingCount, failedCount }) {
  if (failedCount > 0) {
    return "failed";
  }
  if (!isOnline) {
    return "offline";
  }
  return pendingCount > 0 ? "pending" : "synced";
}

/** Returns the uploads that no outbox item represents, so that a new photo counts once. */
export function getSeparateUploads({ items, uploads }) {
  const newRowIds = new Set(items.filter((item) => item.isNewRow).map((item) => item.rowId));
  return uploads.filter((upload) => !newRowIds.has(upload.rowId));
}

/** Returns `{ state, isOnline, pendingCount, failedCount, conflictCount }`. */
export function summarizeUnsentWork(unsentWork, isOnline) {
  const records = [...unsentWork.items, ...getSeparateUploads(unsentWork)];
  const pendingCount = records.filter((record) => !record.isFailed).length;
  const failedCount = records.length - pendingCount + unsentWork.unreadableRecords.length;
  const counts = {
    isOnline,
    pendingCount,
    failedCount,
    conflictCount: unsentWork.conflicts.length,
  };
  return { ...counts, state: getState(counts) };
}
