import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";

import { createEmitter } from "../../utils/emitter";
import { buildCommandEffects } from "./commandEffects";
import { compareNewestFirst, getGroupKey, getRowKey, isNewerVersion, TABLES } from "./tables";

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

function applyGroupChanges(rows, changes) {
  const [{ row: firstRow, previousRow }] = changes;
  // An edit runs no callback per row, so a save costs the same in a group of thousands.
  if (changes.length === 1 && firstRow && previousRow) {
    const editedRows = Array.from(rows);
    editedRows[editedRows.indexOf(previousRow)] = firstRow;
    return editedRows;
  }
  const changedRows = new Map(changes.map(({ id, row }) => [id, row]));
  const addedRows = changes.filter((change) => !change.previousRow).map((change) => change.row);
  const nextRows = rows
    .map((row) => (changedRows.has(row.id) ? changedRows.get(row.id) : row))
    .filter(Boolean);
  return addedRows.length > 0 ? nextRows.concat(addedRows).sort(compareNewestFirst) : nextRows;
}

/**
 * Holds the loaded rows as the user sees them: the server version, then the row's outbox item, then
 * the effects of queued commands. A group is a table's rows, or a parent's, sorted newest first.
 */
export function createRowCache({ outbox, member }) {
  const serverRows = mapValues(TABLES, () => new Map());
  const visibleRows = mapValues(TABLES, () => new Map());
  const groups = {};
  const trackedInspectionIds = new Set();
  const { emit, subscribe } = createEmitter();
  let effectsByRowKey = {};

  const getServerRow = (table, id) => serverRows[table].get(id) ?? null;
  const getRow = (table, id) => visibleRows[table].get(id) ?? null;
  const getGroup = (groupKey) => groups[groupKey] ?? [];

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

  function getGroupKeys(table, row) {
    if (table === "orders") {
      const isTracked = trackedInspectionIds.has(row.inspectionId);
      return [getGroupKey(table)].concat(isTracked ? getGroupKey(table, row.inspectionId) : []);
    }
    const { parentField } = TABLES[table];
    return [getGroupKey(table, parentField ? row[parentField] : null)];
  }

  function refreshRow({ table, id }) {
    const previousRow = getRow(table, id);
    const row = computeRow(table, id);
    if (hasSameContent(previousRow, row)) {
      return [];
    }
    visibleRows[table].set(id, row);
    const groupKeys = getGroupKeys(table, row ?? previousRow);
    return groupKeys.map((groupKey) => ({ groupKey, id, row, previousRow }));
  }

  function publishGroups(changedGroups) {
    // Freezing an array also stops the Redux store from walking it to freeze each row.
    Object.values(changedGroups).forEach((rows) => Object.freeze(rows));
    Object.assign(groups, changedGroups);
    emit(changedGroups);
  }

  function refreshRows(targets) {
    const changes = targets.flatMap(refreshRow);
    if (changes.length === 0) {
      return;
    }
    publishGroups(
      mapValues(groupBy(changes, "groupKey"), (groupChanges, groupKey) =>
        applyGroupChanges(getGroup(groupKey), groupChanges),
      ),
    );
  }

  /** An inspection's orders get a group only on request, because each change copies every key. */
  function trackInspectionOrders(inspectionId) {
    if (!trackedInspectionIds.has(inspectionId)) {
      trackedInspectionIds.add(inspectionId);
      const allOrders = getGroup(getGroupKey("orders"));
      const orders = allOrders.filter((order) => order.inspectionId === inspectionId);
      publishGroups({ [getGroupKey("orders", inspectionId)]: orders });
    }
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
    getGroups: () => ({ ...groups }),
    getGroup,
    trackInspectionOrders,
    mergeServerRows,
    clearServerRows,
    /** The listener receives `{ [groupKey]: rows }` for the groups that changed. */
    subscribe,
  };
}
