import { useRef, useState } from "react";

import { useFeedback } from "../context/FeedbackContext";

/**
 * Wraps a user action. While a promise returned by `action` is pending, `isRunning` is true and
 * further calls are ignored. A thrown error or rejection is shown as a toast.
 */
export function useGuardedAction(action) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two calls in the same frame through.
  const isRunningRef = useRef(false);

  async function trackPromise(promise) {
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await promise;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    try {
      const result = action(...args);
      if (typeof result?.then === "function") {
        await trackPromise(result);
      }
    } catch (error) {
      showError(error);
    }
  }

  return { runAction, isRunning };
}
