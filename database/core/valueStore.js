import { AppError } from "../../domain/errors";
import { readStorageValue, removeStorageValues, writeStorageValue } from "./storageValues";

const FORMAT_VERSION = 1;

function getKeyPrefix(uid) {
  return `labbound/v${FORMAT_VERSION}/${uid}/`;
}

export async function removeAccountValues(storage, uid) {
  const storageKeys = await storage.getAllKeys();
  const accountKeys = storageKeys.filter((key) => key.startsWith(getKeyPrefix(uid)));
  if (accountKeys.length > 0) {
    await storage.multiRemove(accountKeys);
  }
}

/** Opens the JSON values of account `uid`. Every `key` is relative to that account's namespace. */
export async function openValueStore({ storage, getTime, reportError }, uid) {
  const prefix = getKeyPrefix(uid);
  const storageKeys = new Set(await storage.getAllKeys());
  let isClosed = false;

  // A late write from a closed store could overwrite a value of the store that replaced it.
  function assertOpen() {
    if (isClosed) {
      throw new AppError(`The store of uid ${uid} is closed`, { code: "cancelled" });
    }
  }

  function hasValue(key) {
    return storageKeys.has(prefix + key);
  }

  function listKeys(keyPrefix) {
    const storagePrefix = prefix + keyPrefix;
    const matchingKeys = [...storageKeys].filter((key) => key.startsWith(storagePrefix));
    return matchingKeys.map((key) => key.slice(prefix.length));
  }

  async function readValue(key) {
    return hasValue(key) ? readStorageValue(storage, prefix + key) : null;
  }

  async function writeValue(key, value) {
    assertOpen();
    await writeStorageValue(storage, prefix + key, value);
    storageKeys.add(prefix + key);
  }

  async function removeValues(keys) {
    const removedKeys = keys.filter(hasValue).map((key) => prefix + key);
    if (removedKeys.length === 0) {
      return;
    }
    assertOpen();
    await removeStorageValues(storage, removedKeys);
    removedKeys.forEach((key) => storageKeys.delete(key));
  }

  /** Like `readValue`, but moves a value that is not JSON to `quarantine/` and resolves to null. */
  async function readOrQuarantineValue(key) {
    try {
      return await readValue(key);
    } catch (error) {
      if (error.cause?.name !== "SyntaxError") {
        throw error;
      }
      await writeValue(`quarantine/${getTime()}/${key}`, await storage.getItem(prefix + key));
      await removeValues([key]);
      reportError(error);
      return null;
    }
  }

  return {
    hasValue,
    listKeys,
    readValue,
    readOrQuarantineValue,
    writeValue,
    removeValues,
    close() {
      isClosed = true;
    },
  };
}
