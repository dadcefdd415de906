import { AppError } from "../domain/errors";
import { createEmitter } from "../utils/emitter";
import { createPuller } from "./pull";
import { createPusher } from "./push";
import { getRetryDelay } from "./retryPolicy";
import { summarizeUnsentWork } from "./syncStatus";

const SYNC_INTERVAL_MS = 60_000;
// Autosave writes after every pause in typing; this delay merges those edits into one Firestore write.
const PUSH_DELAY_MS = 500;
const MAX_PULL_DELAY_MS = 1000;

/** Schedules push and pull: on an edit, reconnection, foreground or sign-in, and every minute. */
export function startSyncEngine(accountDependencies) {
  const { services, database, connection, pullState, registration, timers } = accountDependencies;
  const { emit, subscribe } = createEmitter();
  const dependencies = {
    ...accountDependencies,
    onError: reportUnexpectedError,
    onAccessChange: handleAccessChange,
  };
  const puller = createPuller(dependencies);
  const pusher = createPusher({ ...dependencies, puller });
  let intervalTimer = null;
  let pushTimer = null;
  let reconnectTimer = null;

  // An AppError is an expected failure, which the Sync screen shows on the record it concerns.
  function reportUnexpectedError(error) {
    if (!(error instanceof AppError) && !connection.isClosed()) {
      services.reportError(error);
    }
  }

  function getStatus() {
    return {
      ...summarizeUnsentWork(database.getUnsentWork(), connection.isOnline()),
      ...puller.getPullStatus(),
      lastSyncAt: pullState.getLastSyncAt(),
    };
  }

  function recordSyncTime() {
    pullState.saveLastSyncAt(services.getTime()).catch(reportUnexpectedError);
    emit();
  }

  // Unsent rows exist only on this device, so after a reconnection they use the network first.
  async function startPullAfterRowPush() {
    const timer = timers.setTimeout(puller.startStreams, MAX_PULL_DELAY_MS);
    await pusher.waitForRowPush();
    timers.clearTimeout(timer);
    puller.startStreams();
  }

  async function runSync() {
    if (!connection.canSend()) {
      puller.stopStreams();
      return;
    }
    registration.renewRegistration().then(emit, reportUnexpectedError);
    await Promise.all([pusher.pushOutbox(), startPullAfterRowPush()]);
    if (connection.isListening()) {
      recordSyncTime();
    }
  }

  function resetConnection() {
    return services.remoteDatabase.resetConnection().catch(reportUnexpectedError);
  }

  async function handleNetworkState(hasNetwork) {
    const wasOffline = !connection.isOnline();
    connection.setHasNetwork(hasNetwork);
    if (wasOffline && connection.canSend()) {
      await resetConnection();
    }
    await runSync();
  }

  function checkNetworkAndSync() {
    return services.network.getIsOnline().then(handleNetworkState).catch(reportUnexpectedError);
  }

  // After some stream errors the SDK waits a full minute, although the server is reachable again.
  function scheduleReconnect(attemptCount) {
    timers.clearTimeout(reconnectTimer);
    if (connection.canSend() && !connection.isOnline()) {
      reconnectTimer = timers.setTimeout(() => {
        scheduleReconnect(attemptCount + 1);
        resetConnection();
      }, getRetryDelay(attemptCount));
    }
  }

  function handleConnectionChange() {
    emit();
    scheduleReconnect(1);
    if (connection.isListening()) {
      runSync();
    }
  }

  // Items that were denied under the previous access may be allowed now.
  async function handleAccessChange() {
    const { items, uploads } = database.getUnsentWork();
    const wasDenied = (record) => record.lastError?.code === "permission-denied";
    await Promise.all([
      ...items.filter(wasDenied).map((item) => database.retryItem(item.id)),
      ...uploads.filter(wasDenied).map((upload) => database.retryUpload(upload.id)),
    ]);
    emit();
    runSync();
  }

  function schedulePush() {
    timers.clearTimeout(pushTimer);
    pushTimer = timers.setTimeout(runSync, PUSH_DELAY_MS);
  }

  function runPeriodicSync() {
    intervalTimer = timers.setTimeout(runPeriodicSync, SYNC_INTERVAL_MS);
    checkNetworkAndSync();
  }

  /** Pushes and pulls without waiting for any backoff. Resolves to `{ state, error }`. */
  async function syncNow() {
    pusher.cancelRetries();
    await checkNetworkAndSync();
    try {
      await puller.fetchChanges();
      recordSyncTime();
      return { state: getStatus().state, error: null };
    } catch (error) {
      reportUnexpectedError(error);
      return { state: getStatus().state, error };
    }
  }

  const unsubscribers = [
    services.network.subscribe(handleNetworkState),
    services.appState.subscribeToForeground(checkNetworkAndSync),
    services.auth.subscribe(runSync),
    connection.subscribe(handleConnectionChange),
    database.subscribeToUnsentWork(emit),
    database.subscribeToEdits(schedulePush),
    puller.subscribe(emit),
  ];
  runPeriodicSync();

  function stopEngine() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    connection.close();
    puller.stopStreams();
    pusher.cancelRetries();
    [intervalTimer, pushTimer, reconnectTimer].forEach((timer) => timers.clearTimeout(timer));
  }

  return { getStatus, subscribe, syncNow, applyMembership: puller.applyMembership, stopEngine };
}
