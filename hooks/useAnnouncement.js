import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes the screen reader speak each new truthy `message`. `aria-live` works only on Android. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
