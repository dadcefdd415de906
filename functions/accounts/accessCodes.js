import { createHash, randomInt } from "node:crypto";

import { ACCESS_CODE_LENGTH, normalizeAccessCode } from "../../domain/accounts";
import { AppError } from "../../domain/errors";
import { CROCKFORD_ALPHABET } from "../../domain/recordNumbers";
import { formatCount } from "../../utils/format";
import { firestore } from "../core/firebase";
import { buildQuery, getRowReference, readRow, readRows } from "../core/rows";

const MINUTE_MS = 60_000;
const MAX_FAILED_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

function hashText(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** Returns a random `code`, to show once, and the `codeHash` and `expiresAt` to store. */
export function generateAccessCode(lifetimeMs) {
  const characters = Array.from(
    { length: ACCESS_CODE_LENGTH },
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  );
  const code = characters.join("");
  const expiresAt = new Date(Date.now() + lifetimeMs).toISOString();
  return { code, codeHash: hashText(code), expiresAt };
}

export function isExpired({ expiresAt }) {
  return Date.parse(expiresAt) <= Date.now();
}

/** Returns a rejection that the form shows at its `code` field. */
export function buildCodeError(reason, userMessage, statusCode = "failed-precondition") {
  return new AppError(`The access code was rejected: ${reason}`, {
    code: statusCode,
    reason,
    userMessage,
    fieldErrors: { code: userMessage },
  });
}

async function readAttemptWindow(windowId, transaction) {
  const storedWindow = await readRow("failedAttempts", windowId, transaction);
  if (storedWindow && !isExpired(storedWindow)) {
    return storedWindow;
  }
  return { failedCount: 0, expiresAt: new Date(Date.now() + ATTEMPT_WINDOW_MS).toISOString() };
}

function assertAttemptAllowed({ failedCount, expiresAt }) {
  if (failedCount < MAX_FAILED_ATTEMPT_COUNT) {
    return;
  }
  const minuteCount = Math.ceil((Date.parse(expiresAt) - Date.now()) / MINUTE_MS);
  const userMessage = `Too many wrong codes. Try again in ${formatCount(minuteCount, "minute")}.`;
  throw buildCodeError("too_many_attempts", userMessage, "resource-exhausted");
}

/**
 * Resolves to the row of `table` that matches `code`, or null. A failure counts against `subject`,
 * a uid or an IP address. One transaction checks and increments the count before the outcome is
 * returned, so concurrent requests cannot exceed the limit.
 */
export async function findRowByCode(table, code, subject) {
  const windowId = hashText(`${table}:${subject}`);
  const query = buildQuery(table, { codeHash: hashText(normalizeAccessCode(code)) });
  const [row] = await readRows(query);
  return firestore.runTransaction(async (transaction) => {
    const attemptWindow = await readAttemptWindow(windowId, transaction);
    assertAttemptAllowed(attemptWindow);
    if (row) {
      return row;
    }
    const failedCount = attemptWindow.failedCount + 1;
    transaction.set(getRowReference("failedAttempts", windowId), { ...attemptWindow, failedCount });
    return null;
  });
}
