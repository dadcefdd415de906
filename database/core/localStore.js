import mapValues from "lodash/mapValues";
import noop from "lodash/noop";

import { createEmitter } from "../../utils/emitter";
import { createTaskQueue } from "../../utils/taskQueue";
import { createCommandQueue } from "./commandQueue";
import { createConflictResolver } from "./conflictResolver";
import { createDraftStore } from "./drafts";
import { openInstallation } from "./installation";
import { createMediaFiles } from "./mediaFiles";
import { openOutbox } from "./outbox";
import { openPullState } from "./pullState";
import { openRecordSet } from "./recordSet";
import { createRowCache } from "./rowCache";
import { createRowEditor } from "./rowEditor";
import { createRowLoader } from "./rowLoader";
import { createRowStore } from "./rowStore";
import { removeServerRows } from "./serverRowRemoval";
import { createSyncJournal } from "./syncJournal";
import { createUnsentWork } from "./unsentWork";
import { openValueStore } from "./valueStore";

async function openStoredState(services, member) {
  const { getTime, createId, reportError } = services;
  const values = await openValueStore(services, member.id);
  const [outbox, uploads, conflicts, pullState, installation] = await Promise.all([
    openOutbox({ values, getTime, reportError }),
    openRecordSet({ values, name: "uploads", reportError }),
    openRecordSet({ values, name: "conflicts", reportError }),
    openPullState({ values, member, reportError }),
    openInstallation({ values, createId, reportError }),
  ]);
  return { services, member, values, outbox, uploads, conflicts, pullState, installation };
}

async function openRows({ services, member, values, outbox, pullState }) {
  const rowStore = createRowStore({
    values,
    uid: member.id,
    onReadableChunk: (key) => pullState.markKeyReadable(key).catch(services.reportError),
    onUnreadableChunk({ table, key, error }) {
      services.reportError(error);
      loader.invalidateLoads();
      pullState.repairTable(table, key).catch(services.reportError);
    },
  });
  const cache = createRowCache({ outbox, member });
  const loader = createRowLoader({ rowStore, cache });
  const commandItems = outbox.getItems().filter((item) => item.op === "command");
  await Promise.all([
    loader.loadRow("members", member.id),
    loader.loadRow("organizations", member.orgId),
    // The optimistic effects of a command depend on the stored version of its row.
    ...commandItems.map((item) => loader.loadRow(item.table, item.rowId)),
  ]);
  return { rowStore, cache, loader };
}

function createEditQueue() {
  const enqueueEdit = createTaskQueue();

  /** Wraps each of `functions` so that no two of their calls overlap. */
  function serializeEdits(functions, onSettled = noop) {
    return mapValues(functions, (runEdit) => {
      return (...parameters) => enqueueEdit(() => runEdit(...parameters)).finally(onSettled);
    });
  }

  return { enqueueEdit, serializeEdits };
}

function createDatabase(dependencies) {
  const { services, member, cache, loader, unsentWork, serializeEdits } = dependencies;
  const editor = createRowEditor(dependencies);
  const edits = createEmitter();
  const editFunctions = {
    ...editor,
    ...createCommandQueue(dependencies),
    ...createConflictResolver({ ...dependencies, editor }),
    retryItem: unsentWork.retryItem,
    discardItem: unsentWork.discardItem,
    retryUpload: unsentWork.retryUpload,
    reloadRecord: unsentWork.reloadRecord,
    discardUnreadableRecord: unsentWork.discardUnreadableRecord,
  };
  return {
    uid: member.id,
    orgId: member.orgId,
    getTime: services.getTime,
    createId: services.createId,
    getRow: cache.getRow,
    isRowDeleted: cache.isRowDeleted,
    getRowGroups: cache.getGroups,
    subscribeToRows: cache.subscribe,
    getLoadedKeys: loader.getLoadedKeys,
    subscribeToLoads: loader.subscribe,
    loadRow: loader.loadRow,
    loadRows: loader.loadRows,
    loadRecentRows: loader.loadRecentRows,
    loadChildRows: loader.loadChildRows,
    getUnsentWork: unsentWork.getUnsentWork,
    getUnsentChildren: unsentWork.getUnsentChildren,
    subscribeToUnsentWork: unsentWork.subscribeToUnsentWork,
    ...createDraftStore(dependencies),
    ...serializeEdits(editFunctions, edits.emit),
    subscribeToEdits: edits.subscribe,
  };
}

/**
 * Opens everything that `member` has stored on this device, without the network. Screens use
 * `database`; the other properties of the result are for sync.
 */
export async function openLocalStore({ services, member }) {
  const state = await openStoredState(services, member);
  const rows = await openRows(state);
  const mediaFiles = createMediaFiles({ ...state, ...rows, uid: member.id, files: services.files });
  const unsentWork = createUnsentWork({ ...state, mediaFiles });
  const dependencies = { ...state, ...rows, ...createEditQueue(), mediaFiles, unsentWork };

  return {
    database: createDatabase(dependencies),
    journal: createSyncJournal(dependencies),
    pullState: state.pullState,
    installation: state.installation,
    mediaFiles,
    removeServerRows: () => removeServerRows(dependencies),
    /** Finishes the edits that are already queued, and rejects later writes. */
    close: () => dependencies.enqueueEdit(state.values.close),
  };
}
