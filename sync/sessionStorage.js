import { readStorageValue, writeStorageValue } from "../database/core/storageValues";

/** `{ user, member, organization }`, or `{ isSigningOut: true }` until Auth has signed out too. */
export const SESSION_KEY = "labbound/v1/session";

/** `{ uid, token }` while the server may hold this device's push token for `uid`. */
export const PUSH_REGISTRATION_KEY = "labbound/v1/pushRegistration";

/** Resolves to null for a missing or corrupt value, and rejects when storage cannot be read. */
export async function readSessionValue({ storage, reportError }, key) {
  try {
    return await readStorageValue(storage, key);
  } catch (error) {
    if (error.cause?.name !== "SyntaxError") {
      throw error;
    }
    reportError(error);
    return null;
  }
}

/** Reports a failure instead of rejecting, so that a full disk blocks neither sign-in nor sign-out. */
export function writeSessionValue({ storage, reportError }, key, value) {
  return writeStorageValue(storage, key, value).catch(reportError);
}
