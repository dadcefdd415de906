import { createCaptureStore } from "../database/photoCaptures";
import { normalizeAccessCode } from "../domain/accounts";
import { AppError } from "../domain/errors";
import { readSessionValue, SESSION_KEY, writeSessionValue } from "./sessionStorage";

async function assertNoUnsentWork({ database, syncEngine }, { files, reportError }) {
  const captures = await createCaptureStore({
    uid: database.uid,
    files,
    reportError,
  }).loadCaptures();
  const { pendingCount, failedCount, conflictCount } = syncEngine.getStatus();
  const unsentCount = pendingCount + failedCount + conflictCount + captures.length;
  if (unsentCount > 0) {
    throw new AppError(`unsentCount must be 0, received ${unsentCount}`, {
      reason: "unsent_work",
      userMessage: "You have unsent work. Sync or discard it before you delete your account.",
    });
  }
}

/** Returns every operation that changes the session. They must run one at a time. */
export function createSessionTransitions(services, sessionState) {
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

  async function signIn({ email, password }) {
    await auth.signIn(email.trim(), password);
    await followAuthUser();
  }

  async function signInWithCode({ code }) {
    const { token } = await callFunction("issueCustomToken", { code: normalizeAccessCode(code) });
    await auth.signInWithToken(token);
    await followAuthUser();
  }

  async function createAccount({ email, password }) {
    const user = await auth.createAccount(email.trim(), password);
    await applyMembership(user, { member: null, organization: null });
  }

  async function refreshMembership() {
    await applyMembership(getState().user, await callFunction("getMembership"));
  }

  async function joinOrganization(functionName, values) {
    try {
      await applyMembership(getState().user, await callFunction(functionName, values));
    } catch (error) {
      // An earlier attempt whose response was lost, or another device, created the member.
      if (error.reason === "already_member") {
        await refreshMembership();
      }
      throw error;
    }
  }

  async function deleteAccount({ password }) {
    const { status, user, account } = getState();
    // A deactivated member cannot send their work, so it must not block the deletion.
    if (status === "ready") {
      await assertNoUnsentWork(account, services);
    }
    const { uid } = await auth.signIn(user.email, password);
    if (uid !== user.uid) {
      throw new AppError(`The credentials belong to uid ${uid}, expected ${user.uid}`, {
        code: "unauthenticated",
      });
    }
    await callFunction("deleteAccount");
    await endSession({ isAccountDeleted: true });
  }

  return {
    restoreSession,
    followAuthUser,
    signIn,
    signInWithCode,
    createAccount,
    createOrganization: (values) => joinOrganization("createOrganization", values),
    redeemInvite: (values) => joinOrganization("redeemInvite", values),
    signOut,
    deleteAccount,
  };
}
