import { AppError } from "../domain/errors";
import { readSessionValue, SESSION_KEY, writeSessionValue } from "./sessionStorage";

/** Starts, restores and ends the session, in step with Auth. The caller serializes the calls. */
export function createSessionLifecycle(services, sessionState) {
  const { auth, callFunction, notifications, storage } = services;
  const { getState, openSession, storeSession, closeSession } = sessionState;

  async function showFailure(error) {
    if (!(error instanceof AppError)) {
      services.reportError(error);
    }
    await closeSession({ status: "failed", error });
  }

  async function applyMembership(user, { member, organization }) {
    await openSession({ user, member, organization });
    await storeSession();
  }

  /** Starts a session for Auth's user, unless Auth has none or the session is already theirs. */
  async function followAuthUser() {
    const authUser = auth.getUser();
    const sessionUser = getState().user;
    if (!authUser || authUser.uid === sessionUser?.uid) {
      return;
    }
    try {
      if (sessionUser) {
        await closeSession({ status: "loading" });
      }
      // If the call below fails, the next launch must not reopen the previous user's session.
      await storage.removeItem(SESSION_KEY);
      await applyMembership(authUser, await callFunction("getMembership"));
    } catch (error) {
      await showFailure(error);
    }
  }

  /** The account's store, with its unsent work, stays on the device unless `isAccountDeleted`. */
  async function endSession({ isAccountDeleted }) {
    const { account } = getState();
    await Promise.all([
      closeSession({ status: "signed_out" }),
      // Auth can take a minute to start on a slow network, and signs out only then. If the app is
      // terminated meanwhile, this value stops the next launch from adopting Auth's user.
      writeSessionValue(services, SESSION_KEY, { isSigningOut: true }),
    ]);
    if (isAccountDeleted) {
      await account?.removeLocalData().catch(services.reportError);
    }
    await notifications.clearNotifications().catch(services.reportError);
    await auth.signOut();
    await storage.removeItem(SESSION_KEY);
  }

  function signOut() {
    return endSession({ isAccountDeleted: getState().member?.deleted === true });
  }

  /** Opens the stored session without waiting for Auth or the network. */
  async function restoreSession() {
    try {
      const storedSession = await readSessionValue(services, SESSION_KEY);
      const authUser = auth.getUser();
      if (storedSession?.isSigningOut) {
        await signOut();
      } else if (authUser && authUser.uid !== storedSession?.user.uid) {
        await followAuthUser();
      } else if (storedSession) {
        await openSession(storedSession);
      } else {
        await closeSession({ status: "signed_out" });
      }
    } catch (error) {
      await showFailure(error);
    }
  }

  return { restoreSession, followAuthUser, applyMembership, endSession, signOut };
}
