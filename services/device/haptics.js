import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** Callers do not wait for feedback, so a failure is reported instead of returned. */
export function createHapticsService({ reportError }) {
  return {
    notifySuccess() {
      notificationAsync(NotificationFeedbackType.Success).catch(reportError);
    },
    notifyError() {
      notificationAsync(NotificationFeedbackType.Error).catch(reportError);
    },
    notifySelection() {
      selectionAsync().catch(reportError);
    },
  };
}
