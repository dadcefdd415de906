import { useCallback, useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectUnsentPayload } from "../context/store/syncSlice";
import { postResults } from "../database/results";
import { isReportPosted } from "../domain/orders/transitions";
import {
  createResultDraft,
  evaluateDraft,
  restorePostedDraft,
} from "../domain/results/resultDraft";
import { useDatabase } from "./useDatabase";
import { useDraft } from "./useDraft";
import { useOutboxItem } from "./useOutboxItem";
import { useReportFile } from "./useResultFiles";

function getDraftKey(order) {
  return `results/${order.id}`;
}

/**
 * Returns the unposted ResultDraft of `order`, or null. A posted draft stays in storage until the
 * server has accepted its report, so it is returned again after a rejection.
 */
export function useUnpostedDraft(order) {
  const { draft, isLoading, unreadableKey, clearDraft } = useDraft(getDraftKey(order));
  const { item } = useOutboxItem("orders", order.id);
  const isPosted = draft !== null && isReportPosted(order, draft.commandId);
  const isAccepted = isPosted && item === null;

  useEffect(() => {
    if (isAccepted) {
      clearDraft();
    }
  }, [isAccepted, clearDraft]);

  return { draft: isPosted ? null : draft, isLoading, unreadableKey };
}

// Until the first edit, storage holds nothing or the draft of an earlier report.
function selectDraft(storedDraft, initialDraft) {
  return storedDraft?.commandId === initialDraft.commandId ? storedDraft : initialDraft;
}

function useEditableDraft(key, initialDraft) {
  const database = useDatabase();
  const { draft: storedDraft, saveDraft } = useDraft(key);

  const updateDraft = useCallback(
    (getChanges) => {
      const latestDraft = selectDraft(database.getDraft(key), initialDraft);
      saveDraft({ ...latestDraft, ...getChanges(latestDraft) });
    },
    [database, key, initialDraft, saveDraft],
  );

  const updateEntry = useCallback(
    (sampleId, getChanges) =>
      updateDraft(({ entries }) => ({
        entries: {
          ...entries,
          [sampleId]: { ...entries[sampleId], ...getChanges(entries[sampleId]) },
        },
      })),
    [updateDraft],
  );

  const updateInput = useCallback(
    (sampleId, inputIndex, changes) =>
      updateEntry(sampleId, ({ inputs }) => ({
        inputs: inputs.map((input, index) =>
          index === inputIndex ? { ...input, ...changes } : input,
        ),
      })),
    [updateEntry],
  );

  return { draft: selectDraft(storedDraft, initialDraft), updateDraft, updateEntry, updateInput };
}

/** Edits `unpostedDraft`, or a new draft when it is null, and stores it after each change. */
export function useResultDraftState({ order, currentResults, unpostedDraft }) {
  const database = useDatabase();
  const services = useServices();
  const { removeReportFile } = useReportFile();
  const { item, discardItem } = useOutboxItem("orders", order.id);
  const [initialDraft] = useState(
    () =>
      unpostedDraft ??
      createResultDraft({
        order,
        currentResults,
        decimalSeparator: services.decimalSeparator,
        commandId: services.createId(),
      }),
  );
  const draftKey = getDraftKey(order);
  const { draft, ...updaters } = useEditableDraft(draftKey, initialDraft);
  const { entries, decimalSeparator, baseCommandId } = draft;
  const amendedPayload = useSelector((state) =>
    selectUnsentPayload(state, order.id, baseCommandId),
  );
  const evaluations = useMemo(
    () => evaluateDraft({ entries, decimalSeparator }, order),
    [entries, decimalSeparator, order],
  );

  async function discardDraft() {
    if (item?.isFailed && item.payload.commandId === draft.commandId) {
      await discardItem();
    }
    // The amendment overwrote the draft of a report that the server can still reject.
    if (amendedPayload) {
      const postedDraft = restorePostedDraft(amendedPayload, order, decimalSeparator);
      await database.writeDraft(draftKey, postedDraft);
    } else {
      await database.removeDraft(draftKey);
    }
    await removeReportFile(draft.reportFile);
  }

  const postDraft = () => postResults(database, order, draft);
  return { order, currentResults, draft, evaluations, ...updaters, postDraft, discardDraft };
}
