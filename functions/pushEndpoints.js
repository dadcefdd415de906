import { onDocumentWritten } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { checkPushReceipts, handleOrderWritten } from "./notifications/pushMessages";

/** `pushClient` has the interface of expo-server-sdk's `Expo`. */
export function createPushEndpoints(pushClient) {
  return {
    sendOrderPush: onDocumentWritten({ document: "orders/{orderId}", retry: true }, (event) =>
      handleOrderWritten(pushClient, event),
    ),
    checkPushReceipts: onSchedule("every 30 minutes", () =>
      checkPushReceipts(pushClient, Date.now()),
    ),
  };
}
