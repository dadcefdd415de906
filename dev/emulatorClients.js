import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClients, FUNCTIONS_REGION } from "../services/firebase/clients";
import { EMULATOR_PORTS, PROJECT_ID } from "./emulatorSettings";

/** Returns the app's Firebase clients, connected to the emulators on `host`. */
export function createEmulatorClients({ host, ports = EMULATOR_PORTS, persistence, appName }) {
  const config = { projectId: PROJECT_ID, apiKey: "emulator" };
  const clients = createFirebaseClients({ config, persistence, appName });

  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);

  const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  return { ...clients, functionsUrl };
}
