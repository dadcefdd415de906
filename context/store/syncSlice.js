import { createSelector, createSlice } from "@reduxjs/toolkit";
import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";

import { getRowKey } from "../../database/core/tables";

export const syncSlice = createSlice({
  name: "sync",
  initialState: { status: null, unsentWork: null },
  reducers: {
    replaceSyncState: (state, action) => action.payload,
  },
  selectors: {
    selectSyncStatus: (state) => state.status,
    selectUnsentWork: (state) => state.unsentWork,
  },
});

export const { selectSyncStatus, selectUnsentWork } = syncSlice.selectors;

const selectItemsByRowKey = createSelector(selectUnsentWork, ({ items }) =>
  groupBy(items, (item) => getRowKey(item.table, item.rowId)),
);

const selectUploadsByMediaKey = createSelector(selectUnsentWork, ({ uploads }) =>
  keyBy(uploads, "id"),
);

/** Returns the oldest outbox item of a row, which is the one that its later items wait for. */
export function selectOutboxItem(state, table, rowId) {
  return selectItemsByRowKey(state)[getRowKey(table, rowId)]?.[0] ?? null;
}

/** Returns the payload of an order's command that the server has not accepted, or null. */
export function selectUnsentPayload(state, orderId, commandId) {
  const items = selectItemsByRowKey(state)[getRowKey("orders", orderId)] ?? [];
  return items.find(({ payload }) => payload.commandId === commandId)?.payload ?? null;
}

export function selectUploadState(state, mediaKey) {
  const upload = selectUploadsByMediaKey(state)[mediaKey];
  if (!upload) {
    return "uploaded";
  }
  return upload.isFailed ? "failed" : "pending";
}
