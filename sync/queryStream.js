import maxBy from "lodash/maxBy";

import { createTaskQueue } from "../utils/taskQueue";

// `syncedAt` is a request time, so a row can commit after one with a later `syncedAt`.
const CURSOR_OVERLAP_MS = 5 * 60_000;

// Pages grow, so that Home fills at once and a slow connection still completes some.
const FIRST_PAGE_ROW_COUNT = 50;
const PAGE_GROWTH_FACTOR = 5;
export const MAX_PAGE_ROW_COUNT = 1000;

function getNewestSyncedAt(rows) {
  return maxBy(rows, "syncedAt")?.syncedAt ?? 0;
}

export function isDownloadComplete(query, pullState) {
  return Boolean(query.documentId) || pullState.getCursor(query.name)?.backfillPosition === null;
}

/**
 * Pulls one query: its history in pages, newest first, then its changes as they happen. Rows are
 * always stored before the cursor. Returns a stop function; the stream also stops before `onError`.
 */
export function startQueryStream(query, dependencies) {
  const { services, connection, pullState, storeRows, onConnect, onDisconnect, onError } =
    dependencies;
  const enqueueSnapshot = createTaskQueue();
  let isStopped = false;
  let unsubscribe = null;

  function stopStream() {
    isStopped = true;
    unsubscribe?.();
  }

  function handleError(error) {
    if (!isStopped) {
      stopStream();
      onError(error);
    }
  }

  async function storePage(rows, cursor) {
    if (!isStopped) {
      await storeRows(rows);
    }
    if (!isStopped && cursor) {
      await pullState.saveCursor(query.name, cursor);
      dependencies.onProgress(rows.length);
    }
  }

  async function downloadPage(rowLimit) {
    const cursor = pullState.getCursor(query.name);
    const request = { ...query, rowLimit, position: cursor?.backfillPosition };
    const page = await connection.runRequest(() => services.remoteDatabase.fetchRows(request));
    // The first page fixes `syncedAt`, so the listener receives whatever changes during the rest.
    const syncedAt = cursor?.syncedAt ?? getNewestSyncedAt(page.rows);
    await storePage(page.rows, { syncedAt, backfillPosition: page.nextPosition });
  }

  async function storeSnapshot(rows) {
    const cursor = pullState.getCursor(query.name);
    const syncedAt = getNewestSyncedAt(rows);
    const hasAdvanced = cursor !== null && syncedAt > cursor.syncedAt;
    await storePage(rows, hasAdvanced ? { ...cursor, syncedAt } : null);
  }

  function subscribeToChanges() {
    const cursorTime = pullState.getCursor(query.name)?.syncedAt ?? 0;
    const syncedAfter = Math.max(cursorTime - CURSOR_OVERLAP_MS, 0);
    return services.remoteDatabase.subscribeToRows(
      { ...query, syncedAfter },
      {
        onRows(rows) {
          onConnect();
          enqueueSnapshot(() => storeSnapshot(rows).catch(handleError));
        },
        onDisconnect,
        onError: handleError,
      },
    );
  }

  async function runStream() {
    let rowLimit = FIRST_PAGE_ROW_COUNT;
    while (!isStopped && !isDownloadComplete(query, pullState)) {
      await downloadPage(rowLimit);
      rowLimit = Math.min(rowLimit * PAGE_GROWTH_FACTOR, MAX_PAGE_ROW_COUNT);
    }
    if (!isStopped) {
      unsubscribe = subscribeToChanges();
    }
  }

  runStream().catch(handleError);
  return stopStream;
}
