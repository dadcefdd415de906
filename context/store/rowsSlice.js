import { createSlice } from "@reduxjs/toolkit";

const NO_ROWS = Object.freeze([]);

/** The loaded rows. The keys of `groups` and `loadedKeys` are built by database/core/tables.js. */
export const rowsSlice = createSlice({
  name: "rows",
  initialState: { groups: {}, loadedKeys: {} },
  reducers: {
    replaceGroups(state, action) {
      Object.assign(state.groups, action.payload);
    },
    markLoaded(state, action) {
      state.loadedKeys[action.payload] = true;
    },
  },
  selectors: {
    selectGroup: (state, groupKey) => state.groups[groupKey] ?? NO_ROWS,
    selectIsLoaded: (state, key) => state.loadedKeys[key] === true,
  },
});

export const { selectGroup, selectIsLoaded } = rowsSlice.selectors;
