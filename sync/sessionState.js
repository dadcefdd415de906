import isEqual from "lodash/isEqual";

import { createEmitter } from "../utils/emitter";
import { openAccount } from "./account";
import { SESSION_KEY, writeSessionValue } from "./sessionStorage";

const EMPTY_SESSION = { user: null, member: null, organization: null, account: null, error: null };

function getStatus({ member, organization }) {
  // A deactivated member cannot read the organization, so its row may follow the reactivation.
  return member.isActive && organization ? "ready" : "deactivated";
}

// After a sign-in, the account's store may still hold a row from before the last sign-out.
function selectNewerRow(sessionRow, storedRow) {
  const isStale = !storedRow || storedRow.syncedAt < sessionRow?.syncedAt;
  return isStale || isEqual(storedRow, sessionRow) ? sessionRow : storedRow;
}

function getNewestMembership({ database }, { member, organization }) {
  const storedMember = database.isRowDeleted("members", member.id)
    ? { ...member, isActive: false, deleted: true }
    : database.getRow("members", member.id);
  return {
    member: selectNewerRow(member, storedMember),
    organization: selectNewerRow(organization, database.getRow("organizations", member.orgId)),
  };
}

/** Holds the current session and its open account. The caller serializes the async methods. */
export function createSessionState(services) {
  const changes = createEmitter();
  let state = { ...EMPTY_SESSION, status: "loading", needsSignIn: false };
  const unsubscribeFunctions = [];

  function updateState(fields) {
    state = { ...state, ...fields };
    changes.emit();
  }

  function storeSession() {
    const { user, member, organization } = state;
    return writeSessionValue(services, SESSION_KEY, { user, member, organization });
  }

  function followMembership() {
    const membership = getNewestMembership(state.account, state);
    if (membership.member !== state.member || membership.organization !== state.organization) {
      updateState({ ...membership, status: getStatus(membership) });
      storeSession();
    }
  }

  function unsubscribeFromAccount() {
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  /** Hides the account's data, then stops its sync. `fields` holds at least the next `status`. */
  async function closeSession(fields) {
    const { account } = state;
    unsubscribeFromAccount();
    updateState({ ...EMPTY_SESSION, ...fields });
    await account?.close();
  }

  /** Shows the session of `user` without using the network. Another user's must be closed first. */
  async function openSession({ user, member, organization }) {
    if (!member) {
      await closeSession({ user, status: "needs_membership" });
      return;
    }
    const account = state.account ?? (await openAccount({ services, member }));
    const membership = getNewestMembership(account, { member, organization });
    updateState({ ...membership, user, account, error: null, status: getStatus(membership) });
    unsubscribeFromAccount();
    unsubscribeFunctions.push(
      account.database.subscribeToRows(followMembership),
      // A member's tombstone changes no visible row, so only the sync engine reports it.
      account.syncEngine.subscribe(followMembership),
    );
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setNeedsSignIn: (needsSignIn) => updateState({ needsSignIn }),
    openSession,
    storeSession,
    closeSession,
  };
}
