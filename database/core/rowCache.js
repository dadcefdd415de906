import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";

import { buildCommandEffects } from "./commandEffects";
import { createRowGroups } from "./rowGroups";
import { getRowKey, isNewerVersion, TABLES } from "./tables";

// Ignoring `syncedAt` keeps a row's identity, and so avoids a render, when its own write is pulled.
function hasSameContent(left, right) {
  if (left === right || !left || !right) {
    return left === right;
  }
  return (
    left.updatedAt === right.updatedAt &&
    isEqual({ ...left, syncedAt: null }, { ...right, syncedAt: null })
  );
}

/**
 * Holds the loaded rows as the user sees them: the server version, then the row's outbox item, then
 * the effects of queued commands.
 */
export function createRowCache({ outbox, member }) {
  const serverRows = mapValues(TABLES, () => new Map());
  const visibleRows = mapValues(TABLES, () => new Map());
  const groups = createRowGroups();
  let effectsByRowKey = {};

  const getServerRow = (table, id) => serverRows[table].get(id) ?? null;
  const getRow = (table, id) => visibleRows[table].get(id) ?? null;

  function computeRow(table, id) {
    let row = getServerRow(table, id);
    if (row?.deleted) {
      return null;
    }
    const item = outbox.getRowItem(table, id);
    const isRejectedDeletion = item?.op === "delete" && item.isFailed;
    if (item && !isRejectedDeletion) {
      row = { ...row, ...item.payload };
    }
    for (const effect of effectsByRowKey[getRowKey(table, id)] ?? []) {
      row = effect.applyToRow(row);
    }
    return row?.deleted ? null : row;
  }

  function refreshRow({ table, id }) {
    const previousRow = getRow(table, id);
    const row = computeRow(table, id);
    if (hasSameContent(previousRow, row)) {
      return [];
    }
    visibleRows[table].set(id, row);
    const groupKeys = groups.getGroupKeys(table, row ?? previousRow);
    return groupKeys.map((groupKey) => ({ groupKey, id, row, previousRow }));
  }

  function refreshRows(targets) {
    groups.applyChanges(targets.flatMap(refreshRow));
  }

  /** Returns the effects that applied before and those that apply now. */
  function rebuildEffects() {
    const previousEffects = Object.values(effectsByRowKey).flat();
    const effects = buildCommandEffects({
      commandItems: outbox.getItems().filter((item) => item.op === "command"),
      getServerOrder: (id) => getServerRow("orders", id),
      member,
    });
    effectsByRowKey = groupBy(effects, ({ table, id }) => getRowKey(table, id));
    return [...previousEffects, ...effects];
  }

  function handleOutboxChange(items) {
    const effects = items.some((item) => item.op === "command") ? rebuildEffects() : [];
    refreshRows([...items.map(({ table, rowId }) => ({ table, id: rowId })), ...effects]);
  }

  function mergeServerRows(table, rows) {
    const newerRows = rows.filter((row) => isNewerVersion(row, getServerRow(table, row.id)));
    newerRows.forEach((row) => serverRows[table].set(row.id, row));
    const effects = table === "orders" && newerRows.length > 0 ? rebuildEffects() : [];
    refreshRows([...newerRows.map(({ id }) => ({ table, id })), ...effects]);
  }

  function clearServerRows() {
    const targets = Object.entries(serverRows).flatMap(([table, rowsById]) =>
      [...rowsById.keys()].map((id) => ({ table, id })),
    );
    Object.values(serverRows).forEach((rowsById) => rowsById.clear());
    refreshRows([...targets, ...rebuildEffects()]);
  }

  handleOutboxChange(outbox.getItems());
  outbox.subscribe(handleOutboxChange);

  return {
    getRow,
    getServerRow,
    isRowDeleted: (table, id) => getServerRow(table, id)?.deleted === true,
    getGroups: groups.getGroups,
    getGroup: groups.getGroup,
    trackInspectionOrders: groups.trackInspectionOrders,
    mergeServerRows,
    clearServerRows,
    /** The listener receives `{ [groupKey]: rows }` for the groups that changed. */
    subscribe: groups.subscribe,
  };
}
