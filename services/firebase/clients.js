import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export const FUNCTIONS_REGION = "us-central1";

/** Returns the SDK clients of one Firebase app. `persistence` stores the Auth session. */
export function createFirebaseClients({ config, persistence, appName }) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // React Native's networking buffers the streamed responses that Firestore uses by default.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
  };
}
