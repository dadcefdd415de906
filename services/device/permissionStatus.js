/**
 * Converts an Expo permission response to "granted", "denied" or, while the system can still
 * prompt, "undetermined". The response's own `status` is "denied" on Android before the first
 * notification prompt and after an "Only this time" grant expires.
 */
export function convertToPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}
