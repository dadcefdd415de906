import { AppError } from "../domain/errors";
import { planRowWrite } from "./planRowWrite";
import { isPermanentError } from "./retryPolicy";
import { findDeletionsOfUnseenChildren } from "./unseenChildren";

// Each read is a request of its own, so a batch skips it for a row that no known attempt has sent.
// Should the server hold a later version, the rules reject the batch, and each row is then read.
function buildTargets(items) {
  return items.map(({ table, rowId, op, isNewRow, baseVersions, attempts }) => {
    const isFirstVersion = op === "upsert" && isNewRow && baseVersions.length === 0;
    return {
      table,
      id: rowId,
      isAssumedAbsent: items.length > 1 && isFirstVersion && attempts === 0,
    };
  });
}

/**
 * Returns `commitBatch(items)`, which writes `items` in one transaction and resolves to the result
 * of `planRowWrite` for each.
 */
export function createBatchCommitter({ services, connection, journal }) {
  function findServerRows(table, filters) {
    return connection.runRequest(() => services.remoteDatabase.findRows(table, filters));
  }

  /** Stores the conflicts of `plans`, and resolves to those that were not stored before. */
  async function saveConflicts(plans) {
    const conflicts = plans.map((plan) => plan.conflict).filter(Boolean);
    const outcomes = await Promise.all(conflicts.map((conflict) => journal.saveConflict(conflict)));
    return conflicts.filter((conflict, index) => outcomes[index]);
  }

  return async function commitBatch(items) {
    const supersededDeletions = await findDeletionsOfUnseenChildren(items, findServerRows);
    const targets = buildTargets(items);
    let plans = [];
    let newConflicts = [];
    let isAbandoned = false;

    async function planWrites(serverRows) {
      if (isAbandoned) {
        throw new AppError("The transaction read its rows after its timeout", {
          code: "cancelled",
        });
      }
      plans = items.map((item, index) =>
        planRowWrite(item, serverRows[index], {
          time: services.getTime(),
          hasUnseenChildren: supersededDeletions.includes(item),
        }),
      );
      // The replaced versions are stored before the commit, whose response may never arrive.
      newConflicts = await saveConflicts(plans);
      connection.assertAuthorized();
      return plans.map((plan) => plan.fields);
    }

    try {
      await connection.runRequest(() => services.remoteDatabase.updateRows(targets, planWrites));
      return plans;
    } catch (error) {
      isAbandoned = true;
      if (isPermanentError(error)) {
        // A conflict stored by an earlier attempt stays, because that attempt may have committed.
        await Promise.all(newConflicts.map((conflict) => journal.removeConflict(conflict)));
      }
      throw error;
    }
  };
}
