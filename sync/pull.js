import { getRowKey, TABLE_NAMES } from "../database/core/tables";
import { getUserMessage } from "../domain/errors";
import { createEmitter } from "../utils/emitter";
import { createTaskQueue } from "../utils/taskQueue";
import { getPullQueries, MEMBERSHIP_QUERY_NAME } from "./pullQueries";
import { isDownloadComplete, MAX_PAGE_ROW_COUNT, startQueryStream } from "./queryStream";
import { getRetryDelay } from "./retryPolicy";
import { findMalformedField } from "./rowShapes";

// Timestamps have microseconds, which the conversion to milliseconds may round down.
const TIMESTAMP_TOLERANCE_MS = 0.002;

/** Keeps one stream running for each pull query of the member's current access. */
export function createPuller(dependencies) {
  const { services, connection, journal, pullState, registration, timers } = dependencies;
  const { emit, subscribe } = createEmitter();
  const enqueueMembershipTask = createTaskQueue();
  const stopFunctionsByName = new Map();
  const failuresByName = new Map();
  const malformedRowKeys = new Set();
  let downloadedRowCount = 0;
  let isChangingAccess = false;

  const getQueries = () => getPullQueries(pullState.getAccess());
  const getStreamNames = () => [...stopFunctionsByName.keys(), ...failuresByName.keys()];

  function checkRow(table, row) {
    const rowKey = getRowKey(table, row.id);
    const field = findMalformedField(table, row);
    if (field === null) {
      malformedRowKeys.delete(rowKey);
    } else if (!malformedRowKeys.has(rowKey)) {
      malformedRowKeys.add(rowKey);
      services.reportError(new TypeError(`Pulled row ${rowKey} has a malformed ${field}`));
      emit();
    }
    return field === null;
  }

  async function storeMembership(member) {
    const hasNewAccess = !pullState.hasSameAccess(member);
    isChangingAccess = hasNewAccess;
    try {
      if (hasNewAccess) {
        // The membership stream keeps running, so that its retry repeats a change that fails.
        getStreamNames()
          .filter((name) => name !== MEMBERSHIP_QUERY_NAME)
          .forEach(stopStream);
        downloadedRowCount = 0;
        await pullState.changeAccess(member, dependencies.removeServerRows);
      }
      await journal.storeServerRows("members", [member]);
    } finally {
      isChangingAccess = false;
    }
    if (hasNewAccess) {
      await dependencies.onAccessChange();
    }
  }

  function applyMembership(member) {
    return enqueueMembershipTask(() => storeMembership(member));
  }

  async function storeRows(query, pulledRows) {
    const rows = pulledRows.filter((row) => checkRow(query.table, row));
    if (query.name !== MEMBERSHIP_QUERY_NAME) {
      await journal.storeServerRows(query.table, rows);
    } else if (rows.length > 0) {
      await applyMembership(rows[0]);
    }
  }

  function clearFailure(name) {
    timers.clearTimeout(failuresByName.get(name)?.retryTimer);
    if (failuresByName.delete(name)) {
      emit();
    }
  }

  function handleStreamError({ name }, error) {
    const failureCount = (failuresByName.get(name)?.failureCount ?? 0) + 1;
    stopStream(name);
    const retryTimer = timers.setTimeout(startStreams, getRetryDelay(failureCount));
    failuresByName.set(name, { error, failureCount, retryTimer });
    dependencies.onError(error);
    emit();
  }

  function startStream(query) {
    // The membership listener always runs, so it represents the connection state of every stream.
    const observer = query.name === MEMBERSHIP_QUERY_NAME ? connection : null;
    return startQueryStream(query, {
      ...dependencies,
      storeRows: (rows) => storeRows(query, rows).then(() => clearFailure(query.name)),
      onProgress(rowCount) {
        downloadedRowCount += rowCount;
        emit();
      },
      onConnect: () => observer?.markListenerConnected(),
      onDisconnect: () => observer?.markListenerDisconnected(),
      onError: (error) => handleStreamError(query, error),
    });
  }

  /** Starts the streams that are not running. It reads nothing when all of them are. */
  function startStreams() {
    if (!connection.canSend() || isChangingAccess) {
      return;
    }
    for (const query of getQueries().filter(({ name }) => !stopFunctionsByName.has(name))) {
      stopFunctionsByName.set(query.name, startStream(query));
    }
  }

  function stopStream(name) {
    stopFunctionsByName.get(name)?.();
    stopFunctionsByName.delete(name);
    clearFailure(name);
    if (name === MEMBERSHIP_QUERY_NAME) {
      connection.markListenerStopped();
    }
  }

  function stopStreams() {
    getStreamNames().forEach(stopStream);
  }

  async function fetchQueryChanges(query) {
    const syncedAfter = (pullState.getCursor(query.name)?.syncedAt ?? 0) + TIMESTAMP_TOLERANCE_MS;
    const request = { ...query, syncedAfter, rowLimit: MAX_PAGE_ROW_COUNT };
    const { rows } = await connection.runRequest(() => services.remoteDatabase.fetchRows(request));
    return rows;
  }

  /** Stores the newest changes of `tables` without waiting for their streams. No cursor moves. */
  async function fetchChanges(tables = TABLE_NAMES) {
    const access = pullState.getAccess();
    const queries = tables.flatMap((table) =>
      getQueries().filter((query) => query.table === table),
    );
    const pages = await Promise.all(queries.map(fetchQueryChanges));
    for (const [index, query] of queries.entries()) {
      if (!isChangingAccess && pullState.getAccess() === access) {
        await storeRows(query, pages[index]);
      }
    }
  }

  function getPullStatus() {
    const hasAllRows = getQueries().every((query) => isDownloadComplete(query, pullState));
    // Without its installation code the device cannot start an inspection offline.
    const isFirstDownload = !hasAllRows || registration.isAwaitingCode();
    const [failure] = failuresByName.values();
    return {
      isFirstDownload,
      downloadedRowCount: isFirstDownload ? downloadedRowCount : 0,
      isRepairing: isFirstDownload && pullState.hasUnreadableKeys(),
      malformedRowCount: malformedRowKeys.size,
      pullErrorMessage: failure ? getUserMessage(failure.error) : null,
    };
  }

  pullState.subscribeToResets((table) => {
    stopStream(table);
    startStreams();
    emit();
  });

  return { startStreams, stopStreams, fetchChanges, applyMembership, getPullStatus, subscribe };
}
