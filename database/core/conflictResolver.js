import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";

import { buildMediaKey } from "../../domain/media";
import { buildConflict } from "./conflicts";
import { TABLES } from "./tables";

const REFERENCE_FIELDS = ["inspectionId", "sampleId", "homogeneousAreaId"];

function buildCopy({ table, payload }, newIds) {
  const id = newIds[payload.id];
  if (table === "inspections") {
    return { ...payload, id, status: "draft", completedAt: null };
  }
  const copy = { ...payload, id };
  if (newIds[payload.inspectionId]) {
    // A sibling with no new ID was deleted with the inspection.
    Object.assign(
      copy,
      mapValues(pick(payload, REFERENCE_FIELDS), (oldId) => newIds[oldId] ?? null),
    );
  }
  if (table === "photos") {
    // The server removes the bytes of a deleted photo, so the copy needs its own media key.
    copy.remoteKey = buildMediaKey({ orgId: copy.orgId, kind: "photo", uid: copy.ownerId, id });
  }
  return copy;
}

/** Restores or discards replaced versions. The caller serializes the calls. */
export function createConflictResolver(dependencies) {
  const { services, cache, loader, conflicts, unsentWork, editor, mediaFiles } = dependencies;

  /** Resolves to the IDs of an interrupted restore, unless its copy has been deleted since. */
  async function loadReusableIds({ table, rowId, newIds = {} }) {
    await loader.loadRow(table, newIds[rowId]);
    return cache.isRowDeleted(table, newIds[rowId]) ? {} : newIds;
  }

  // The new IDs are stored first, so that repeating an interrupted restore creates no duplicate.
  async function assignNewIds(conflict, records) {
    const newIds = Object.fromEntries(records.map(({ rowId }) => [rowId, services.createId()]));
    const reusableIds = await loadReusableIds(conflict);
    await conflicts.updateRecord(conflict.id, { newIds: { ...newIds, ...reusableIds } });
    return conflicts.getRecord(conflict.id).newIds;
  }

  async function saveCopy({ table, payload }, copy) {
    if (TABLES[table].parentField) {
      await loader.loadChildRows(table, copy.inspectionId);
    }
    // An interrupted restore saved this copy, and the user may have edited or deleted it since.
    if ((await loader.loadRow(table, copy.id)) || cache.isRowDeleted(table, copy.id)) {
      return;
    }
    if (table === "photos") {
      await mediaFiles.copyFile(payload.remoteKey, copy.remoteKey);
    }
    await editor.createRow(table, copy);
  }

  // A tombstone is permanent, so deleted rows are restored under new IDs.
  async function restoreDeletedRow(conflict) {
    const children = Object.values(unsentWork.getUnsentChildren(conflict.rowId)).flat();
    const records = [conflict, ...children];
    const newIds = await assignNewIds(conflict, records);
    for (const record of records) {
      await saveCopy(record, buildCopy(record, newIds));
    }
    for (const version of findOtherVersions(conflict.rowId, records)) {
      await conflicts.putRecord(buildConflict({ ...version, row: buildCopy(version, newIds) }));
    }
    await unsentWork.discardRow(conflict.rowId);
  }

  /** Returns the unresolved edit conflicts whose rows `records` restore in another version. */
  function findOtherVersions(rowId, records) {
    const payloadsByRowId = new Map(records.map((record) => [record.rowId, record.payload]));
    return unsentWork
      .findRowRecords(conflicts, rowId)
      .filter((version) => version.kind !== "deleted" && payloadsByRowId.has(version.rowId))
      .filter((version) => !isEqual(version.payload, payloadsByRowId.get(version.rowId)));
  }

  async function restoreConflict(id) {
    const conflict = conflicts.getRecord(id);
    if (!conflict) {
      return;
    }
    const { kind, table, rowId, payload } = conflict;
    if (TABLES[table].parentField) {
      await loader.loadChildRows(table, conflict.inspectionId);
    }
    if (kind === "deleted") {
      await restoreDeletedRow(conflict);
    } else if (payload.deleted) {
      await editor.deleteRow(table, rowId);
    } else {
      await editor.updateRow(table, rowId, payload);
    }
    await conflicts.removeRecords([id]);
  }

  async function discardConflict(id) {
    const conflict = conflicts.getRecord(id);
    if (conflict?.kind === "deleted") {
      await unsentWork.discardRow(conflict.rowId);
    }
    await conflicts.removeRecords([id]);
  }

  return { restoreConflict, discardConflict };
}
