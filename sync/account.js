import { openLocalStore } from "../database/core/localStore";
import { removeAccountValues } from "../database/core/valueStore";
import { createConnection } from "./connection";
import { createRegistration } from "./registration";
import { startSyncEngine } from "./syncEngine";

/**
 * Opens the local store of `member` without the network, and starts its sync, which runs while Auth
 * is signed in as that member. `timers` provides `setTimeout` and `clearTimeout`.
 */
export async function openAccount({ services, member, timers = globalThis }) {
  const localStore = await openLocalStore({ services, member });
  const mediaStore = services.createMediaStore(member.id);
  const connection = createConnection({ services, uid: member.id, timers });
  const parts = { ...localStore, services, mediaStore, connection, timers };
  const registration = createRegistration(parts);
  const syncEngine = startSyncEngine({ ...parts, registration });

  return {
    database: { ...localStore.database, issueNumberSuffix: registration.issueNumberSuffix },
    mediaStore,
    syncEngine,
    getStorageSummary: localStore.mediaFiles.getStorageSummary,
    removeUploadedFiles: localStore.mediaFiles.removeUploadedFiles,
    /** Unsent work stays in storage. It never waits for the network. */
    async close() {
      syncEngine.stopEngine();
      await localStore.close();
    },
    /** Removes everything that a closed account has stored, unsent work included. */
    async removeLocalData() {
      await localStore.mediaFiles.removeAllFiles();
      await removeAccountValues(services.storage, member.id);
    },
  };
}
