import { openLocalStore } from "../database/core/localStore";
import { removeAccountValues } from "../database/core/valueStore";
import { createConnection } from "./connection";
import { createRegistration } from "./registration";
import { startSyncEngine } from "./syncEngine";

/** Returns whether the role, lab or active state of `member` changed while they were signed out. */
function hasOutdatedAccess({ database, pullState }, member) {
  const storedSyncedAt = database.getRow("members", member.id)?.syncedAt ?? 0;
  return member.syncedAt > storedSyncedAt && !pullState.hasSameAccess(member);
}

/**
 * Opens the local store of `member` without the network, and starts its sync, which runs while Auth
 * is signed in as that member. `timers` provides `setTimeout` and `clearTimeout`.
 */
export async function openAccount({ services, member, timers = globalThis }) {
  const localStore = await openLocalStore({ services, member });
  const mediaStore = services.createMediaStore(member.id);
  const connection = createConnection({ services, uid: member.id, timers });
  const dependencies = { ...localStore, services, mediaStore, connection, timers };
  const registration = createRegistration(dependencies);
  const syncEngine = startSyncEngine({ ...dependencies, registration });

  async function closeAccount() {
    syncEngine.stopEngine();
    await localStore.close();
  }

  // The rows of the previous access are dropped before any screen can show them.
  if (hasOutdatedAccess(localStore, member)) {
    try {
      await syncEngine.applyMembership(member);
    } catch (error) {
      await closeAccount();
      throw error;
    }
  }

  return {
    database: { ...localStore.database, issueNumberSuffix: registration.issueNumberSuffix },
    mediaStore,
    syncEngine,
    getStorageSummary: localStore.mediaFiles.getStorageSummary,
    removeUploadedFiles: localStore.mediaFiles.removeUploadedFiles,
    /** Unsent work stays in storage. It never waits for the network. */
    close: closeAccount,
    /** Removes everything that a closed account has stored, unsent work included. */
    async removeLocalData() {
      await localStore.mediaFiles.removeAllFiles();
      await removeAccountValues(services.storage, member.id);
    },
  };
}
