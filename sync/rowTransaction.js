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

  return async function commitBatch(items) {
    const supersededDeletions = await findDeletionsOfUnseenChildren(items, findServerRows);
    const targets = buildTargets(items);
    let plans = [];
    let isAbandoned = false;
    const getConflicts = () => plans.map((plan) => plan.conflict).filter(Boolean);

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
  };
}
