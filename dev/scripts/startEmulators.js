import { EMULATOR_LOG_PATH, startEmulators } from "./emulators";
import { runScript, waitForExit } from "./processes";

runScript(async () => {
  const emulators = await startEmulators();
  console.log(
    `The emulators are ready and log to ${EMULATOR_LOG_PATH}. Press Ctrl-C to stop them.`,
  );
  await waitForExit(emulators);
});
