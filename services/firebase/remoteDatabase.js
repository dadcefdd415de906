import {
  disableNetwork,
  doc,
  enableNetwork,
  runTransaction,
  serverTimestamp,
} from "firebase/firestore";

import { throwFirestoreError } from "./errors";
import { fetchRows, findRows, readRow, subscribeToRows } from "./rowQueries";

/**
 * Reads `targets` (`{ table, id }`) in one transaction and passes their rows, or null, to
 * `planWrites`, which resolves to the fields to merge into each target, or null to skip it.
 * A target with `isAssumedAbsent` is not read.
 */
function updateRows(firestore, targets, planWrites) {
  async function mergeRows(transaction) {
    const references = targets.map(({ table, id }) => doc(firestore, table, id));
    const rows = await Promise.all(
      targets.map(({ isAssumedAbsent }, index) =>
        isAssumedAbsent ? null : transaction.get(references[index]).then(readRow),
      ),
    );
    const writes = await planWrites(rows);
    writes.forEach((fields, index) => {
      if (fields) {
        const data = { ...fields, syncedAt: serverTimestamp() };
        // Unlike `merge`, `mergeFields` replaces a nested map, so a cleared answer stays cleared.
        transaction.set(references[index], data, { mergeFields: Object.keys(data) });
      }
    });
  }
  // With one attempt the transaction rejects when offline, and the outbox owns every retry.
  return runTransaction(firestore, mergeRows, { maxAttempts: 1 }).catch(throwFirestoreError);
}

// React Native gives the SDK no online event, so it would otherwise wait out its own backoff.
async function resetConnection(firestore) {
  // The SDK runs calls in order. Enqueuing both at once keeps a read from failing between them.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Runs the queries of sync/pullQueries.js, and the push transaction, against `firestore`. */
export function createRemoteDatabase(firestore) {
  return {
    fetchRows: (request) => fetchRows(firestore, request),
    findRows: (table, filters) => findRows(firestore, table, filters),
    subscribeToRows: (request, listeners) => subscribeToRows(firestore, request, listeners),
    updateRows: (targets, planWrites) => updateRows(firestore, targets, planWrites),
    resetConnection: () => resetConnection(firestore),
  };
}
