import { createEmitter } from "../../utils/emitter";
import { createFakePermission } from "./permission";

const DEFAULT_FIX = { lat: 40.7128, lng: -74.006, accuracyMeters: 4 };
const UPDATE_INTERVAL_MS = 5000;

export function createFakeLocation({ getTime }) {
  const permission = createFakePermission();
  const changes = createEmitter();
  let fix = DEFAULT_FIX;
  let isEnabled = true;

  async function getCurrentFix() {
    const isGranted = (await permission.getPermission()) === "granted";
    return isGranted && isEnabled && fix ? { time: getTime(), ...fix } : null;
  }

  function watchFix(listener) {
    async function reportFix() {
      const currentFix = await getCurrentFix();
      if (currentFix) {
        listener(currentFix);
      }
    }

    reportFix();
    const timer = setInterval(reportFix, UPDATE_INTERVAL_MS);
    const unsubscribe = changes.subscribe(reportFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  /** `nextFix` is null for no signal. Without a `time` it is always current. */
  function setFix(nextFix) {
    fix = nextFix;
    changes.emit();
  }

  function setEnabled(nextIsEnabled) {
    isEnabled = nextIsEnabled;
    changes.emit();
  }

  return {
    ...permission,
    isEnabled: async () => isEnabled,
    getCurrentFix,
    watchFix,
    setFix,
    setEnabled,
  };
}
