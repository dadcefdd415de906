import isEmpty from "lodash/isEmpty";
import omitBy from "lodash/omitBy";
import pickBy from "lodash/pickBy";

import { useDraft } from "./useDraft";
import { useChildRows } from "./useRows";

export const NEW_ROW_KEY = "new";

/**
 * The unsaved editor entries for an inspection's rows of `table`. `drafts` maps a row ID to the
 * values that were changed, and NEW_ROW_KEY to all values of a row that has not been saved yet.
 */
export function useChildDrafts(table, inspectionId) {
  const { draft, isLoading, unreadableKey, saveDraft, clearDraft } = useDraft(
    `${table}:${inspectionId}`,
  );
  const { rows, isLoading: isLoadingRows } = useChildRows(table, inspectionId);

  // A draft is obsolete once its row is deleted or, for a new row, saved just before termination.
  function isCurrentDraft(values, rowKey) {
    if (rowKey === NEW_ROW_KEY) {
      return !rows.some((row) => row.id === values.id);
    }
    return rows.some((row) => row.id === rowKey);
  }

  const drafts = pickBy(draft, isCurrentDraft);

  /** Empty `values` remove the draft of `rowKey`. */
  function setRowDraft(rowKey, values) {
    const nextDrafts = omitBy({ ...drafts, [rowKey]: values }, isEmpty);
    return isEmpty(nextDrafts) ? clearDraft() : saveDraft(nextDrafts);
  }

  return { drafts, setRowDraft, isLoading: isLoading || isLoadingRows, unreadableKey };
}
