import { error as logError } from "firebase-functions/logger";

import { buildQuery, readRows } from "./core/rows";
import { removeMedia } from "./media/mediaAccess";
import { deleteUploadRecord, readUploadRecords } from "./media/mediaStorage";
import { purgeInspection } from "./purge";

const UNREFERENCED_FILE_LIFETIME_MS = 7 * 24 * 60 * 60_000;

// Firestore drops a trigger event above 512 KB, such as the deletion of a large inspection. A purged
// tombstone has no status, so the query matches only those that the trigger missed.
function readUnpurgedInspections() {
  const tombstones = buildQuery("inspections", { deleted: true });
  return readRows(tombstones.where("status", "in", ["draft", "completed"]));
}

async function removeUnreferencedFile(uploadRecord) {
  await removeMedia(uploadRecord.mediaKey);
  await deleteUploadRecord(uploadRecord);
}

/**
 * Removes content and files that no record uses. The next run continues an interrupted one. One run
 * serves every organization, so it rejects only after it has tried every document.
 */
export async function removeOrphanedData() {
  const failedPaths = [];
  // onSchedule logs only the message of a rejection, so each cause is logged here.
  function recordFailure(path, error) {
    logError(`Cleanup failed for ${path}`, error);
    failedPaths.push(path);
  }

  for (const inspection of await readUnpurgedInspections()) {
    await purgeInspection(inspection).catch((error) =>
      recordFailure(`inspections/${inspection.id}`, error),
    );
  }
  for (const uploadRecord of await readUploadRecords(Date.now() - UNREFERENCED_FILE_LIFETIME_MS)) {
    await removeUnreferencedFile(uploadRecord).catch((error) =>
      recordFailure(`mediaUploads/${uploadRecord.uploadId}`, error),
    );
  }
  if (failedPaths.length > 0) {
    throw new Error(`Cleanup failed for ${failedPaths.join(", ")}`);
  }
}
