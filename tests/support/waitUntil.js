import { setTimeout as sleep } from "node:timers/promises";

const MIN_POLL_INTERVAL_MS = 10;
const MAX_POLL_INTERVAL_MS = 250;
const DEFAULT_TIMEOUT_MS = 90_000;

/** Repeats `runAssertions` until it stops throwing, and rethrows its error after `timeoutMs`. */
export async function waitUntil(runAssertions, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAssertions();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
    await sleep(Math.min(attemptCount * MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS));
  }
}
