import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { rowsSlice } from "./rowsSlice";
import { syncSlice } from "./syncSlice";

/** Returns the Redux store that mirrors the loaded rows and the sync state of `account`. */
export function createAccountStore({ database, syncEngine }) {
  const store = configureStore({
    reducer: combineSlices(rowsSlice, syncSlice),
    // The default middleware walks the whole state on each action of a development build.
    middleware: () => [],
  });
  const publishGroups = (groups) => store.dispatch(rowsSlice.actions.replaceGroups(groups));
  const publishLoad = (key) => store.dispatch(rowsSlice.actions.markLoaded(key));

  function publishSyncState() {
    const syncState = { status: syncEngine.getStatus(), unsentWork: database.getUnsentWork() };
    // A frozen object is not walked by the reducer, which would otherwise freeze every payload.
    store.dispatch(syncSlice.actions.replaceSyncState(Object.freeze(syncState)));
  }

  publishGroups(database.getRowGroups());
  database.getLoadedKeys().forEach(publishLoad);
  publishSyncState();
  database.subscribeToRows(publishGroups);
  database.subscribeToLoads(publishLoad);
  syncEngine.subscribe(publishSyncState);
  return store;
}
