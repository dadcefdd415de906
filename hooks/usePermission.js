import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";

/**
 * Returns the permission of `service` (camera, location or notifications): "granted", "denied",
 * "undetermined", or null until it is known. It is read again on each return to the foreground,
 * since the user may have changed it in Settings.
 */
export function usePermission(service, { shouldRequest = false } = {}) {
  const { appState, reportError } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    async function readPermission() {
      const status = await service.getPermission();
      return shouldRequest && status === "undetermined" ? service.requestPermission() : status;
    }

    function refreshPermission() {
      readPermission().then(setPermission, reportError);
    }

    refreshPermission();
    return appState.subscribeToForeground(refreshPermission);
  }, [service, shouldRequest, appState, reportError]);

  return permission;
}
