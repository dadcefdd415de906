import { once } from "node:events";
import { ensureEmulators } from "./emulators";
import { runCommand, runScript, startProcess } from "./processes";

// With its default inlining limits, the JVM spends as much CPU time compiling the Firestore emulator
// as running it. The serial collector has no background threads.
const JVM_FLAGS = [
  "-XX:MaxInlineLevel=4",
  "-XX:FreqInlineSize=50",
  "-XX:InlineSmallCode=500",
  "-XX:+UseSerialGC",
];
// Jest evaluates every module again for each test file, so optimized code is short-lived and most
// objects die young. Its workers inherit these flags.
const V8_FLAGS = [
  "--no-turbo-inlining",
  "--no-flush-bytecode",
  "--single-threaded-gc",
  "--min-semi-space-size=64",
  "--max-semi-space-size=64",
];
const JEST_ARGUMENTS = [...V8_FLAGS, require.resolve("jest/bin/jest")];

/**
 * Loads the app without running a test. With an empty cache, every worker would otherwise compile it
 * at the same time. The test run that follows reports any error.
 */
async function fillTransformCache() {
  const filterArguments = ["tests/acceptance/mainJob.test.js", "--testNamePattern=^$"];
  const child = startProcess("node", [...JEST_ARGUMENTS, ...filterArguments], { stdio: "ignore" });
  await once(child, "exit");
}

runScript(async () => {
  process.env.JDK_JAVA_OPTIONS ??= JVM_FLAGS.join(" ");
  await Promise.all([ensureEmulators(), fillTransformCache()]);
  await runCommand("node", [...JEST_ARGUMENTS, ...process.argv.slice(2)]);
});
