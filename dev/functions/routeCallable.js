import { onRequest } from "firebase-functions/https";

import * as endpoints from "../../functions/endpoints";

const ENDPOINTS_BY_NAME = { ...endpoints };

/**
 * Passes a request for `routeCallable/<name>` to the callable `name`, unchanged. The emulator starts
 * a process of about 120 MB for each function, so test devices and `callAs` share this one.
 */
export const routeCallable = onRequest((request, response) =>
  ENDPOINTS_BY_NAME[request.path.slice(1)](request, response),
);
