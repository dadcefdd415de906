import { useCallback, useMemo, useState } from "react";

import { CaptureQueueContext } from "../../context/CaptureQueueContext";
import { useFeedback } from "../../context/FeedbackContext";
import { AppError, isUnexpectedError } from "../../domain/errors";
import { useStoredCaptures } from "../../hooks/useStoredCaptures";
import PhotoStamper from "./PhotoStamper";

const FAILURE_MESSAGE = "A photo couldn't be stamped. It's kept in Photos, where you can retry.";

/** Converts captures to photos serially. It is mounted above the navigator to outlive the camera. */
export default function PhotoProcessor({ children }) {
  const { showError } = useFeedback();
  const { captures, actions } = useStoredCaptures();
  const [deferredCaptureId, setDeferredCaptureId] = useState(null);
  const nextCapture = captures.find(
    (capture) => !capture.isFailed && capture.id !== deferredCaptureId,
  );

  /** Postpones the processing of a capture until the returned function is called. */
  const deferCapture = useCallback((captureId) => {
    setDeferredCaptureId(captureId);
    return () => setDeferredCaptureId(null);
  }, []);

  const queue = useMemo(
    () => ({ ...actions, captures, deferCapture }),
    [actions, captures, deferCapture],
  );

  function handleError(error) {
    actions.failCapture(nextCapture);
    // The inspection was deleted, so there is no Photos tab to send the user to.
    if (error.code === "not-found") {
      return;
    }
    showError(
      new AppError(`Stamping capture ${nextCapture.id} failed: ${error.message}`, {
        userMessage: error.userMessage ?? FAILURE_MESSAGE,
        cause: error,
        isUnexpected: isUnexpectedError(error),
      }),
    );
  }

  return (
    <CaptureQueueContext value={queue}>
      {children}
      {nextCapture && (
        <PhotoStamper
          key={nextCapture.id}
          capture={nextCapture}
          onStamped={(image) => actions.completeCapture(nextCapture, image)}
          onError={handleError}
        />
      )}
    </CaptureQueueContext>
  );
}
