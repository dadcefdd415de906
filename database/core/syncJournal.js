import groupBy from "lodash/groupBy";
import partition from "lodash/partition";

import { getDeletionConflictId } from "./conflicts";
import { buildFailureState } from "./retryState";
import { createTombstoneWriter } from "./tombstones";

/** Records what sync has sent and received. */
export function createSyncJournal(dependencies) {
  const { enqueueEdit, rowStore, loader, outbox, uploads, conflicts, unsentWork } = dependencies;
  const { storeTombstones } = createTombstoneWriter(dependencies);

  // Only tombstones join the queue of edits, so a save never waits for a page of the download.
  async function storeServerRows(table, rows) {
    const [deletedRows, liveRows] = partition(rows, (row) => row.deleted);
    if (liveRows.length > 0) {
      loader.cacheStoredRows(table, await rowStore.writeRows(table, liveRows));
    }
    if (deletedRows.length > 0) {
      await enqueueEdit(() => storeTombstones(table, deletedRows));
    }
  }

  /** Returns the current revision of each of `items` that is still queued. */
  function beginRowPush(items) {
    const currentItems = items.map((item) => outbox.getRecord(item.id)).filter(Boolean);
    currentItems.forEach(outbox.markPayloadSent);
    return currentItems;
  }

  /** Returns whether `item` is still queued. From now on it cannot be discarded while pending. */
  async function beginCommand(item) {
    await outbox.updateRecord(item.id, { wasSent: true });
    return outbox.getRecord(item.id) !== null;
  }

  function isCurrentRevision(sentItem) {
    return outbox.getRecord(sentItem.id)?.revision === sentItem.revision;
  }

  /** Removes each of `sentItems` unless it was edited again while it was in flight. */
  async function acknowledgeItems(sentItems) {
    const [currentItems, editedItems] = partition(sentItems, isCurrentRevision);
    await outbox.removeRecords(currentItems.map((item) => item.id));
    for (const item of editedItems) {
      await outbox.updateRecord(item.id, { isNewRow: false });
    }
  }

  /** Each of `outcomes` is `{ item, serverRow }`, with a null `serverRow` when none exists. */
  async function completeRowPush(outcomes) {
    const storedOutcomes = outcomes.filter((outcome) => outcome.serverRow);
    for (const [table, group] of Object.entries(groupBy(storedOutcomes, "item.table"))) {
      const rows = group.map((outcome) => outcome.serverRow);
      await storeServerRows(table, rows);
    }
    await enqueueEdit(async () => {
      // A row deleted before it reached the server is discarded with its unsent children.
      for (const { item, serverRow } of outcomes) {
        if (!serverRow && isCurrentRevision(item)) {
          await unsentWork.discardRow(item.rowId);
        }
      }
      await acknowledgeItems(outcomes.map((outcome) => outcome.item));
    });
  }

  function recordItemFailures(items, error, isFailed) {
    return outbox.batchChanges(async () => {
      for (const item of items.filter(isCurrentRevision)) {
        await outbox.updateRecord(item.id, buildFailureState(item, error, isFailed));
      }
    });
  }

  function recordUploadFailure(upload, error, isFailed) {
    return uploads.updateRecord(upload.id, buildFailureState(upload, error, isFailed));
  }

  /** Returns whether the upload was discarded while its file was in flight. */
  async function completeUpload(upload) {
    // Restore needs the upload record and the file of a photo that was deleted elsewhere.
    const conflictIds = [upload.rowId, upload.inspectionId].map(getDeletionConflictId);
    if (conflictIds.some(conflicts.getRecord)) {
      return false;
    }
    const isDiscarded = uploads.getRecord(upload.id) === null;
    await uploads.removeRecords([upload.id]);
    return isDiscarded;
  }

  /** Returns whether `conflict` was not stored before. */
  async function saveConflict(conflict) {
    const isNew = conflicts.getRecord(conflict.id) === null;
    await conflicts.putRecord(conflict);
    return isNew;
  }

  return {
    storeServerRows,
    completeRowPush,
    ...dependencies.serializeEdits({
      beginRowPush,
      beginCommand,
      recordItemFailures,
      recordUploadFailure,
      completeCommand: (item) => acknowledgeItems([item]),
      completeUpload,
      saveConflict,
      removeConflict: (conflict) => conflicts.removeRecords([conflict.id]),
    }),
  };
}
