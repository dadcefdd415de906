import * as Location from "expo-location";

import { convertToPermissionStatus } from "./permissionStatus";

const FIX_TIMEOUT_MS = 15_000;
const AVAILABILITY_POLL_INTERVAL_MS = 2000;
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

/** Resolves to the state of the phone's Location switch, which is independent of the permission. */
function isEnabled() {
  return Location.hasServicesEnabledAsync();
}

async function isLocationAvailable() {
  return (await getPermission()) === "granted" && isEnabled();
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

    // Polled, because the Location switch has no event, and Android's quick settings change it
    // while the app stays in the foreground.
    async function subscribeWhenAvailable() {
      while (isActive) {
        if (await isLocationAvailable()) {
          return Location.watchPositionAsync(WATCH_OPTIONS, handlePosition);
        }
        await new Promise((resolve) => setTimeout(resolve, AVAILABILITY_POLL_INTERVAL_MS));
      }
      return null;
    }

    const pendingSubscription = subscribeWhenAvailable().catch(reportError);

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

  return { getPermission, requestPermission, isEnabled, getCurrentFix, watchFix };
}
