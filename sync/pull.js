import without from "lodash/without";

import { TABLE_NAMES } from "../database/core/tables";
import { getUserMessage } from "../domain/errors";
import { createEmitter } from "../utils/emitter";
import { createTaskQueue } from "../utils/taskQueue";
import { getPullQueries, MEMBERSHIP_QUERY_NAME } from "./pullQueries";
import { createPullStreams } from "./pullStreams";
import { isDownloadComplete, MAX_PAGE_ROW_COUNT } from "./queryStream";
import { createRowValidator } from "./rowValidator";

// Timestamps have microseconds, which the conversion to milliseconds may round down.
const TIMESTAMP_TOLERANCE_MS = 0.002;

/** Keeps one stream running for each pull query of the member's current access. */
export function createPuller(dependencies) {
  const { services, connection, journal, pullState, registration } = dependencies;
  const { emit, subscribe } = createEmitter();
  const enqueueMembershipTask = createTaskQueue();
  const validator = createRowValidator({ reportError: services.reportError, onMalformedRow: emit });
  const streams = createPullStreams({
    ...dependencies,
    storeRows,
    onProgress: handleProgress,
    onFailureChange: emit,
    onRetryDue: startStreams,
  });
  let downloadedRowCount = 0;
  let isChangingAccess = false;

  const getQueries = () => getPullQueries(pullState.getAccess());

  /** Starts the streams that are not running. It reads nothing when all of them are. */
  function startStreams() {
    if (connection.canSend() && !isChangingAccess) {
      getQueries().forEach(streams.startStream);
    }
  }

  function stopStreams() {
    streams.getStreamNames().forEach(streams.stopStream);
  }

  function handleProgress(rowCount) {
    downloadedRowCount += rowCount;
    emit();
  }

  async function storeMembership(member) {
    const hasNewAccess = !pullState.hasSameAccess(member);
    isChangingAccess = hasNewAccess;
    try {
      if (hasNewAccess) {
        // The membership stream keeps running, so that its retry repeats a change that fails.
        without(streams.getStreamNames(), MEMBERSHIP_QUERY_NAME).forEach(streams.stopStream);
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
    const rows = pulledRows.filter((row) => validator.checkRow(query.table, row));
    if (query.name !== MEMBERSHIP_QUERY_NAME) {
      await journal.storeServerRows(query.table, rows);
    } else if (rows.length > 0) {
      await applyMembership(rows[0]);
    }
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
    const error = streams.getFirstError() ?? registration.getBlockingError();
    return {
      isFirstDownload,
      downloadedRowCount: isFirstDownload ? downloadedRowCount : 0,
      isRepairing: isFirstDownload && pullState.hasUnreadableKeys(),
      malformedRowCount: validator.getMalformedRowCount(),
      pullErrorMessage: error ? getUserMessage(error) : null,
    };
  }

  pullState.subscribeToResets((table) => {
    streams.stopStream(table);
    startStreams();
    emit();
  });

  return { startStreams, stopStreams, fetchChanges, applyMembership, getPullStatus, subscribe };
}
