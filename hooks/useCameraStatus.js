import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { usePermission } from "./usePermission";

function getCameraStatus(permission, hasFailed) {
  if (permission === null) {
    return "loading";
  }
  if (permission !== "granted") {
    return "denied";
  }
  return hasFailed ? "failed" : "ready";
}

/** Requests the camera permission on mount. `status` is loading, denied, failed or ready. */
export function useCameraStatus() {
  const { camera, reportError } = useServices();
  const permission = usePermission(camera, { shouldRequest: true });
  const [hasFailed, setHasFailed] = useState(false);

  function markCameraFailed(error) {
    reportError(error);
    setHasFailed(true);
  }

  return {
    status: getCameraStatus(permission, hasFailed),
    markCameraFailed,
    retryCamera: () => setHasFailed(false),
  };
}
