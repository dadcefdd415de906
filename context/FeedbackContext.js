import { createContext, useContext } from "react";

export const FeedbackContext = createContext(null);

/** The current toast and confirmation. Separate, so that showing one re-renders only the hosts. */
export const FeedbackStateContext = createContext(null);

/** True while a promise returned by `confirmAction` is pending. */
export const IsConfirmingContext = createContext(false);

/**
 * Returns `showSuccess(message)`, `showError(error)` and
 * `confirmAction({ title, message, confirmTitle, cancelTitle, isDestructive })`, which resolves to
 * whether the user confirmed.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
