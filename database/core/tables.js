const BUCKET_COUNT_OF_LARGE_TABLE = 256;

const SMALL_TABLE = { bucketCount: 1 };
const LARGE_TABLE = { bucketCount: BUCKET_COUNT_OF_LARGE_TABLE };
const INSPECTION_CHILD_TABLE = { ...LARGE_TABLE, parentField: "inspectionId" };
const ORDER_CHILD_TABLE = { ...LARGE_TABLE, parentField: "orderId" };

/**
 * How each table is stored. `bucketCount` is part of the storage format. `serverFields` are the
 * fields of an owned row that only the server writes.
 */
export const TABLES = {
  organizations: SMALL_TABLE,
  members: SMALL_TABLE,
  labs: SMALL_TABLE,
  templates: SMALL_TABLE,
  licenses: SMALL_TABLE,
  sites: { bucketCount: 64 },
  notifications: { bucketCount: 16 },
  inspections: { ...LARGE_TABLE, serverFields: ["activeOrderCount"] },
  orders: LARGE_TABLE,
  samples: { ...INSPECTION_CHILD_TABLE, serverFields: ["orderId", "analysisCode"] },
  photos: INSPECTION_CHILD_TABLE,
  homogeneousAreas: { ...INSPECTION_CHILD_TABLE, bucketCount: 64 },
  results: ORDER_CHILD_TABLE,
  statusEvents: ORDER_CHILD_TABLE,
};

export const TABLE_NAMES = Object.keys(TABLES);

export const INSPECTION_CHILD_TABLE_NAMES = TABLE_NAMES.filter(
  (table) => TABLES[table].parentField === "inspectionId",
);

/** Returns the key of a whole table, or of the rows of `table` under `parentId`. */
export function getGroupKey(table, parentId = null) {
  return parentId === null ? table : `${table}/parent/${parentId}`;
}

export function getRowKey(table, id) {
  return `${table}/${id}`;
}

export function getRecentRowsKey(table) {
  return `recent/${table}`;
}

/** Returns the fields of `row` that the device may push. */
export function getClientFields(table, row) {
  const fields = { ...row };
  delete fields.syncedAt;
  TABLES[table].serverFields?.forEach((field) => delete fields[field]);
  return fields;
}

export function compareNewestFirst(left, right) {
  return (right.createdAt ?? 0) - (left.createdAt ?? 0) || (left.id < right.id ? 1 : -1);
}

/**
 * Returns whether the server row `row` replaces `storedRow`. An acknowledged write keeps the
 * `syncedAt` of the version before it until its own is pulled, so `updatedAt` breaks a tie, or
 * `readAt` for a notification.
 */
export function isNewerVersion(row, storedRow) {
  if (!storedRow) {
    return true;
  }
  if (storedRow.deleted || row.deleted) {
    return !storedRow.deleted;
  }
  if (row.syncedAt !== storedRow.syncedAt) {
    return row.syncedAt > storedRow.syncedAt;
  }
  const isNewlyRead = Boolean(row.readAt) && !storedRow.readAt;
  return isNewlyRead || (row.updatedAt ?? 0) > (storedRow.updatedAt ?? 0);
}
