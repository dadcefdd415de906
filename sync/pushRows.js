import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import partition from "lodash/partition";

import { TABLES } from "../database/core/tables";
import { AppError } from "../domain/errors";
import { planRowWrite } from "./planRowWrite";
import { isPermanentError } from "./retryPolicy";

const MAX_BATCH_ROW_COUNT = 100;
// The rules read each child's inspection, and may read 20 documents in one transaction.
const MAX_BATCH_PARENT_COUNT = 15;
const CONCURRENT_BATCH_COUNT = 5;

function buildBatches(items) {
  const [childItems, topLevelItems] = partition(items, (item) => TABLES[item.table].parentField);
  const siblingGroups = Object.values(groupBy(childItems, "inspectionId"));
  const childGroups = chunk(siblingGroups, MAX_BATCH_PARENT_COUNT).map((groups) => groups.flat());
  return [topLevelItems, ...childGroups].flatMap((group) => chunk(group, MAX_BATCH_ROW_COUNT));
}

/** Returns `pushRows(items)`, which resolves to `{ item, error }` for each transient failure. */
export function createRowPusher({ services, connection, journal }) {
  async function commitBatch(items) {
    const targets = items.map((item) => ({ table: item.table, id: item.rowId }));
    let plans = [];
    let isAbandoned = false;
    const getConflicts = () => plans.map((plan) => plan.conflict).filter(Boolean);

    async function planWrites(serverRows) {
      if (isAbandoned) {
        throw new AppError("The transaction read its rows after its timeout", {
          code: "cancelled",
        });
      }
      plans = items.map((item, index) => planRowWrite(item, serverRows[index], services.getTime()));
      // The losing versions are stored before the commit, whose response may never arrive.
      await Promise.all(getConflicts().map((conflict) => journal.saveConflict(conflict)));
      connection.assertAuthorized();
      return plans.map((plan) => plan.fields);
    }

    try {
      await connection.runRequest(() => services.remoteDatabase.updateRows(targets, planWrites));
      return plans;
    } catch (error) {
      isAbandoned = true;
      if (isPermanentError(error)) {
        await Promise.all(getConflicts().map((conflict) => journal.removeConflict(conflict)));
      }
      throw error;
    }
  }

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

  return function pushRows(items) {
    return pushBatches(buildBatches(items));
  };
}
