import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import { throwFirestoreError, translateFirestoreError } from "./errors";

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function readRow(snapshot) {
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

function buildQuery(firestore, { table, filters, syncedAfter = 0, position, rowLimit }) {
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
export async function fetchRows(firestore, request) {
  if (request.documentId) {
    const reference = doc(firestore, request.table, request.documentId);
    const row = readRow(await getDocFromServer(reference).catch(throwFirestoreError));
    return { rows: row ? [row] : [], nextPosition: null };
  }
  const { docs } = await getDocsFromServer(buildQuery(firestore, request)).catch(
    throwFirestoreError,
  );
  const isFullPage = docs.length === request.rowLimit;
  return {
    rows: docs.map(readRow),
    nextPosition: isFullPage ? readPosition(docs[docs.length - 1]) : null,
  };
}

/** Resolves to the rows of `table` whose fields equal `filters`. It needs no composite index. */
export async function findRows(firestore, table, filters) {
  const rowQuery = query(collection(firestore, table), ...buildFilterConstraints(filters));
  const { docs } = await getDocsFromServer(rowQuery).catch(throwFirestoreError);
  return docs.map(readRow);
}

/** Passes the changed rows of each server snapshot to `onRows`. It ends after `onError`. */
export function subscribeToRows(firestore, request, { onRows, onDisconnect, onError }) {
  const source = request.documentId
    ? doc(firestore, request.table, request.documentId)
    : buildQuery(firestore, request);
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
