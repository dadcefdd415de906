/** Returns `{ emit, subscribe }`. `subscribe(listener)` returns its unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();

  return {
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
