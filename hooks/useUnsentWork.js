import partition from "lodash/partition";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { useCaptureQueue } from "../context/CaptureQueueContext";
import { selectUnsentWork } from "../context/store/syncSlice";
import { findBlockingItems } from "../sync/dependencies";
import { getSeparateUploads } from "../sync/syncStatus";
import { useDatabase } from "./useDatabase";
import { useFailedCaptures } from "./useFailedCaptures";

function buildEntries(kind, records, blockingItems = new Map()) {
  return records.map((record) => ({
    id: `${kind}/${record.id}`,
    kind,
    record,
    blockingItem: blockingItems.get(record.id) ?? null,
  }));
}

function groupEntries(unsentWork, failedCaptures) {
  const { items, conflicts, unreadableRecords } = unsentWork;
  const [failedEntries, pendingEntries] = partition(
    [
      ...buildEntries("item", items, findBlockingItems(items)),
      ...buildEntries("upload", getSeparateUploads(unsentWork)),
    ],
    (entry) => entry.record.isFailed,
  );
  const [uploadEntries, changeEntries] = partition(
    pendingEntries,
    ({ kind, record }) =>
      kind === "upload" || (record.table === "photos" && record.isNewRow && record.op === "upsert"),
  );
  return {
    failedEntries: [
      ...failedEntries,
      ...buildEntries("capture", failedCaptures),
      ...buildEntries("unreadable", unreadableRecords),
    ],
    conflictEntries: buildEntries("conflict", conflicts),
    changeEntries,
    uploadEntries,
  };
}

/** Returns the Sync screen's lists. An entry is an item, upload, capture, conflict or unreadable. */
export function useUnsentWork() {
  const unsentWork = useSelector(selectUnsentWork);
  const failedCaptures = useFailedCaptures();
  return useMemo(() => groupEntries(unsentWork, failedCaptures), [unsentWork, failedCaptures]);
}

export function useUnsentWorkActions() {
  const database = useDatabase();
  const captureQueue = useCaptureQueue();
  const retryFunctions = {
    item: ({ id }) => database.retryItem(id),
    upload: ({ id }) => database.retryUpload(id),
    capture: captureQueue.retryCapture,
    unreadable: database.reloadRecord,
  };
  const discardFunctions = {
    item: ({ id }) => database.discardItem(id),
    upload: ({ id }) => database.discardUpload(id),
    capture: ({ id }) => captureQueue.discardCapture(id),
    conflict: ({ id }) => database.discardConflict(id),
    unreadable: database.discardUnreadableRecord,
  };
  return {
    retryEntry: ({ kind, record }) => retryFunctions[kind](record),
    discardEntry: ({ kind, record }) => discardFunctions[kind](record),
    restoreConflict: database.restoreConflict,
    getUnsentChildren: database.getUnsentChildren,
  };
}
