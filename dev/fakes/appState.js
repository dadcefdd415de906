import { createEmitter } from "./emitter";

export function createFakeAppState() {
  const foregroundEvents = createEmitter();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    enterForeground: () => foregroundEvents.emit(),
  };
}
