import { AppError } from "../../domain/errors";

// iOS keeps values of up to 1,024 characters in one shared manifest file, and loses a value that
// shrinks below that length if the app is terminated during the write.
const MIN_VALUE_LENGTH = 1025;
const MAX_VALUE_BYTES = 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 3;

function assertValueSize(key, text) {
  if (text.length * MAX_BYTES_PER_CHARACTER <= MAX_VALUE_BYTES) {
    return;
  }
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new AppError(`Value of ${key} has ${byteCount} bytes, maximum is ${MAX_VALUE_BYTES}`, {
      code: "invalid-argument",
      userMessage:
        "This is too large to save. One record holds up to 1 MB. Shorten its longest text.",
    });
  }
}

function buildWriteError(key, cause) {
  return new AppError(`Writing ${key} failed: ${cause.message}`, {
    code: "resource-exhausted",
    userMessage: "Couldn't save. This phone may be out of storage. Free some space and try again.",
    cause,
  });
}

/** Stores `value` as JSON in one atomic AsyncStorage write. Rejects with an AppError. */
export async function writeStorageValue(storage, key, value) {
  const text = JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
  assertValueSize(key, text);
  try {
    await storage.setItem(key, text);
  } catch (cause) {
    throw buildWriteError(key, cause);
  }
}

/** On iOS the keys are removed one at a time, so a failure can leave some of them. */
export async function removeStorageValues(storage, keys) {
  try {
    await storage.multiRemove(keys);
  } catch (cause) {
    throw buildWriteError(keys[0], cause);
  }
}

/** Resolves to null for a missing key. Rejects with an AppError for an unreadable value. */
export async function readStorageValue(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch (cause) {
    throw new AppError(`Reading ${key} failed: ${cause.message}`, {
      code: "data-loss",
      userMessage: "Something saved on this phone couldn't be read. Try again.",
      cause,
    });
  }
}
