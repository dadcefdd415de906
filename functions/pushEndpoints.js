import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { checkPushReceipts, sendStatusEventPush } from "./notifications/pushMessages";

/** `pushClient` has the interface of expo-server-sdk's `Expo`. */
export function createPushEndpoints(pushClient) {
  return {
    // Each change of an order's status or revision writes one status event. The order itself is no
    // trigger, because its old and new versions together can exceed the 512 KB limit of an event.
    sendOrderPush: onDocumentCreated({ document: "statusEvents/{eventId}", retry: true }, (event) =>
      sendStatusEventPush(pushClient, event.data.data()),
    ),
    checkPushReceipts: onSchedule("every 30 minutes", () =>
      checkPushReceipts(pushClient, Date.now()),
    ),
  };
}
