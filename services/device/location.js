import * as Location from "expo-location";

import { convertToPermissionStatus } from "./permissionStatus";

const FIX_TIMEOUT_MS = 15_000;
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // A stationary user needs updates too, or the last fix becomes too old to use.
  distanceInterval: 0,
  timeInterval: 3000,
  mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    time: timestamp,
  };
}

async function getPermission() {
  return convertToPermissionStatus(await Location.getForegroundPermissionsAsync());
}

async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

async function isLocationAvailable() {
  return (await getPermission()) === "granted" && Location.hasServicesEnabledAsync();
}

export function createLocationService({ reportError }) {
  /** Calls `listener(fix)` until the returned function is called. It never prompts. */
  function watchFix(listener) {
    let isActive = true;

    function handlePosition(position) {
      if (isActive) {
        listener(convertToFix(position));
      }
    }

    const pendingSubscription = isLocationAvailable()
      .then((isAvailable) =>
        isAvailable ? Location.watchPositionAsync(WATCH_OPTIONS, handlePosition) : null,
      )
      .catch(reportError);

    return () => {
      isActive = false;
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  }

  /**
   * Resolves to a new fix, or to null without permission or after FIX_TIMEOUT_MS. It uses a watch
   * because `getCurrentPositionAsync` has no timeout and cannot be cancelled.
   */
  async function getCurrentFix() {
    if (!(await isLocationAvailable())) {
      return null;
    }
    const earliestTime = Date.now() - FIX_TIMEOUT_MS;
    return new Promise((resolve) => {
      const timer = setTimeout(() => finishRequest(null), FIX_TIMEOUT_MS);
      const stopWatching = watchFix((fix) => {
        // The first position may be a cached one from the previous site.
        if (fix.time >= earliestTime) {
          finishRequest(fix);
        }
      });

      function finishRequest(fix) {
        clearTimeout(timer);
        stopWatching();
        resolve(fix);
      }
    });
  }

  return { getPermission, requestPermission, getCurrentFix, watchFix };
}
