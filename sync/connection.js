import { AppError } from "../domain/errors";
import { createEmitter } from "../utils/emitter";

const REQUEST_TIMEOUT_MS = 60_000;

/** Decides whether account `uid` may contact the server, and whether the server is reachable. */
export function createConnection({ services, uid, timers }) {
  const { emit, subscribe } = createEmitter();
  const closeEvents = createEmitter();
  // `hasNetwork` is the system's hint, and is null until it has been read.
  const state = { hasNetwork: null, isReachable: true, isListening: false, isClosed: false };

  function updateState(changes) {
    if (Object.keys(changes).some((name) => state[name] !== changes[name])) {
      Object.assign(state, changes);
      emit();
    }
  }

  function isAuthorized() {
    return !state.isClosed && services.auth.getUser()?.uid === uid;
  }

  function assertAuthorized() {
    if (!isAuthorized()) {
      throw new AppError(`Auth is not signed in as uid ${uid}`, { code: "unauthenticated" });
    }
  }

  async function raceWithTimeout(sendRequest, timeoutMs) {
    let rejectRequest;
    const interruption = new Promise((resolve, reject) => (rejectRequest = reject));
    const timer = timers.setTimeout(() => {
      const message = `No response within timeoutMs ${timeoutMs}`;
      rejectRequest(new AppError(message, { code: "deadline-exceeded" }));
    }, timeoutMs);
    const unsubscribe = closeEvents.subscribe(rejectRequest);
    try {
      return await Promise.race([sendRequest(), interruption]);
    } finally {
      timers.clearTimeout(timer);
      unsubscribe();
    }
  }

  /** Runs `sendRequest` with a timeout. A request that timed out may still take effect. */
  async function runRequest(sendRequest, timeoutMs = REQUEST_TIMEOUT_MS) {
    if (state.hasNetwork === false) {
      throw new AppError("The device has no network", { code: "unavailable" });
    }
    assertAuthorized();
    try {
      const response = await raceWithTimeout(sendRequest, timeoutMs);
      updateState({ isReachable: true });
      return response;
    } catch (error) {
      // An error caused by a sign-out during the request is not a permanent rejection.
      assertAuthorized();
      if (error.code === "unavailable" && !state.isListening) {
        updateState({ isReachable: false });
      }
      throw error;
    }
  }

  return {
    runRequest,
    assertAuthorized,
    canSend: () => state.hasNetwork === true && isAuthorized(),
    isOnline: () => state.hasNetwork !== false && state.isReachable,
    isListening: () => state.isListening,
    isClosed: () => state.isClosed,
    setHasNetwork: (hasNetwork) => updateState({ hasNetwork: hasNetwork ?? true }),
    markListenerConnected: () => updateState({ isListening: true, isReachable: true }),
    markListenerDisconnected: () => updateState({ isListening: false, isReachable: false }),
    markListenerStopped: () => updateState({ isListening: false }),
    subscribe,
    close() {
      state.isClosed = true;
      closeEvents.emit(new AppError(`The account of uid ${uid} is closed`, { code: "cancelled" }));
    },
  };
}
