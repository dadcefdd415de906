import { getPullQueries } from "../../sync/pullQueries";

/**
 * Returns `remoteDatabase` with `getRunningListenerCount()`, the number of open listeners that have
 * received a server snapshot.
 */
export function trackListeners(remoteDatabase) {
  const runningListeners = new Set();

  function subscribeToRows(request, listener) {
    function handleRows(rows) {
      runningListeners.add(listener);
      listener.onRows(rows);
    }

    const unsubscribe = remoteDatabase.subscribeToRows(request, {
      ...listener,
      onRows: handleRows,
    });
    return () => {
      runningListeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    ...remoteDatabase,
    subscribeToRows,
    getRunningListenerCount: () => runningListeners.size,
  };
}

/** Asserts that `device` has a running listener for every pull query of `member`. */
export function expectListenersRunning(device, member) {
  const listenerCount = device.services.remoteDatabase.getRunningListenerCount();
  expect(listenerCount).toBe(getPullQueries(member).length);
}
