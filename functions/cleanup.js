import { buildQuery, readRows } from "./core/rows";
import { removeMedia } from "./media/mediaAccess";
import { deleteUploadRecord, readUploadRecords } from "./media/mediaStorage";
import { purgeInspection } from "./purge";

const UNREFERENCED_FILE_LIFETIME_MS = 7 * 24 * 60 * 60_000;

// Firestore drops a trigger event above 512 KB, such as the deletion of a large inspection. A purged
// tombstone has no status, so the query matches only those that the trigger missed.
async function purgeMissedInspections() {
  const tombstones = buildQuery("inspections", { deleted: true });
  const inspections = await readRows(tombstones.where("status", "in", ["draft", "completed"]));
  for (const inspection of inspections) {
    await purgeInspection(inspection);
  }
}

async function removeUnreferencedFiles() {
  const uploadRecords = await readUploadRecords(Date.now() - UNREFERENCED_FILE_LIFETIME_MS);
  for (const uploadRecord of uploadRecords) {
    await removeMedia(uploadRecord.mediaKey);
    await deleteUploadRecord(uploadRecord);
  }
}

/** Removes content and files that no record uses. The next run continues an interrupted one. */
export async function removeOrphanedData() {
  await purgeMissedInspections();
  await removeUnreferencedFiles();
}
