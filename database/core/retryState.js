import { getUserMessage } from "../../domain/errors";

/** The retry state of a new or retried outbox item or upload. */
export const INITIAL_RETRY_STATE = { attempts: 0, lastError: null, isFailed: false };

/** Returns the changes that record a failed attempt on an outbox item or upload. */
export function buildFailureState(record, error, isFailed) {
  const lastError = {
    code: error.code ?? "unknown",
    reason: error.reason ?? null,
    userMessage: getUserMessage(error),
    details: error.details ?? null,
  };
  return { attempts: record.attempts + 1, lastError, isFailed };
}
