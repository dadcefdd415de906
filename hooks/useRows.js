import { createSelector } from "@reduxjs/toolkit";
import { useEffect, useMemo, useSyncExternalStore } from "react";
import { shallowEqual, useSelector } from "react-redux";

import { selectGroup, selectIsLoaded } from "../context/store/rowsSlice";
import { selectRecentRows } from "../database/core/recentRows";
import { getGroupKey, getRecentRowsKey, getRowKey } from "../database/core/tables";
import { useDatabase } from "./useDatabase";

/** Returns a selector that runs again only when `table` changes. */
function createRecentRowsSelector(table, uid) {
  return createSelector(
    (state) => selectGroup(state, getGroupKey(table)),
    (rows) => selectRecentRows(table, rows, uid),
    { devModeChecks: { identityFunctionCheck: "never" } },
  );
}

/** Returns one row of a top-level table. `row` is null when it is deleted or `id` is null. */
export function useRow(table, id) {
  const database = useDatabase();
  // A lookup by ID, whereas a selector would search the whole table for each row of a list.
  const row = useSyncExternalStore(database.subscribeToRows, () => database.getRow(table, id));
  const isLoading = useSelector(
    (state) => Boolean(id) && !row && !selectIsLoaded(state, getRowKey(table, id)),
  );

  useEffect(() => {
    database.loadRow(table, id);
  }, [database, table, id]);

  return { row, isLoading };
}

/** Returns a top-level table, newest first. While `isLoading`, `rows` holds its recent rows. */
export function useRows(table) {
  const database = useDatabase();
  const rows = useSelector((state) => selectGroup(state, getGroupKey(table)));
  const isLoaded = useSelector((state) => selectIsLoaded(state, getGroupKey(table)));

  useEffect(() => {
    database.loadRows(table);
  }, [database, table]);

  return { rows, isLoading: !isLoaded };
}

/** Returns the newest rows, and the drafts, open orders or unread notifications of any age. */
export function useRecentRows(table) {
  const database = useDatabase();
  const selectRows = useMemo(
    () => createRecentRowsSelector(table, database.uid),
    [database, table],
  );
  const rows = useSelector(selectRows, shallowEqual);
  const isLoaded = useSelector((state) => selectIsLoaded(state, getRecentRowsKey(table)));

  useEffect(() => {
    database.loadRecentRows(table);
  }, [database, table]);

  return { rows, isLoading: !isLoaded };
}

/** Returns the rows of `table` under an inspection or order, newest first. */
export function useChildRows(table, parentId) {
  const database = useDatabase();
  const groupKey = parentId ? getGroupKey(table, parentId) : null;
  const rows = useSelector((state) => selectGroup(state, groupKey));
  const isLoading = useSelector((state) => groupKey !== null && !selectIsLoaded(state, groupKey));

  useEffect(() => {
    if (parentId) {
      database.loadChildRows(table, parentId);
    }
  }, [database, table, parentId]);

  return { rows, isLoading };
}
