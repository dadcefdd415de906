import mapValues from "lodash/mapValues";
import pick from "lodash/pick";

import { buildMediaKey } from "../../domain/media";
import { getClientFields, TABLES } from "./tables";

const ID_FIELDS = ["id", "inspectionId", "sampleId", "homogeneousAreaId"];
const DRAFT_FIELDS = { status: "draft", completedAt: null };

/**
 * Builds the record that keeps `row`, a version that lost. `kind` is `superseded` (this device's
 * edit lost), `overwritten` (another device's edit lost) or `deleted` (deleted on another device).
 */
export function buildConflict({ kind, table, row, savedAt }) {
  return {
    id: kind === "deleted" ? `${kind}/${row.id}` : `${kind}/${row.id}/${row.updatedAt}`,
    kind,
    table,
    rowId: row.id,
    inspectionId: table === "inspections" ? row.id : (row.inspectionId ?? null),
    payload: getClientFields(table, row),
    savedAt,
  };
}

/** Restores or discards losing versions. The caller serializes the calls. */
export function createConflictResolver(parts) {
  const { services, loader, conflicts, unsentWork, editor, mediaFiles } = parts;

  // The new IDs are stored first, so that repeating an interrupted restore creates no duplicate.
  async function assignNewIds(conflict, records) {
    const newIds = Object.fromEntries(records.map(({ rowId }) => [rowId, services.createId()]));
    await conflicts.updateRecord(conflict.id, { newIds: { ...newIds, ...conflict.newIds } });
    return conflicts.getRecord(conflict.id).newIds;
  }

  async function createCopy(table, row) {
    if (table !== "photos") {
      await editor.createRow(table, row);
      return;
    }
    // The server removes the bytes of a deleted photo, so the copy needs its own media key.
    const remoteKey = buildMediaKey({
      orgId: row.orgId,
      kind: "photo",
      uid: row.ownerId,
      id: row.id,
    });
    await mediaFiles.copyFile(row.remoteKey, remoteKey);
    await editor.createRow(table, { ...row, remoteKey });
  }

  // A tombstone is permanent, so deleted work returns under new IDs.
  async function restoreDeletedRow(conflict) {
    const children = Object.values(unsentWork.getUnsentChildren(conflict.rowId)).flat();
    const newIds = await assignNewIds(conflict, [conflict, ...children]);
    const overrides = conflict.table === "inspections" ? DRAFT_FIELDS : null;
    await createCopy(conflict.table, {
      ...conflict.payload,
      ...overrides,
      id: newIds[conflict.rowId],
    });
    for (const { table, payload } of children) {
      const references = mapValues(pick(payload, ID_FIELDS), (id) => newIds[id] ?? null);
      await createCopy(table, { ...payload, ...references });
    }
    await unsentWork.discardRow(conflict.rowId);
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
