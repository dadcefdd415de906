import { openSync } from "node:fs";
import { setTimeout as waitForTimeout } from "node:timers/promises";
import { isPortInUse } from "./prerequisites";
import { startProcess } from "./processes";

export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

// No Expo CLI command in these scripts requires Expo's servers.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const PREVIEW_LOG_PATH = "preview.log";
const POLL_INTERVAL_MS = 250;

/** Starts Metro for the browser preview, and resolves to its process once it listens. */
export async function startPreviewServer() {
  const logFile = openSync(PREVIEW_LOG_PATH, "w");
  const metro = startProcess("expo", ["start", "--port", String(PREVIEW_PORT)], {
    cwd: "dev/preview",
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", logFile, logFile],
  });
  while (!(await isPortInUse(PREVIEW_PORT))) {
    if (metro.exitCode !== null) {
      throw new Error(`The preview server did not start. See ${PREVIEW_LOG_PATH}.`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  return metro;
}

/** Starts Metro for a development build. It uses the terminal for its QR code and shortcuts. */
export function startPhoneServer() {
  return startProcess("expo", ["start", "--dev-client", "--port", String(PHONE_METRO_PORT)], {
    cwd: "dev",
    env: EXPO_ENVIRONMENT,
  });
}
