import { useCallback, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { AppError, getUserMessage } from "../domain/errors";
import { waitForNextFrame } from "../utils/waitForNextFrame";
import { FeedbackContext, FeedbackStateContext } from "./FeedbackContext";
import { useServices } from "./ServicesContext";

const SUCCESS_TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 7000;

export default function FeedbackProvider({ children }) {
  const { haptics, reportError } = useServices();
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(
    () => ({
      showSuccess(message) {
        haptics.notifySuccess();
        setToast({ tone: "success", message, durationMs: SUCCESS_TOAST_DURATION_MS });
      },
      showError(error) {
        if (!(error instanceof AppError)) {
          reportError(error);
        }
        haptics.notifyError();
        const message = getUserMessage(error);
        setToast({ tone: "danger", message, durationMs: ERROR_TOAST_DURATION_MS });
      },
      confirmAction(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => {
          async function handleAnswer(isConfirmed) {
            setConfirmation(null);
            await waitForNextFrame();
            resolve(isConfirmed);
          }
          setConfirmation({ ...options, onAnswer: handleAnswer });
        });
      },
    }),
    [haptics, reportError],
  );

  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const state = useMemo(
    () => ({ toast, confirmation, activeHostId: hostIds.at(-1), registerHost }),
    [toast, confirmation, hostIds, registerHost],
  );

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={state}>{children}</FeedbackStateContext>
    </FeedbackContext>
  );
}
