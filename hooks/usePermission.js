import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";

/**
 * Returns the permission of `service` (camera, location or notifications): "granted", "denied",
 * "undetermined", or null until it is known. It is read again on each return to the foreground,
 * since the user may have changed it in Settings. `shouldRequest` prompts once, on mount.
 */
export function usePermission(service, { shouldRequest = false } = {}) {
  const { appState, reportError } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    async function readPermission() {
      const status = await service.getPermission();
      return shouldRequest && status === "undetermined" ? service.requestPermission() : status;
    }

    readPermission().then(setPermission, reportError);
    // Closing the prompt is itself a return to the foreground, which must not prompt again.
    return appState.subscribeToForeground(() => {
      service.getPermission().then(setPermission, reportError);
    });
  }, [service, shouldRequest, appState, reportError]);

  return permission;
}
