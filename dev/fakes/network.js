import { createEmitter } from "../../utils/emitter";

/** The connectivity that the operating system reports. It does not block any request. */
export function createFakeNetwork() {
  const changes = createEmitter();
  let isOnline = true;

  return {
    getIsOnline: async () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
