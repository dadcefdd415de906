import isEmpty from "lodash/isEmpty";
import uniq from "lodash/uniq";

/** Resolves to the server's rows of the inspections that have an unsent sample, area or photo. */
async function readParentsOfUnsentWork({ rowStore, unsentWork }) {
  const { items, uploads, conflicts } = unsentWork.getUnsentWork();
  const inspectionIds = [...items, ...uploads, ...conflicts].map((record) => record.inspectionId);
  const parentIds = uniq(inspectionIds).filter(
    (id) => id && !isEmpty(unsentWork.getUnsentChildren(id)),
  );
  const parents = await Promise.all(parentIds.map((id) => rowStore.readRow("inspections", id)));
  return parents.filter(Boolean);
}

/**
 * Drops what the member downloaded under a previous role, lab or active state. The member's own
 * inspection stays while it has an unsent child, because Restore needs it should its tombstone arrive.
 */
export async function removeServerRows(dependencies) {
  const { rowStore, cache, loader, mediaFiles } = dependencies;
  const parents = await readParentsOfUnsentWork(dependencies);
  // Only its row identifies a file as uploaded, so the files are removed first.
  await mediaFiles.removeUploadedFiles();
  await rowStore.removeAllRows();
  cache.clearServerRows();
  loader.cacheStoredRows("inspections", await rowStore.writeRows("inspections", parents));
}
