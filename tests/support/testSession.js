import { createSession } from "../../sync/session";
import { createTestDevice } from "./device";
import { expectListenersRunning } from "./listenerTracker";
import { waitUntil } from "./waitUntil";

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopSession) => stopSession()));

/**
 * Starts the real session without screens. `overrideServices(services)` returns the services to
 * replace. The result has the session's actions, and collects reported errors in `errors`.
 */
export async function startTestSession({ device: existingDevice, overrideServices } = {}) {
  const device = existingDevice ?? (await createTestDevice());
  const errors = [];
  const statuses = [];
  const session = createSession({
    ...device.services,
    reportError: (error) => errors.push(error),
    ...overrideServices?.(device.services),
  });
  const { getState } = session;
  session.subscribe(() => statuses.push(getState().status));
  const stopSession = session.startSession();
  stopFunctions.push(stopSession);
  await waitUntil(() => expect(getState().status).not.toBe("loading"));

  return {
    ...session.actions,
    device,
    errors,
    statuses,
    getState,
    waitForState: (fields) => waitUntil(() => expect(getState()).toMatchObject(fields)),
    waitUntilListening: () => waitUntil(() => expectListenersRunning(device, getState().member)),
    waitForSyncStatus: (fields) =>
      waitUntil(() => expect(getState().account.syncEngine.getStatus()).toMatchObject(fields)),

    /** Terminates the app and resolves to the session of its next launch. */
    async restartSession(options) {
      stopSession();
      await device.restartServices();
      return startTestSession({ ...options, device });
    },
  };
}

export async function startSignedInSession(user, options) {
  const session = await startTestSession(options);
  await session.signIn(user);
  await session.waitForSyncStatus({ isFirstDownload: false });
  await session.waitUntilListening();
  return session;
}
