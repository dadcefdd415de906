import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { usePermission } from "./usePermission";

/** Asks for the location permission, and returns it with the latest fix while mounted. */
export function useWatchedFix() {
  const { location } = useServices();
  const permission = usePermission(location, { shouldRequest: true });
  const [fix, setFix] = useState(null);
  const isGranted = permission === "granted";

  useEffect(() => (isGranted ? location.watchFix(setFix) : undefined), [location, isGranted]);

  return { fix: isGranted ? fix : null, isLocationDenied: permission !== null && !isGranted };
}
