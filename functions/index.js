import { Expo } from "expo-server-sdk";
import { onSchedule } from "firebase-functions/scheduler";

import * as cleanup from "./cleanup";
import { createPushEndpoints } from "./pushEndpoints";

export * from "./endpoints";

export const { sendOrderPush, checkPushReceipts } = createPushEndpoints(new Expo());

export const removeOrphanedData = onSchedule(
  { schedule: "every 24 hours", timeoutSeconds: 540 },
  cleanup.removeOrphanedData,
);
