import { createContext, useContext } from "react";

export const CaptureQueueContext = createContext(null);

/**
 * Returns the `captures` that are waiting for their watermark, with `addCapture`, `deferCapture`,
 * `retryCapture` and `discardCapture`.
 */
export function useCaptureQueue() {
  return useContext(CaptureQueueContext);
}
