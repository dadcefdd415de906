import { AppError } from "../../domain/errors";

const UNAVAILABLE = { code: "unavailable" };
const SESSION_EXPIRED = { code: "unauthenticated" };

function describeFieldFailure(reason, field, userMessage) {
  return { code: "invalid-argument", reason, userMessage, fieldErrors: { [field]: userMessage } };
}

// An unknown email reads like a wrong password, so that the form does not reveal who has an account.
const WRONG_CREDENTIALS = describeFieldFailure(
  "wrong_credentials",
  "password",
  "Wrong email or password",
);
const INVALID_EMAIL = describeFieldFailure(
  "invalid_email",
  "email",
  "Enter an email like name@company.com",
);
const WEAK_PASSWORD = describeFieldFailure(
  "weak_password",
  "password",
  "Choose a stronger password",
);

const AUTH_FAILURES = new Map([
  ["auth/network-request-failed", UNAVAILABLE],
  ["auth/timeout", UNAVAILABLE],
  ["auth/user-token-expired", SESSION_EXPIRED],
  ["auth/invalid-user-token", SESSION_EXPIRED],
  ["auth/invalid-refresh-token", SESSION_EXPIRED],
  ["auth/invalid-credential", WRONG_CREDENTIALS],
  ["auth/wrong-password", WRONG_CREDENTIALS],
  ["auth/user-not-found", WRONG_CREDENTIALS],
  ["auth/invalid-email", INVALID_EMAIL],
  ["auth/missing-email", INVALID_EMAIL],
  ["auth/weak-password", WEAK_PASSWORD],
  ["auth/password-does-not-meet-requirements", WEAK_PASSWORD],
  [
    "auth/missing-password",
    describeFieldFailure("missing_password", "password", "Enter your password"),
  ],
  [
    "auth/email-already-in-use",
    describeFieldFailure(
      "email_in_use",
      "email",
      "This email already has an account. Sign in instead.",
    ),
  ],
  [
    "auth/user-disabled",
    { code: "unauthenticated", userMessage: "This account is disabled. Ask your admin." },
  ],
  [
    "auth/too-many-requests",
    { code: "resource-exhausted", userMessage: "Too many attempts. Try again in a few minutes." },
  ],
]);

export function translateAuthError(error) {
  const failure = AUTH_FAILURES.get(error.code) ?? { code: "unknown" };
  return new AppError(error.message, { ...failure, cause: error });
}

export function translateFirestoreError(error) {
  if (error.name !== "FirebaseError") {
    return error;
  }
  // A request whose ID token cannot be refreshed rejects with Auth's error.
  if (error.code.startsWith("auth/")) {
    return translateAuthError(error);
  }
  return new AppError(error.message, { code: error.code, cause: error });
}

export function throwFirestoreError(error) {
  throw translateFirestoreError(error);
}

function getCallableErrorCode(error) {
  const code = error.code?.replace("functions/", "") ?? "unknown";
  // The SDK reports both a lost connection and a crashed function as `internal`. Only the HTTP
  // status at the end of the message distinguishes them.
  const isConnectionFailure = code === "internal" && !error.message.endsWith("[500]");
  return isConnectionFailure ? "unavailable" : code;
}

export function translateCallableError(functionName, error) {
  const { reason, userMessage, fieldErrors, ...details } = error.details ?? {};
  return new AppError(`${functionName} failed: ${error.message}`, {
    code: getCallableErrorCode(error),
    reason,
    userMessage,
    fieldErrors,
    details,
    cause: error,
  });
}
