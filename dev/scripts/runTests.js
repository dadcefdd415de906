import { ensureEmulators } from "./emulators";
import { runCommand, runScript } from "./processes";

runScript(async () => {
  await ensureEmulators();
  await runCommand("jest", process.argv.slice(2));
});
