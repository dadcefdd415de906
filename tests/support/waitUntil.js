import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 90_000;

/** Repeats `runAssertions` until it stops throwing, and rethrows its error after `timeoutMs`. */
export async function waitUntil(runAssertions, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await runAssertions();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
