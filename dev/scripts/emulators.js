import { createWriteStream } from "node:fs";
import { createInterface } from "node:readline";
import { EMULATOR_PORTS, PROJECT_ID } from "../emulatorSettings";
import { assertPortFree, assertPrerequisitesInstalled, isPortInUse } from "./prerequisites";
import { runCommand, startProcess } from "./processes";

export const EMULATOR_LOG_PATH = "emulators.log";

const READY_MESSAGE = "All emulators ready";
const FIREBASE_ARGUMENTS = [
  "emulators:start",
  `--only=${Object.keys(EMULATOR_PORTS).join(",")}`,
  `--project=${PROJECT_ID}`,
];
const FIREBASE_ENVIRONMENT = {
  // Google's libraries otherwise look for a cloud metadata server.
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  // The default of 50 starts a process for each queued trigger.
  FUNCTIONS_EMULATOR_PARALLEL: "2",
  // In seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
};

function waitUntilReady(emulators) {
  return new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on("line", (line) => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
    emulators.on("close", () => {
      reject(new Error(`The emulators did not start. See ${EMULATOR_LOG_PATH}.`));
    });
  });
}

/**
 * Builds the functions, starts the emulators, and resolves to their process once they are ready.
 * The default `configPath` binds them to the loopback interface.
 */
export async function startEmulators({ configPath = "firebase.test.json" } = {}) {
  assertPrerequisitesInstalled();
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await assertPortFree(port, `the ${name} emulator`);
  }

  console.log("Building the functions and starting the emulators...");
  await runCommand("npm", ["run", "--silent", "build:functions", "--workspace=labbound-dev"]);

  // Its own process group keeps Ctrl-C from reaching the Firebase CLI twice, which would make it
  // exit without stopping the Firestore emulator.
  const emulators = startProcess("firebase", [...FIREBASE_ARGUMENTS, `--config=${configPath}`], {
    env: FIREBASE_ENVIRONMENT,
    stdio: "pipe",
    detached: true,
  });
  const log = createWriteStream(EMULATOR_LOG_PATH);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });
  await waitUntilReady(emulators);
  return emulators;
}

/**
 * Starts the emulators and resolves to their process, or to null when `npm run dev` or
 * `npm run emulators` is already running them.
 */
export async function ensureEmulators() {
  const portStates = await Promise.all(Object.values(EMULATOR_PORTS).map(isPortInUse));
  if (portStates.every(Boolean)) {
    console.log("Using the running emulators.");
    return null;
  }
  return startEmulators();
}
