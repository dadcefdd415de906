import { AppError } from "../domain/errors";
import { createEmitter } from "../utils/emitter";
import { createPuller } from "./pull";
import { createPusher } from "./push";
import { summarizeUnsentWork } from "./syncStatus";
import { createSyncTimers } from "./syncTimers";
import { createWorker } from "./worker";

const MAX_PULL_DELAY_MS = 1000;

function retryDeniedWork(database) {
  const { items, uploads } = database.getUnsentWork();
  const wasDenied = (record) => record.lastError?.code === "permission-denied";
  return Promise.all([
    ...items.filter(wasDenied).map((item) => database.retryItem(item.id)),
    ...uploads.filter(wasDenied).map((upload) => database.retryUpload(upload.id)),
  ]);
}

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
  const registrationWorker = createWorker({
    runPass: () => registration.renewRegistration().finally(emit),
    canRun: connection.canSend,
    onError: reportUnexpectedError,
    timers,
  });
  const syncTimers = createSyncTimers({
    connection,
    timers,
    onSyncDue: checkNetworkAndSync,
    onPushDue: runSync,
    onReconnectDue: resetConnection,
  });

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
    registrationWorker.requestPass();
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

  function handleConnectionChange() {
    emit();
    syncTimers.scheduleReconnect();
    if (connection.isListening()) {
      runSync();
    }
  }

  // Items that were denied under the previous access may be allowed now.
  async function handleAccessChange() {
    await retryDeniedWork(database);
    emit();
    runSync();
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
    database.subscribeToEdits(syncTimers.schedulePush),
    puller.subscribe(emit),
  ];
  syncTimers.startPeriodicSync();

  function stopEngine() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    connection.close();
    puller.stopStreams();
    pusher.cancelRetries();
    registrationWorker.cancelRetry();
    syncTimers.clearTimers();
  }

  return { getStatus, subscribe, syncNow, applyMembership: puller.applyMembership, stopEngine };
}
