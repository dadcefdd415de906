const UNREACHABLE_MESSAGE = "Can't reach the server, try again";
const UNEXPECTED_MESSAGE = "Something went wrong. Your saved work is safe. Try again.";

const MESSAGES_BY_CODE = new Map([
  ["unavailable", UNREACHABLE_MESSAGE],
  ["deadline-exceeded", UNREACHABLE_MESSAGE],
  ["unauthenticated", "Sign in again to continue."],
  ["permission-denied", "Your account isn't allowed to do this. Ask your admin."],
  ["not-found", "This record no longer exists."],
]);

/**
 * The one error type that crosses layers. `message` is for developers and `userMessage` for users.
 * `code` is a Firebase status code without its prefix. `reason` identifies a permanent rejection.
 * `isUnexpected` marks a `cause`, such as a native failure, that belongs in `services.reportError`.
 */
export class AppError extends Error {
  constructor(message, options = {}) {
    super(message, { cause: options.cause });
    this.name = "AppError";
    this.code = options.code ?? "failed-precondition";
    this.reason = options.reason ?? null;
    this.userMessage = options.userMessage ?? null;
    this.fieldErrors = options.fieldErrors ?? null;
    this.details = options.details ?? null;
    this.isUnexpected = options.isUnexpected ?? false;
  }
}

/** Returns whether the code that handles `error` must also pass it to `services.reportError`. */
export function isUnexpectedError(error) {
  return !(error instanceof AppError) || error.isUnexpected;
}

/** Returns the text to display for any thrown value. It never exposes `error.message`. */
export function getUserMessage(error) {
  return error?.userMessage ?? MESSAGES_BY_CODE.get(error?.code) ?? UNEXPECTED_MESSAGE;
}
