import chunk from "lodash/chunk";
import pick from "lodash/pick";

import { firestore } from "./core/firebase";
import { buildQuery, getRowReference, readRows, setSyncedRow } from "./core/rows";
import { removeMedia } from "./media/mediaAccess";

const TOMBSTONE_FIELDS = ["id", "orgId", "ownerId", "createdAt", "updatedAt", "deleted"];
const CONCURRENT_ROW_COUNT = 50;

/** Returns the row when this write made it a tombstone, otherwise null. */
function getNewTombstone(event) {
  const row = event.data.after.data();
  const wasDeleted = event.data.before.data()?.deleted;
  return row?.deleted && !wasDeleted ? row : null;
}

async function purgeChildRows(table, inspection, purgeRow) {
  const rows = await readRows(
    buildQuery(table, { orgId: inspection.orgId, inspectionId: inspection.id }),
  );
  for (const rowGroup of chunk(rows, CONCURRENT_ROW_COUNT)) {
    await Promise.all(rowGroup.map((row) => purgeRow(getRowReference(table, row.id), row)));
  }
}

// The row first becomes a tombstone, which releases its file. It is deleted last, so a retry of an
// interrupted purge can read its remoteKey.
async function purgePhotoRow(reference, { remoteKey }) {
  if (remoteKey) {
    await reference.set({ deleted: true }, { merge: true });
    await removeMedia(remoteKey);
  }
  await reference.delete();
}

/** Removes a deleted inspection's children, files and content. Its empty tombstone is permanent. */
export async function purgeInspection(inspection) {
  await purgeChildRows("photos", inspection, purgePhotoRow);
  await purgeChildRows("samples", inspection, (reference) => reference.delete());
  await purgeChildRows("homogeneousAreas", inspection, (reference) => reference.delete());
  const batch = firestore.batch();
  setSyncedRow(batch, "inspections", pick(inspection, TOMBSTONE_FIELDS));
  await batch.commit();
}

export async function handleInspectionWritten(event) {
  const inspection = getNewTombstone(event);
  if (inspection) {
    await purgeInspection(inspection);
  }
}

/** Removes the bytes of a deleted photo. */
export async function handlePhotoWritten(event) {
  const remoteKey = getNewTombstone(event)?.remoteKey;
  if (remoteKey) {
    await removeMedia(remoteKey);
  }
}
