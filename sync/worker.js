import { getRetryDelay } from "./retryPolicy";

/**
 * Runs `runPass` one call at a time. A request made during a pass causes one more pass, and a pass
 * that throws is repeated with backoff.
 */
export function createWorker({ runPass, canRun, onError, timers }) {
  let activeRun = null;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer = null;

  function cancelRetry() {
    timers.clearTimeout(retryTimer);
  }

  function scheduleRetry() {
    failureCount += 1;
    if (canRun()) {
      retryTimer = timers.setTimeout(requestPass, getRetryDelay(failureCount));
    }
  }

  async function runRequestedPasses() {
    while (isRequested && canRun()) {
      isRequested = false;
      cancelRetry();
      try {
        await runPass();
        failureCount = 0;
      } catch (error) {
        onError(error);
        scheduleRetry();
      }
    }
    activeRun = null;
  }

  /** Resolves when the worker is idle again. It never rejects. */
  function requestPass() {
    isRequested = true;
    activeRun ??= Promise.resolve().then(runRequestedPasses);
    return activeRun;
  }

  return { requestPass, cancelRetry, getActiveRun: () => activeRun };
}
