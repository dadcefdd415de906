import { HttpsError, onCall } from "firebase-functions/https";

import { AppError } from "../../domain/errors";

// Google's front end appends the peer's address to X-Forwarded-For. Earlier entries, which Express
// uses for `request.ip`, are client-supplied.
function getIpAddress(httpRequest) {
  const forwardedAddresses = httpRequest.get("X-Forwarded-For")?.split(",");
  return forwardedAddresses?.at(-1).trim() ?? httpRequest.ip ?? "unknown";
}

function convertToHttpsError({ code, message, reason, userMessage, fieldErrors, details }) {
  return new HttpsError(code, message, { ...details, reason, userMessage, fieldErrors });
}

/**
 * Defines a callable from `handleCall(payload, caller)`, where `caller` is
 * `{ uid, email, ipAddress }`. An AppError reaches the device with its reason and messages. The SDK
 * logs any other error and reports it as `internal`, which the device retries.
 */
export function defineCallable(handleCall, { allowsSignedOut = false } = {}) {
  return onCall(async ({ auth, data, rawRequest }) => {
    if (!auth && !allowsSignedOut) {
      throw new HttpsError("unauthenticated", "The request has no ID token");
    }
    const caller = {
      uid: auth?.uid ?? null,
      email: auth?.token.email ?? null,
      ipAddress: getIpAddress(rawRequest),
    };
    try {
      return (await handleCall(data ?? {}, caller)) ?? {};
    } catch (error) {
      throw error instanceof AppError ? convertToHttpsError(error) : error;
    }
  });
}
