/**
 * Returns `remoteDatabase` with `getOpeningListenerCount()`, the number of listeners that have no
 * server snapshot yet. The emulator can omit a commit that is concurrent with the start of a
 * listener, so a test waits for 0 before it writes a row that the device must receive.
 */
export function trackListeners(remoteDatabase) {
  const openingListeners = new Set();

  function subscribeToRows(request, listener) {
    function handleRows(rows) {
      openingListeners.delete(listener);
      listener.onRows(rows);
    }

    openingListeners.add(listener);
    const unsubscribe = remoteDatabase.subscribeToRows(request, {
      ...listener,
      onRows: handleRows,
    });
    return () => {
      openingListeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    ...remoteDatabase,
    subscribeToRows,
    getOpeningListenerCount: () => openingListeners.size,
  };
}
