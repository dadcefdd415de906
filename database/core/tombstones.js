import maxBy from "lodash/maxBy";

import { buildConflict } from "./conflicts";
import { INSPECTION_CHILD_TABLE_NAMES, TABLES } from "./tables";

/** Applies deletions that the server has confirmed. The caller serializes the calls. */
export function createTombstoneWriter(dependencies) {
  const { services, rowStore, loader, outbox, uploads, conflicts, unsentWork, mediaFiles } =
    dependencies;

  function findUnsentRecords(rowId) {
    return [outbox, uploads, conflicts].flatMap((recordSet) =>
      unsentWork.findRowRecords(recordSet, rowId),
    );
  }

  /** Returns the version of a deleted row to offer for Restore, or null when nothing is unsent. */
  async function findUnsentVersion(table, id) {
    const [ownRecord] = findUnsentRecords(id).filter(
      (record) => record.rowId === id && !record.payload.deleted,
    );
    if (ownRecord) {
      return ownRecord.payload;
    }
    const hasUnsentChildren = Object.keys(unsentWork.getUnsentChildren(id)).length > 0;
    return hasUnsentChildren ? loader.loadRow(table, id) : null;
  }

  /** Returns the edit of another device that this device's deletion has overwritten, if any. */
  function findOverwrittenVersion(table, id) {
    const { savedAt } = outbox.getRowItem(table, id);
    const overwrittenRows = conflicts
      .getRecords()
      .filter(({ kind, rowId }) => kind === "overwritten" && rowId === id)
      .filter((conflict) => conflict.savedAt >= savedAt)
      .map((conflict) => conflict.payload);
    return maxBy(overwrittenRows, "updatedAt");
  }

  async function preserveUnsentWork(table, id) {
    const row = outbox.hasPendingDeletion(table, id)
      ? findOverwrittenVersion(table, id)
      : await findUnsentVersion(table, id);
    if (!row) {
      return;
    }
    const conflict = buildConflict({ kind: "deleted", table, row, savedAt: services.getTime() });
    if (!conflicts.getRecord(conflict.id)) {
      await conflicts.putRecord(conflict);
    }
  }

  async function removePhotoFiles(inspectionId, isDeleted) {
    const photos = await rowStore.readChildRows("photos", inspectionId);
    const sentPhotos = photos
      .filter(isDeleted)
      .filter(({ id }) => findUnsentRecords(id).length === 0);
    await mediaFiles.removeFiles(sentPhotos.map((photo) => photo.remoteKey));
  }

  async function purgeChildren(inspectionId) {
    await removePhotoFiles(inspectionId, () => true);
    for (const table of INSPECTION_CHILD_TABLE_NAMES) {
      const rows = await rowStore.readChildRows(table, inspectionId);
      await rowStore.removeChildRows(table, inspectionId);
      const tombstones = rows.map(({ id }) => ({ id, inspectionId, deleted: true }));
      loader.cacheStoredRows(table, tombstones);
    }
  }

  async function storeTombstones(table, deletedRows) {
    for (const { id, inspectionId } of deletedRows) {
      await preserveUnsentWork(table, id);
      if (table === "inspections") {
        await purgeChildren(id);
      } else if (table === "photos") {
        await removePhotoFiles(inspectionId, (photo) => photo.id === id);
      }
    }
    const tombstones = deletedRows.map(({ id, inspectionId }) =>
      TABLES[table].parentField ? { id, inspectionId, deleted: true } : { id, deleted: true },
    );
    await rowStore.writeRows(table, tombstones);
    loader.cacheStoredRows(table, tombstones);
    for (const { id } of tombstones.filter((row) => outbox.hasPendingDeletion(table, row.id))) {
      await unsentWork.discardRow(id);
    }
  }

  return { storeTombstones };
}
