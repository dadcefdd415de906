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
  const errorsByPath = new Map();
  for (const inspection of await readUnpurgedInspections()) {
    await purgeInspection(inspection).catch((error) =>
      errorsByPath.set(`inspections/${inspection.id}`, error),
    );
  }
  for (const uploadRecord of await readUploadRecords(Date.now() - UNREFERENCED_FILE_LIFETIME_MS)) {
    await removeUnreferencedFile(uploadRecord).catch((error) =>
      errorsByPath.set(`mediaUploads/${uploadRecord.uploadId}`, error),
    );
  }
  if (errorsByPath.size > 0) {
    const pathsText = [...errorsByPath.keys()].join(", ");
    throw new AggregateError(errorsByPath.values(), `Cleanup failed for ${pathsText}`);
  }
}
