import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import without from "lodash/without";

import { createEmitter } from "../../utils/emitter";
import { createTaskQueue } from "../../utils/taskQueue";

const STATE_KEY = "pullState";

/** Returns the fields of `member` that decide which rows the device may hold. */
function getAccess({ id, orgId, role, labId, isActive, deleted }) {
  return { id, orgId, role: role ?? null, labId: labId ?? null, isActive: !!isActive && !deleted };
}

/**
 * Opens the progress of the pull. Each query has a cursor `{ syncedAt, backfillPosition }`:
 * `syncedAt` is the newest row stored, and `backfillPosition` is null once all older ones are.
 */
export async function openPullState({ values, member, reportError }) {
  const enqueueWrite = createTaskQueue();
  const resets = createEmitter();
  let state = {
    access: getAccess(member),
    cursors: {},
    unreadableKeys: [],
    lastSyncAt: null,
    // Without its stored state, the pull downloads everything again.
    ...(await values.readOrQuarantineValue(STATE_KEY).catch(reportError)),
  };

  function updateState(changes) {
    state = { ...state, ...changes };
    return enqueueWrite(() => values.writeValue(STATE_KEY, state));
  }

  /** Starts the download of `table` again, once for each unreadable `key`. */
  async function repairTable(table, key) {
    if (state.unreadableKeys.includes(key)) {
      return;
    }
    const write = updateState({
      cursors: omit(state.cursors, table),
      unreadableKeys: [...state.unreadableKeys, key],
    });
    resets.emit(table);
    await write;
  }

  /** Allows another repair for `key`, whose read failure was transient. */
  async function markKeyReadable(key) {
    if (state.unreadableKeys.includes(key)) {
      await updateState({ unreadableKeys: without(state.unreadableKeys, key) });
    }
  }

  // The new access is stored last, so that the next start repeats an interrupted change.
  async function changeAccess(nextMember, removeRows) {
    await updateState({ cursors: {}, unreadableKeys: [] });
    await removeRows();
    await updateState({ access: getAccess(nextMember) });
  }

  return {
    getAccess: () => state.access,
    hasSameAccess: (nextMember) => isEqual(state.access, getAccess(nextMember)),
    changeAccess,
    getCursor: (name) => state.cursors[name] ?? null,
    saveCursor: (name, cursor) => updateState({ cursors: { ...state.cursors, [name]: cursor } }),
    getLastSyncAt: () => state.lastSyncAt,
    saveLastSyncAt: (lastSyncAt) => updateState({ lastSyncAt }),
    hasUnreadableKeys: () => state.unreadableKeys.length > 0,
    repairTable,
    markKeyReadable,
    /** The listener receives the table whose cursor `repairTable` removed. */
    subscribeToResets: resets.subscribe,
  };
}
