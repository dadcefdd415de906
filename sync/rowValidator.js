import { getRowKey } from "../database/core/tables";
import { findMalformedField } from "./rowShapes";

/** Checks pulled rows. It reports each malformed row once, and then calls `onMalformedRow`. */
export function createRowValidator({ reportError, onMalformedRow }) {
  const malformedRowKeys = new Set();

  /** Returns whether `row` can be stored. */
  function checkRow(table, row) {
    const rowKey = getRowKey(table, row.id);
    const field = findMalformedField(table, row);
    if (field === null) {
      malformedRowKeys.delete(rowKey);
    } else if (!malformedRowKeys.has(rowKey)) {
      malformedRowKeys.add(rowKey);
      reportError(new TypeError(`Pulled row ${rowKey} has a malformed ${field}`));
      onMalformedRow();
    }
    return field === null;
  }

  return { checkRow, getMalformedRowCount: () => malformedRowKeys.size };
}
