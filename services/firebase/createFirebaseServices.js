import { httpsCallable } from "firebase/functions";
import { createAuthService } from "./auth";
import { translateCallableError } from "./errors";
import { createHttpMediaStore } from "./mediaStore";
import { createRemoteDatabase } from "./remoteDatabase";

const CALLABLE_TIMEOUT_MS = 45_000;

/** Returns the services that reach the server. `clients` comes from createFirebaseClients. */
export function createFirebaseServices({ clients, files }) {
  const auth = createAuthService(clients.auth);

  async function callFunction(name, payload = {}) {
    // When a token refresh fails, the SDK sends the call without credentials. Refreshing first
    // reports a weak signal as `unavailable` instead of `unauthenticated`.
    if (auth.getUser()) {
      await auth.getIdToken();
    }
    const sendRequest = httpsCallable(clients.functions, name, { timeout: CALLABLE_TIMEOUT_MS });
    try {
      const response = await sendRequest(payload);
      return response.data;
    } catch (error) {
      throw translateCallableError(name, error);
    }
  }

  return {
    auth,
    callFunction,
    remoteDatabase: createRemoteDatabase(clients.firestore),
    createMediaStore: (uid) =>
      createHttpMediaStore({ uid, baseUrl: `${clients.functionsUrl}/serveMedia`, auth, files }),
  };
}
