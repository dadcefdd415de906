import mapValues from "lodash/mapValues";

import { AppError } from "../../domain/errors";
import { INITIAL_RETRY_STATE } from "./retryState";
import { createRowGuards } from "./rowGuards";
import { getClientFields, INSPECTION_CHILD_TABLE_NAMES, TABLES } from "./tables";

const MILLISECONDS_PER_SECOND = 1000;

/**
 * Returns the `updatedAt` of an edit made at `time`, which is later than both versions before it.
 * Sync identifies a version by this value. When `time` is not after the server's version, its
 * milliseconds are therefore added, so that two devices do not derive the same one.
 */
function getNextUpdatedAt({ time, serverRow, unsentRow }) {
  const serverUpdatedAt = serverRow?.updatedAt ?? 0;
  const offsetMs = 1 + (time % MILLISECONDS_PER_SECOND);
  const earliestTime = time > serverUpdatedAt ? time : serverUpdatedAt + offsetMs;
  return Math.max(earliestTime, (unsentRow?.updatedAt ?? 0) + 1);
}

/** Turns edits of owned rows into outbox items. The caller serializes the calls. */
export function createRowEditor(dependencies) {
  const { member, services, rowStore, cache, loader, mediaFiles } = dependencies;
  const { outbox, uploads, unsentWork } = dependencies;
  const { requireOwnRow, requireWritableRow } = createRowGuards(dependencies);

  async function saveRow(table, row, childVersions) {
    const serverRow = cache.getServerRow(table, row.id);
    const unsentRow = outbox.getRowItem(table, row.id)?.payload;
    const payload = mapValues(getClientFields(table, row), (value) => value ?? null);
    payload.updatedAt = getNextUpdatedAt({ time: services.getTime(), serverRow, unsentRow });
    await outbox.putRowItem(table, payload, { serverRow, childVersions });
    return cache.getRow(table, row.id);
  }

  // The upload is queued first, so that termination cannot leave a photo whose file is never sent.
  async function saveNewPhoto(photo) {
    await uploads.putRecord({
      ...INITIAL_RETRY_STATE,
      id: photo.remoteKey,
      table: "photos",
      rowId: photo.id,
      inspectionId: photo.inspectionId,
      payload: photo,
      savedAt: services.getTime(),
    });
    try {
      return await saveRow("photos", photo);
    } catch (error) {
      await uploads.removeRecords([photo.remoteKey]);
      throw error;
    }
  }

  async function createRow(table, fields) {
    if (TABLES[table].parentField) {
      await requireOwnRow("inspections", fields.inspectionId);
      await loader.loadChildRows(table, fields.inspectionId);
    }
    // A draft that outlives its save repeats the ID.
    if (await loader.loadRow(table, fields.id)) {
      return updateRow(table, fields.id, fields);
    }
    if (cache.isRowDeleted(table, fields.id)) {
      throw new AppError(`Row ${fields.id} of ${table} is deleted`, { code: "not-found" });
    }
    const row = {
      ...fields,
      id: fields.id ?? services.createId(),
      orgId: member.orgId,
      ownerId: member.id,
      createdAt: services.getTime(),
      deleted: false,
    };
    return table === "photos" ? saveNewPhoto(row) : saveRow(table, row);
  }

  /** `changes` is an object of fields, or a function from the current row to one. */
  async function updateRow(table, id, changes) {
    const row = await requireWritableRow(table, id, "upsert");
    const fields = typeof changes === "function" ? changes(row) : changes;
    const { orgId, ownerId, createdAt } = row;
    return saveRow(table, { ...row, ...fields, id, orgId, ownerId, createdAt });
  }

  /** Each row is its own atomic write, but screens update once. */
  function updateRows(table, ids, changes) {
    return outbox.batchChanges(async () => {
      for (const id of new Set(ids)) {
        await updateRow(table, id, changes);
      }
    });
  }

  /** Resolves to each `updatedAt` of the inspection's children that this device pulled or wrote. */
  async function loadChildVersions(inspectionId) {
    const storedRowLists = await Promise.all(
      INSPECTION_CHILD_TABLE_NAMES.map((table) => rowStore.readChildRows(table, inspectionId)),
    );
    const items = unsentWork.findRowRecords(outbox, inspectionId);
    return [
      ...storedRowLists.flat().map((row) => row.updatedAt),
      ...items.flatMap((item) => [...item.baseVersions, item.payload.updatedAt]),
    ];
  }

  // The deletion of a row that the server may hold can be superseded or rejected. A file that is not
  // uploaded is the only copy, so it then stays until the server confirms the deletion.
  async function removePhotoFile({ id, remoteKey }) {
    const canBeOnServer = outbox.getRowItem("photos", id).baseVersions.length > 0;
    if (canBeOnServer && uploads.getRecord(remoteKey)) {
      return;
    }
    await uploads.removeRecords([remoteKey]);
    await mediaFiles.removeFiles([remoteKey]);
  }

  async function deleteRow(table, id) {
    const row = await requireWritableRow(table, id, "delete");
    const childVersions = table === "inspections" ? await loadChildVersions(id) : undefined;
    await saveRow(table, { ...row, deleted: true }, childVersions);
    if (table === "photos") {
      await removePhotoFile(row);
    }
  }

  /** Deletes the photo of an upload, because its row would otherwise never get an image. */
  async function discardUpload(mediaKey) {
    const upload = uploads.getRecord(mediaKey);
    const photos = upload ? await loader.loadChildRows("photos", upload.inspectionId) : [];
    if (photos.some((photo) => photo.id === upload.rowId)) {
      await deleteRow("photos", upload.rowId);
    }
    await uploads.removeRecords([mediaKey]);
  }

  return { createRow, updateRow, updateRows, deleteRow, discardUpload };
}
