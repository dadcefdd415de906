import { INSPECTION_CHILD_TABLE_NAMES } from "../database/core/tables";

async function hasUnseenChildren(item, findServerRows) {
  const filters = { orgId: item.payload.orgId, inspectionId: item.rowId, deleted: false };
  const rowLists = await Promise.all(
    INSPECTION_CHILD_TABLE_NAMES.map((table) => findServerRows(table, filters)),
  );
  const seenVersions = new Set(item.childVersions);
  return rowLists.flat().some((row) => !seenVersions.has(row.updatedAt));
}

/**
 * Resolves to the inspection deletions among `items` that would purge a sample, area or photo that
 * another device synced and this one had not received when the user chose to delete.
 */
export async function findDeletionsOfUnseenChildren(items, findServerRows) {
  const deletions = items.filter(({ table, op }) => table === "inspections" && op === "delete");
  const outcomes = await Promise.all(
    deletions.map((item) => hasUnseenChildren(item, findServerRows)),
  );
  return deletions.filter((item, index) => outcomes[index]);
}
