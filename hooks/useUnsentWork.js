import partition from "lodash/partition";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { selectUnsentWork } from "../context/store/syncSlice";
import { findBlockingItems } from "../sync/dependencies";
import { getSeparateUploads } from "../sync/syncStatus";
import { useDatabase } from "./useDatabase";

function buildEntries(kind, records, blockingItems = new Map()) {
  return records.map((record) => ({
    id: `${kind}/${record.id}`,
    kind,
    record,
    blockingItem: blockingItems.get(record.id) ?? null,
  }));
}

function groupEntries(unsentWork) {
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
    failedEntries: [...failedEntries, ...buildEntries("unreadable", unreadableRecords)],
    conflictEntries: buildEntries("conflict", conflicts),
    changeEntries,
    uploadEntries,
  };
}

/** Returns the lists of the Sync screen. An entry's `kind` is item, upload, conflict or unreadable. */
export function useUnsentWork() {
  const unsentWork = useSelector(selectUnsentWork);
  return useMemo(() => groupEntries(unsentWork), [unsentWork]);
}

export function useUnsentWorkActions() {
  const database = useDatabase();
  const retryFunctions = {
    item: ({ id }) => database.retryItem(id),
    upload: ({ id }) => database.retryUpload(id),
    unreadable: database.reloadRecord,
  };
  const discardFunctions = {
    item: ({ id }) => database.discardItem(id),
    upload: ({ id }) => database.discardUpload(id),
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
