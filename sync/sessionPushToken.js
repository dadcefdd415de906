import { INSPECTING_ROLES } from "../domain/roles";
import { createTaskQueue } from "../utils/taskQueue";
import { PUSH_REGISTRATION_KEY, readSessionValue, writeSessionValue } from "./sessionStorage";

/**
 * Returns `syncPushToken()`, which makes the server hold this device's push token for the session's
 * user and for nobody else. It is idempotent, so a later call completes one that failed offline.
 */
export function createPushTokenSync(services, getSessionState) {
  const { auth, callFunction, notifications, storage } = services;
  const enqueueTask = createTaskQueue();
  // Tokens can change between launches, so each launch registers once.
  let registeredUid = null;

  async function unregisterOtherUser(uid) {
    const registration = await readSessionValue(services, PUSH_REGISTRATION_KEY);
    if (!registration || registration.uid === uid) {
      return;
    }
    registeredUid = null;
    await callFunction("unregisterPushToken", { token: registration.token });
    await storage.removeItem(PUSH_REGISTRATION_KEY);
  }

  async function registerUser(uid) {
    const isPermitted = (await notifications.getPermission()) === "granted";
    const token = isPermitted && (await notifications.getPushToken());
    if (!token || auth.getUser()?.uid !== uid) {
      return;
    }
    // Stored first, because the call may succeed even though its response is lost.
    await writeSessionValue(services, PUSH_REGISTRATION_KEY, { uid, token });
    await callFunction("registerPushToken", { token });
    registeredUid = uid;
  }

  async function updateRegistration() {
    const { status, user, member } = getSessionState();
    if (status === "loading" || status === "failed") {
      return;
    }
    await unregisterOtherUser(user?.uid);
    const isRecipient = status === "ready" && INSPECTING_ROLES.includes(member.role);
    if (isRecipient && registeredUid !== user.uid) {
      await registerUser(user.uid);
    }
  }

  return function syncPushToken() {
    return enqueueTask(updateRegistration);
  };
}
