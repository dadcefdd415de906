import { Expo } from "expo-server-sdk";

import { createPushEndpoints } from "./pushEndpoints";

export * from "./endpoints";

export const { sendOrderPush, checkPushReceipts } = createPushEndpoints(new Expo());
