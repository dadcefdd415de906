import { createCaptureStore } from "../database/photoCaptures";
import { normalizeAccessCode } from "../domain/accounts";
import { AppError } from "../domain/errors";

async function assertNoUnsentWork({ database, syncEngine }, { files, reportError }) {
  const { loadCaptures } = createCaptureStore({ uid: database.uid, files, reportError });
  const captures = await loadCaptures();
  const { pendingCount, failedCount, conflictCount } = syncEngine.getStatus();
  const unsentCount = pendingCount + failedCount + conflictCount + captures.length;
  if (unsentCount > 0) {
    throw new AppError(`unsentCount must be 0, received ${unsentCount}`, {
      reason: "unsent_work",
      userMessage: "You have unsent work. Sync or discard it before you delete your account.",
    });
  }
}

/** Returns the user's operations on the session. The caller serializes the calls. */
export function createSessionActions({ services, lifecycle, getState }) {
  const { auth, callFunction } = services;
  const { restoreSession, followAuthUser, applyMembership, endSession, signOut } = lifecycle;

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
    signIn,
    signInWithCode,
    createAccount,
    createOrganization: (values) => joinOrganization("createOrganization", values),
    redeemInvite: (values) => joinOrganization("redeemInvite", values),
    signOut,
    deleteAccount,
  };
}
