import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import { AppError } from "../../domain/errors";
import { translateAuthError } from "./errors";

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function translateFirestoreError(error) {
  if (error.name !== "FirebaseError") {
    return error;
  }
  // A request whose ID token cannot be refreshed rejects with Auth's error.
  if (error.code.startsWith("auth/")) {
    return translateAuthError(error);
  }
  return new AppError(error.message, { code: error.code, cause: error });
}

function throwFirestoreError(error) {
  throw translateFirestoreError(error);
}

function readRow(snapshot) {
  const row = snapshot.data();
  return row ? { ...row, id: snapshot.id, syncedAt: row.syncedAt?.toMillis?.() ?? null } : null;
}

// A position keeps the full precision of the timestamp, which milliseconds would lose.
function readPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get("syncedAt");
  return { seconds, nanoseconds, id: snapshot.id };
}

function buildFilterConstraints(filters) {
  return Object.entries(filters).map(([field, value]) => where(field, "==", value));
}

/** Runs the queries of sync/pullQueries.js, and the push transaction, against `firestore`. */
export function createRemoteDatabase(firestore) {
  function buildQuery({ table, filters, syncedAfter = 0, position, rowLimit }) {
    const constraints = [
      ...buildFilterConstraints(filters),
      where("syncedAt", ">", Timestamp.fromMillis(syncedAfter)),
      orderBy("syncedAt", "desc"),
      orderBy(documentId(), "desc"),
    ];
    if (position) {
      constraints.push(
        startAfter(new Timestamp(position.seconds, position.nanoseconds), position.id),
      );
    }
    if (rowLimit) {
      constraints.push(limit(rowLimit));
    }
    return query(collection(firestore, table), ...constraints);
  }

  /**
   * Resolves to `{ rows, nextPosition }`, newest first. `request` is a pull query with optional
   * `syncedAfter`, `rowLimit` and `position`. `nextPosition` is null after the last page.
   */
  async function fetchRows(request) {
    if (request.documentId) {
      const reference = doc(firestore, request.table, request.documentId);
      const row = readRow(await getDocFromServer(reference).catch(throwFirestoreError));
      return { rows: row ? [row] : [], nextPosition: null };
    }
    const { docs } = await getDocsFromServer(buildQuery(request)).catch(throwFirestoreError);
    const isFullPage = docs.length === request.rowLimit;
    return {
      rows: docs.map(readRow),
      nextPosition: isFullPage ? readPosition(docs[docs.length - 1]) : null,
    };
  }

  /** Resolves to the rows of `table` whose fields equal `filters`. It needs no composite index. */
  async function findRows(table, filters) {
    const rowQuery = query(collection(firestore, table), ...buildFilterConstraints(filters));
    const { docs } = await getDocsFromServer(rowQuery).catch(throwFirestoreError);
    return docs.map(readRow);
  }

  /** Passes the changed rows of each server snapshot to `onRows`. It ends after `onError`. */
  function subscribeToRows(request, { onRows, onDisconnect, onError }) {
    const source = request.documentId
      ? doc(firestore, request.table, request.documentId)
      : buildQuery(request);
    // A cached snapshot can be partial, so its changes wait for the next one from the server.
    const changedSnapshotsById = new Map();
    let hasConnected = false;

    function handleSnapshot(snapshot) {
      const changedSnapshots = request.documentId
        ? [snapshot]
        : snapshot.docChanges().flatMap((change) => (change.type === "removed" ? [] : change.doc));
      changedSnapshots.forEach((changed) => changedSnapshotsById.set(changed.id, changed));
      if (snapshot.metadata.fromCache) {
        // Before it connects, the SDK reports rows that it has cached even when it is online.
        if (hasConnected || !changedSnapshots.some((changed) => changed.exists())) {
          onDisconnect();
        }
        return;
      }
      hasConnected = true;
      const rows = [...changedSnapshotsById.values()].map(readRow).filter(Boolean);
      changedSnapshotsById.clear();
      onRows(rows);
    }

    return onSnapshot(source, LISTEN_OPTIONS, handleSnapshot, (error) =>
      onError(translateFirestoreError(error)),
    );
  }

  /**
   * Reads `targets` (`{ table, id }`) in one transaction and passes their rows, or null, to
   * `planWrites`, which resolves to the fields to merge into each target, or null to skip it.
   * A target with `isAssumedAbsent` is not read.
   */
  function updateRows(targets, planWrites) {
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
  async function resetConnection() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  return { fetchRows, findRows, subscribeToRows, updateRows, resetConnection };
}
