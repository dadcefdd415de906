import { createPushEndpoints } from "../../functions/pushEndpoints";
import { createFakePushClient } from "./fakePushClient";

export * from "../../functions/endpoints";
export { routeCallable } from "./routeCallable";

export const { sendOrderPush } = createPushEndpoints(createFakePushClient());
