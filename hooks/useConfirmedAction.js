import { useFeedback } from "../context/FeedbackContext";

/**
 * Returns a handler that asks for `confirmation`, the options of `confirmAction`. Once the user
 * confirms, it awaits `onConfirm` with its own arguments and shows `successMessage`, if any.
 */
export function useConfirmedAction({ onConfirm, successMessage, ...confirmation }) {
  const { confirmAction, showSuccess } = useFeedback();

  return async function runConfirmedAction(...args) {
    if (!(await confirmAction(confirmation))) {
      return;
    }
    await onConfirm(...args);
    if (successMessage) {
      showSuccess(successMessage);
    }
  };
}
