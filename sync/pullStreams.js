import { MEMBERSHIP_QUERY_NAME } from "./pullQueries";
import { startQueryStream } from "./queryStream";
import { getRetryDelay } from "./retryPolicy";

/**
 * Tracks the running and the failed stream of each query, by the query's name. `onRetryDue` is
 * called when the backoff of a failed stream has elapsed.
 */
export function createPullStreams(dependencies) {
  const { connection, timers, storeRows, onError, onFailureChange, onRetryDue } = dependencies;
  const stopFunctionsByName = new Map();
  const failuresByName = new Map();

  function clearFailure(name) {
    timers.clearTimeout(failuresByName.get(name)?.retryTimer);
    if (failuresByName.delete(name)) {
      onFailureChange();
    }
  }

  function handleStreamError({ name }, error) {
    const failureCount = (failuresByName.get(name)?.failureCount ?? 0) + 1;
    stopStream(name);
    const retryTimer = timers.setTimeout(onRetryDue, getRetryDelay(failureCount));
    failuresByName.set(name, { error, failureCount, retryTimer });
    onError(error);
    onFailureChange();
  }

  /** Does nothing when the stream of `query` is running. */
  function startStream(query) {
    if (stopFunctionsByName.has(query.name)) {
      return;
    }
    // The membership listener always runs, so it represents the connection state of every stream.
    const observer = query.name === MEMBERSHIP_QUERY_NAME ? connection : null;
    const stopQueryStream = startQueryStream(query, {
      ...dependencies,
      storeRows: (rows) => storeRows(query, rows).then(() => clearFailure(query.name)),
      onConnect: () => observer?.markListenerConnected(),
      onDisconnect: () => observer?.markListenerDisconnected(),
      onError: (error) => handleStreamError(query, error),
    });
    stopFunctionsByName.set(query.name, stopQueryStream);
  }

  function stopStream(name) {
    stopFunctionsByName.get(name)?.();
    stopFunctionsByName.delete(name);
    clearFailure(name);
    if (name === MEMBERSHIP_QUERY_NAME) {
      connection.markListenerStopped();
    }
  }

  function getFirstError() {
    const [failure] = failuresByName.values();
    return failure?.error ?? null;
  }

  return {
    startStream,
    stopStream,
    getFirstError,
    getStreamNames: () => [...stopFunctionsByName.keys(), ...failuresByName.keys()],
  };
}
