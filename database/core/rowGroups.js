import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";

import { createEmitter } from "../../utils/emitter";
import { compareNewestFirst, getGroupKey, TABLES } from "./tables";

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

/** Holds the lists that screens show. A group is a table's rows, or a parent's, newest first. */
export function createRowGroups() {
  const groups = {};
  const trackedInspectionIds = new Set();
  const { emit, subscribe } = createEmitter();

  const getGroup = (groupKey) => groups[groupKey] ?? [];

  function getGroupKeys(table, row) {
    if (table === "orders") {
      const isTracked = trackedInspectionIds.has(row.inspectionId);
      return [getGroupKey(table)].concat(isTracked ? getGroupKey(table, row.inspectionId) : []);
    }
    const { parentField } = TABLES[table];
    return [getGroupKey(table, parentField ? row[parentField] : null)];
  }

  function publishGroups(changedGroups) {
    // Freezing an array also stops the Redux store from walking it to freeze each row.
    Object.values(changedGroups).forEach((rows) => Object.freeze(rows));
    Object.assign(groups, changedGroups);
    emit(changedGroups);
  }

  /** A change is `{ groupKey, id, row, previousRow }`, with null for a row that does not exist. */
  function applyChanges(changes) {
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

  return {
    getGroup,
    getGroups: () => ({ ...groups }),
    getGroupKeys,
    applyChanges,
    trackInspectionOrders,
    subscribe,
  };
}
