import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];
const SIGNAL_EXIT_CODE_BASE = 128;

const runningProcesses = new Set();
let isExiting = false;

/** Starts a child process that is stopped when the script ends. `options` are those of spawn. */
export function startProcess(command, commandArguments, options = {}) {
  if (isExiting) {
    throw new Error(`Cannot start ${command} while the script is exiting`);
  }
  const env = { ...process.env, ...options.env };
  const child = spawn(command, commandArguments, { stdio: "inherit", ...options, env });
  child.on("spawn", () => runningProcesses.add(child));
  child.on("exit", () => runningProcesses.delete(child));
  return child;
}

/** Resolves when `child` exits with code 0, and rejects when it ends in any other way. */
export async function waitForExit(child) {
  const [exitCode, signal] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(`\`${child.spawnargs.join(" ")}\` exited with ${signal ?? exitCode}`);
  }
}

export function runCommand(command, commandArguments, options) {
  return waitForExit(startProcess(command, commandArguments, options));
}

export async function stopProcess(child) {
  // After a second signal, the Firebase CLI exits without stopping the Firestore emulator.
  if (!child.killed) {
    child.kill("SIGINT");
  }
  await once(child, "exit");
}

async function exitScript(exitCode) {
  if (!isExiting) {
    isExiting = true;
    await Promise.all([...runningProcesses].map(stopProcess));
    process.exit(exitCode);
  }
}

/** Runs `runTask`. When it settles or a stop signal arrives, stops each child process and exits. */
export async function runScript(runTask) {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitScript(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  try {
    await runTask();
    await exitScript(0);
  } catch (error) {
    if (!isExiting) {
      console.error(`\n${error.message}`);
    }
    await exitScript(1);
  }
}
