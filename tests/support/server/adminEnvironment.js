import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "../../../dev/emulatorSettings";

// Import this before any module of functions/. It points the Admin SDK at the emulators, so that a
// test can run a handler in its own process: twice for one event, or concurrently with another.
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: PROJECT_ID });
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = "none";
