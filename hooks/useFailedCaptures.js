import { useMemo } from "react";

import { useCaptureQueue } from "../context/CaptureQueueContext";

/** Returns the pictures that could not be stamped. A deactivated member has no capture queue. */
export function useFailedCaptures() {
  const captures = useCaptureQueue()?.captures;
  return useMemo(() => captures?.filter((capture) => capture.isFailed) ?? [], [captures]);
}
