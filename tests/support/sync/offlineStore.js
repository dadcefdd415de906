import { randomUUID } from "node:crypto";

import { openLocalStore } from "../../../database/core/localStore";
import { createFakeFiles } from "../../../dev/fakes/files";
import { createFakeStorage } from "../fakeStorage";

export const STORE_TIME = Date.parse("2027-01-08T16:00:00Z");

/** Opens a real local store with no sync, for the member that the factories' rows belong to. */
export async function openOfflineStore({
  storage = createFakeStorage(),
  uid = "inspector-1",
} = {}) {
  const errors = [];
  const files = createFakeFiles({
    volume: new Map(),
    getRootUri: () => "file:///documents",
    createId: randomUUID,
  });
  const services = {
    storage,
    files,
    getTime: () => STORE_TIME,
    createId: randomUUID,
    reportError(error) {
      errors.push(error);
    },
  };
  const member = {
    id: uid,
    orgId: "org-1",
    role: "inspector",
    displayName: "Dana Reyes",
    isActive: true,
  };
  const localStore = await openLocalStore({ services, member });

  /** Opens the same storage again, as the next start of the app does. */
  async function reopenStore() {
    await localStore.close();
    storage.resetCounters();
    return openOfflineStore({ storage, uid });
  }

  return { ...localStore, storage, errors, device: { files }, reopenStore };
}

export function findStorageKeys(storage, keyPart) {
  return [...storage.values.keys()].filter((key) => key.includes(keyPart));
}
