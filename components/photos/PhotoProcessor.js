import { useCallback, useMemo, useState } from "react";

import { CaptureQueueContext } from "../../context/CaptureQueueContext";
import { useFeedback } from "../../context/FeedbackContext";
import { useServices } from "../../context/ServicesContext";
import { AppError } from "../../domain/errors";
import { useStoredCaptures } from "../../hooks/useStoredCaptures";
import PhotoStamper from "./PhotoStamper";

const FAILURE_MESSAGE = "A photo couldn't be stamped. It's kept in Photos, where you can retry.";

/** Turns captures into photos, one at a time. It sits above the navigator to outlive the camera. */
export default function PhotoProcessor({ children }) {
  const { showError } = useFeedback();
  const { reportError } = useServices();
  const { captures, actions } = useStoredCaptures();
  const [heldCaptureId, setHeldCaptureId] = useState(null);
  const nextCapture = captures.find((capture) => !capture.isFailed && capture.id !== heldCaptureId);

  /** Postpones the processing of a capture until the returned function is called. */
  const holdCapture = useCallback((captureId) => {
    setHeldCaptureId(captureId);
    return () => setHeldCaptureId(null);
  }, []);

  const queue = useMemo(
    () => ({ ...actions, captures, holdCapture }),
    [actions, captures, holdCapture],
  );

  function handleError(error) {
    actions.failCapture(nextCapture);
    // The inspection was deleted, so there is no Photos tab to send the user to.
    if (error.code === "not-found") {
      return;
    }
    if (!(error instanceof AppError)) {
      reportError(error);
    }
    showError(new AppError(error.message, { userMessage: error.userMessage ?? FAILURE_MESSAGE }));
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
