import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import range from "lodash/range";

import { createTaskQueue } from "../../utils/taskQueue";
import { createBucketStore } from "./bucketStore";
import { hasRecentRows, selectRecentRows } from "./recentRows";
import { compareNewestFirst, TABLES } from "./tables";

const ORDER_INDEX_BUCKET_COUNT = 32;
// Values that arrive together are parsed in one task, which blocks input meanwhile.
const CONCURRENT_READ_COUNT = 16;

// Part of the storage format: another hash function would map stored rows to other buckets.
function getBucketIndex(id, bucketCount) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % bucketCount;
}

/** `partitionId` is the parent's ID in a child table, and the row's own ID in any other. */
function getRowBucket(table, partitionId) {
  return { table, name: getBucketIndex(partitionId, TABLES[table].bucketCount) };
}

function getRecentBucket(table) {
  return { table, name: "recent" };
}

function getOrderIndexBucket(inspectionId) {
  const bucketIndex = getBucketIndex(inspectionId, ORDER_INDEX_BUCKET_COUNT);
  return { table: "orders", name: `byInspection${bucketIndex}` };
}

function createRowReader({ readBucket }) {
  async function readRow(table, id) {
    const rows = await readBucket(getRowBucket(table, id));
    return rows.find((row) => row.id === id) ?? null;
  }

  async function readInspectionOrders(inspectionId) {
    const entries = await readBucket(getOrderIndexBucket(inspectionId));
    const matchingEntries = entries.filter((entry) => entry.inspectionId === inspectionId);
    const orders = await Promise.all(matchingEntries.map(({ id }) => readRow("orders", id)));
    return orders.filter(Boolean);
  }

  async function readChildRows(table, parentId) {
    if (table === "orders") {
      return readInspectionOrders(parentId);
    }
    const rows = await readBucket(getRowBucket(table, parentId));
    return rows.filter((row) => row[TABLES[table].parentField] === parentId);
  }

  /** Passes every row of `table` to `onRows`, a few buckets at a time. */
  async function scanTable(table, onRows) {
    for (const names of chunk(range(TABLES[table].bucketCount), CONCURRENT_READ_COUNT)) {
      const buckets = await Promise.all(names.map((name) => readBucket({ table, name })));
      onRows(buckets.flat());
    }
  }

  async function readTable(table) {
    const pages = [];
    await scanTable(table, (rows) => pages.push(rows));
    return pages.flat();
  }

  function readRecentRows(table) {
    return hasRecentRows(table) ? readBucket(getRecentBucket(table)) : readTable(table);
  }

  return { readRow, readChildRows, readRecentRows, readTable, scanTable };
}

function createRowWriter({ updateBucket, removeAllBuckets }, uid) {
  const enqueueWrite = createTaskQueue();

  /** Resolves to all rows of the updated buckets. */
  async function updateBuckets(rows, getBucket) {
    const updatedBuckets = [];
    for (const bucketRows of Object.values(groupBy(rows, (row) => getBucket(row).name))) {
      updatedBuckets.push(await updateBucket(getBucket(bucketRows[0]), bucketRows));
    }
    return updatedBuckets.flat();
  }

  function updateRecentRows(table, rows) {
    return updateBucket(getRecentBucket(table), rows, (mergedRows) => {
      const liveRows = mergedRows.filter((row) => !row.deleted).sort(compareNewestFirst);
      return selectRecentRows(table, liveRows, uid);
    });
  }

  /**
   * Resolves to the newest known version of each of `rows`. The writes are idempotent, and an
   * interrupted caller repeats them: a cursor advances, and an item leaves the outbox, afterwards.
   */
  async function writeRows(table, rows) {
    const partitionField = TABLES[table].parentField ?? "id";
    const storedRows = await updateBuckets(rows, (row) => getRowBucket(table, row[partitionField]));
    const writtenIds = new Set(rows.map((row) => row.id));
    const newestVersions = storedRows.filter((row) => writtenIds.has(row.id));
    if (table === "orders") {
      const entries = rows.map(({ id, inspectionId }) => ({ id, inspectionId }));
      await updateBuckets(entries, (entry) => getOrderIndexBucket(entry.inspectionId));
    }
    if (hasRecentRows(table)) {
      await updateRecentRows(table, newestVersions);
    }
    return newestVersions;
  }

  function removeChildRows(table, parentId) {
    return updateBucket(getRowBucket(table, parentId), [], (rows) =>
      rows.filter((row) => row[TABLES[table].parentField] !== parentId),
    );
  }

  return {
    writeRows: (table, rows) => enqueueWrite(() => writeRows(table, rows)),
    removeChildRows: (table, parentId) => enqueueWrite(() => removeChildRows(table, parentId)),
    removeAllRows: () => enqueueWrite(removeAllBuckets),
  };
}

/**
 * Stores the last known server version of each row. Rows are hashed into a fixed number of buckets,
 * because iOS rewrites its list of all keys whenever one is added.
 */
export function createRowStore({ values, uid, ...chunkListeners }) {
  const bucketStore = createBucketStore(values, chunkListeners);
  return { ...createRowReader(bucketStore), ...createRowWriter(bucketStore, uid) };
}
