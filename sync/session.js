import mapValues from "lodash/mapValues";

import { createTaskQueue } from "../utils/taskQueue";
import { createSessionActions } from "./sessionActions";
import { createSessionLifecycle } from "./sessionLifecycle";
import { createPushTokenSync } from "./sessionPushToken";
import { createSessionState } from "./sessionState";

// A background call that fails with one of these is repeated when the connection or account changes.
const EXPECTED_ERROR_CODES = [
  "unavailable",
  "deadline-exceeded",
  "unauthenticated",
  "permission-denied",
];

/**
 * Creates the app's session. The stored session decides whose data is shown, so the app opens
 * offline and keeps working when the Auth session ends; `needsSignIn` is then true.
 */
export function createSession(services) {
  const { auth, appState, network, reportError } = services;
  const sessionState = createSessionState(services);
  const enqueueTask = createTaskQueue();
  const syncPushToken = createPushTokenSync(services, sessionState.getState);
  const lifecycle = createSessionLifecycle(services, sessionState);
  const actions = mapValues(
    createSessionActions({ services, lifecycle, getState: sessionState.getState }),
    (runAction) => (values) => enqueueTask(() => runAction(values)),
  );

  function updatePushToken() {
    return syncPushToken().catch((error) => {
      if (!EXPECTED_ERROR_CODES.includes(error.code)) {
        reportError(error);
      }
    });
  }

  function handleAuthChange(authUser) {
    sessionState.setNeedsSignIn(authUser === null);
    enqueueTask(async () => {
      // A failed session has no user to compare with. Retry reads the stored session first.
      if (sessionState.getState().status !== "failed") {
        await lifecycle.followAuthUser();
      }
    });
  }

  function closeAccount() {
    return sessionState.closeSession({ status: "loading" }).catch(reportError);
  }

  /** Restores the stored session and follows Auth. Returns the function that stops it. */
  function startSession() {
    actions.restoreSession();
    const unsubscribeFunctions = [
      auth.subscribe(handleAuthChange),
      sessionState.subscribe(updatePushToken),
      network.subscribe(updatePushToken),
      appState.subscribeToForeground(updatePushToken),
    ];

    return function stopSession() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      // An action in progress may still open an account, so it is closed again afterwards.
      enqueueTask(closeAccount);
      return closeAccount();
    };
  }

  return {
    startSession,
    getState: sessionState.getState,
    subscribe: sessionState.subscribe,
    actions: { ...actions, updatePushToken },
  };
}
