import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { AppError } from "../../domain/errors";
import { listUnsentWork } from "./listUnsentWork";
import { INITIAL_RETRY_STATE } from "./retryState";

/** Lists, retries and discards outbox items, uploads and conflicts. The caller serializes writes. */
export function createUnsentWork({ outbox, uploads, conflicts, mediaFiles }) {
  const recordSets = { outbox, uploads, conflicts };
  let snapshot = null;

  /** Returns the records, commands excepted, of row `rowId` and of its children. */
  function findRowRecords(recordSet, rowId) {
    return recordSet
      .getRecords()
      .filter((record) => record.op !== "command")
      .filter((record) => record.rowId === rowId || record.inspectionId === rowId);
  }

  function getUnsentWork() {
    const changeCount = sumBy(Object.values(recordSets), (records) => records.getChangeCount());
    if (snapshot?.changeCount !== changeCount) {
      snapshot = { changeCount, unsentWork: listUnsentWork(recordSets) };
    }
    return snapshot.unsentWork;
  }

  /** Returns `{ [table]: records }` for the children of `inspectionId` that have unsent work. */
  function getUnsentChildren(inspectionId) {
    // In ascending precedence: an outbox item holds a row's latest version.
    const records = [
      ...findRowRecords(uploads, inspectionId),
      ...sortBy(findRowRecords(conflicts, inspectionId), ({ kind }) => kind === "deleted"),
      ...findRowRecords(outbox, inspectionId),
    ];
    const latestRecords = [...new Map(records.map((record) => [record.rowId, record])).values()];
    const childRecords = latestRecords.filter(
      (record) => record.rowId !== inspectionId && !record.payload.deleted,
    );
    return groupBy(childRecords, "table");
  }

  /** Removes the records and files of row `rowId` and its children, but not its `deleted` conflict. */
  async function discardRow(rowId) {
    const isOwnRecord = (record) => record.rowId === rowId;
    const mediaKeys = [];
    for (const recordSet of [uploads, conflicts, outbox]) {
      const records = findRowRecords(recordSet, rowId).filter(
        (record) => !(isOwnRecord(record) && record.kind === "deleted"),
      );
      // The row's own record is removed last, so that an interrupted removal can be repeated.
      await recordSet.removeRecords(sortBy(records, isOwnRecord).map((record) => record.id));
      mediaKeys.push(...records.map((record) => record.payload.remoteKey));
    }
    await mediaFiles.removeFiles(mediaKeys);
  }

  async function discardItem(id) {
    const item = outbox.getRecord(id);
    if (!item || (item.wasSent && !item.isFailed)) {
      throw new AppError(`Outbox item ${id} has been sent`, {
        reason: "already_sent",
        userMessage: "This may already have been sent, so it can't be discarded. Sync to find out.",
      });
    }
    if (item.isNewRow) {
      await discardRow(item.rowId);
      return;
    }
    await outbox.removeRecords([id]);
    // A report file stays, because the draft of the results references it.
    if (item.name === "submitOrder") {
      await mediaFiles.removeFiles([item.mediaKey]);
    }
  }

  function subscribeToUnsentWork(listener) {
    const unsubscribers = Object.values(recordSets).map(({ subscribe }) => subscribe(listener));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    getUnsentWork,
    getUnsentChildren,
    subscribeToUnsentWork,
    findRowRecords,
    discardRow,
    discardItem,
    retryItem: (id) => outbox.updateRecord(id, INITIAL_RETRY_STATE),
    retryUpload: (mediaKey) => uploads.updateRecord(mediaKey, INITIAL_RETRY_STATE),
    reloadRecord: ({ source, id }) => recordSets[source].loadRecord(id),
    discardUnreadableRecord: ({ source, id }) => recordSets[source].removeRecords([id]),
  };
}
