import { AppError } from "../../domain/errors";

/** For a payload that the app never sends, so there is no field for the user to correct. */
export function buildInvalidRequestError(message) {
  return new AppError(message, {
    code: "invalid-argument",
    reason: "invalid_request",
    userMessage: "The server couldn't read this request. Update the app and try again.",
  });
}

export function buildPermissionError(message, userMessage) {
  return new AppError(message, { code: "permission-denied", reason: "not_allowed", userMessage });
}

/** Also used for a row without read access, which must be indistinguishable from an absent one. */
export function buildNotFoundError(table, id) {
  return new AppError(`${table}/${id} was not found`, { code: "not-found", reason: "not_found" });
}
