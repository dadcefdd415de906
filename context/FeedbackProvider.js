import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { getUserMessage, isUnexpectedError } from "../domain/errors";
import { waitForNextFrame } from "../utils/waitForNextFrame";
import { FeedbackContext, FeedbackStateContext, IsConfirmingContext } from "./FeedbackContext";
import { useServices } from "./ServicesContext";

const SUCCESS_TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 7000;

function useConfirmation() {
  const [confirmation, setConfirmation] = useState(null);
  const [pendingCount, setPendingCount] = useState(0);
  const resolveAnswerRef = useRef(null);

  const confirmAction = useCallback(async (options) => {
    Keyboard.dismiss();
    // This dialog replaces an open one, whose caller would otherwise wait forever.
    resolveAnswerRef.current?.(false);
    setPendingCount((count) => count + 1);
    const isConfirmed = await new Promise((resolve) => {
      function handleAnswer(answer) {
        setConfirmation(null);
        resolve(answer);
      }
      resolveAnswerRef.current = resolve;
      setConfirmation({ ...options, onAnswer: handleAnswer });
    });
    await waitForNextFrame();
    setPendingCount((count) => count - 1);
    return isConfirmed;
  }, []);

  return { confirmation, isConfirming: pendingCount > 0, confirmAction };
}

export default function FeedbackProvider({ children }) {
  const { haptics, reportError } = useServices();
  const [toast, setToast] = useState(null);
  const { confirmation, isConfirming, confirmAction } = useConfirmation();
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The timer can fire after a newer toast is set and before the cleanup runs.
    const hideToast = () => setToast((latestToast) => (latestToast === toast ? null : latestToast));
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(
    () => ({
      showSuccess(message) {
        haptics.notifySuccess();
        setToast({ tone: "success", message, durationMs: SUCCESS_TOAST_DURATION_MS });
      },
      showError(error) {
        if (isUnexpectedError(error)) {
          reportError(error);
        }
        haptics.notifyError();
        const message = getUserMessage(error);
        setToast({ tone: "danger", message, durationMs: ERROR_TOAST_DURATION_MS });
      },
      confirmAction,
    }),
    [haptics, reportError, confirmAction],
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
      <FeedbackStateContext value={state}>
        <IsConfirmingContext value={isConfirming}>{children}</IsConfirmingContext>
      </FeedbackStateContext>
    </FeedbackContext>
  );
}
