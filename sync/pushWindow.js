import clamp from "lodash/clamp";

// The window is the number of rows in flight. On a phone, the SDK reads each row of a transaction
// in its own request with a 15 s timeout, so on a slow connection only a small window completes.
export const INITIAL_WINDOW_SIZE = 100;
export const MAX_WINDOW_SIZE = 500;

// A connection that pushes the initial window in this time pushes the largest within that timeout.
const FAST_PUSH_DURATION_MS = 2000;

/** Returns the window size after a push of `rowCount` rows that took `durationMs`. */
export function getNextWindowSize(windowSize, { rowCount, durationMs, hasFailed }) {
  if (hasFailed) {
    return Math.ceil(rowCount / 4);
  }
  if (rowCount >= INITIAL_WINDOW_SIZE && durationMs < FAST_PUSH_DURATION_MS) {
    return MAX_WINDOW_SIZE;
  }
  return clamp(rowCount * 2, windowSize, MAX_WINDOW_SIZE);
}
