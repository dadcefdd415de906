import { getRetryDelay } from "./retryPolicy";

const SYNC_INTERVAL_MS = 60_000;
// Autosave writes after every pause in typing; this delay merges those edits into one Firestore write.
const PUSH_DELAY_MS = 500;

/** Holds the timers of the periodic sync, of the push after an edit, and of reconnection. */
export function createSyncTimers({ connection, timers, onSyncDue, onPushDue, onReconnectDue }) {
  let intervalTimer = null;
  let pushTimer = null;
  let reconnectTimer = null;

  /** Calls `onSyncDue` now and after each SYNC_INTERVAL_MS. */
  function startPeriodicSync() {
    intervalTimer = timers.setTimeout(startPeriodicSync, SYNC_INTERVAL_MS);
    onSyncDue();
  }

  function schedulePush() {
    timers.clearTimeout(pushTimer);
    pushTimer = timers.setTimeout(onPushDue, PUSH_DELAY_MS);
  }

  // After some stream errors the SDK waits a full minute, although the server is reachable again.
  function scheduleReconnect(attemptCount = 1) {
    timers.clearTimeout(reconnectTimer);
    if (connection.canSend() && !connection.isOnline()) {
      reconnectTimer = timers.setTimeout(() => {
        scheduleReconnect(attemptCount + 1);
        onReconnectDue();
      }, getRetryDelay(attemptCount));
    }
  }

  function clearTimers() {
    [intervalTimer, pushTimer, reconnectTimer].forEach((timer) => timers.clearTimeout(timer));
  }

  return { startPeriodicSync, schedulePush, scheduleReconnect, clearTimers };
}
