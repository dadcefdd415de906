import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { TABLES } from "../database/core/tables";
import { getNextWindowSize, INITIAL_WINDOW_SIZE, MAX_WINDOW_SIZE } from "./pushWindow";
import { isPermanentError } from "./retryPolicy";
import { createBatchCommitter } from "./rowTransaction";

const MAX_BATCH_ROW_COUNT = 100;
// The rules read each child's inspection, and may read 20 documents in one transaction.
const MAX_BATCH_PARENT_COUNT = 15;
const CONCURRENT_BATCH_COUNT = MAX_WINDOW_SIZE / MAX_BATCH_ROW_COUNT;

function buildBatches(items) {
  const [childItems, topLevelItems] = partition(items, (item) => TABLES[item.table].parentField);
  const siblingGroups = Object.values(groupBy(childItems, "inspectionId"));
  const childGroups = chunk(siblingGroups, MAX_BATCH_PARENT_COUNT).map((groups) => groups.flat());
  return [topLevelItems, ...childGroups].flatMap((group) => chunk(group, MAX_BATCH_ROW_COUNT));
}

/** Returns `pushRows(items)`, which resolves to `{ item, error }` for each transient failure. */
export function createRowPusher({ services, connection, journal }) {
  const commitBatch = createBatchCommitter({ services, connection, journal });
  let windowSize = INITIAL_WINDOW_SIZE;

  async function handleBatchError(items, error) {
    const isRejected = isPermanentError(error);
    if (isRejected && items.length > 1) {
      return pushBatches(items.map((item) => [item]));
    }
    await journal.recordItemFailures(items, error, isRejected);
    return isRejected ? [] : items.map((item) => ({ item, error }));
  }

  async function pushBatch(queuedItems) {
    const items = await journal.beginRowPush(queuedItems);
    try {
      const [rejectedPlans, acceptedPlans] = partition(await commitBatch(items), "error");
      await journal.completeRowPush(acceptedPlans);
      for (const { item, error } of rejectedPlans) {
        await journal.recordItemFailures([item], error, true);
      }
      return [];
    } catch (error) {
      return handleBatchError(items, error);
    }
  }

  async function pushBatches(batches) {
    const failures = [];
    for (const concurrentBatches of chunk(batches, CONCURRENT_BATCH_COUNT)) {
      const pushes = concurrentBatches.map(pushBatch);
      // Even when one batch throws, the pass ends only after the others, so passes never overlap.
      await Promise.allSettled(pushes);
      failures.push(...(await Promise.all(pushes)).flat());
    }
    return failures;
  }

  async function pushWindow(items) {
    const startTime = performance.now();
    const failures = await pushBatches(buildBatches(items));
    windowSize = getNextWindowSize(windowSize, {
      rowCount: items.length,
      durationMs: performance.now() - startTime,
      hasFailed: failures.length > 0,
    });
    return failures;
  }

  return async function pushRows(items) {
    // Sorted by `attempts`, so that a row that always times out blocks no other row.
    const remainingItems = sortBy(items, "attempts");
    const failures = [];
    while (remainingItems.length > 0) {
      const windowItems = remainingItems.splice(0, windowSize);
      const windowFailures = await pushWindow(windowItems);
      failures.push(...windowFailures);
      // When even a single row fails, the rest wait for the next pass.
      if (windowItems.length === 1 && windowFailures.length === 1) {
        const [{ error }] = windowFailures;
        return [...failures, ...remainingItems.map((item) => ({ item, error }))];
      }
    }
    return failures;
  };
}
