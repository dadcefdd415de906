import { getClientFields } from "./tables";

export function getDeletionConflictId(rowId) {
  return `deleted/${rowId}`;
}

/**
 * Builds the record that preserves `row`, a replaced version. `kind` is `superseded` (this device's
 * edit), `overwritten` (another device's edit) or `deleted` (deleted on another device).
 */
export function buildConflict({ kind, table, row, savedAt }) {
  return {
    id: kind === "deleted" ? getDeletionConflictId(row.id) : `${kind}/${row.id}/${row.updatedAt}`,
    kind,
    table,
    rowId: row.id,
    inspectionId: table === "inspections" ? row.id : (row.inspectionId ?? null),
    payload: getClientFields(table, row),
    savedAt,
  };
}
