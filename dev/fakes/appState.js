import { createEmitter } from "../../utils/emitter";

export function createFakeAppState() {
  const foregroundEvents = createEmitter();
  const backgroundEvents = createEmitter();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    subscribeToBackground: backgroundEvents.subscribe,
    enterForeground: () => foregroundEvents.emit(),
    enterBackground: () => backgroundEvents.emit(),
  };
}
