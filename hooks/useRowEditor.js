import { useState } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import { buildNextRow, getRowTitle } from "../domain/forms/rows";
import { useCloseEditor } from "./useCloseEditor";
import { useDraft } from "./useDraft";
import { useRowForm } from "./useRowForm";

export function getRowDraftKey(inspectionId, sectionKey) {
  return `formRow:${inspectionId}:${sectionKey}`;
}

/** A section has one draft, so an interrupted entry is restored whichever row is opened next. */
export function useRowDraft({ inspectionId, sectionKey }) {
  return useDraft(getRowDraftKey(inspectionId, sectionKey));
}

/**
 * Edits `initialRow`, or a new row, and then each row that "Save & next" moves to.
 * `answerRows` is the result of `useAnswerRows`, and `rowDraft` that of `useRowDraft`.
 */
export function useRowEditor({ answerRows, initialRow, rowDraft }) {
  const { section, rows, outerStates, saveRow, deleteRow } = answerRows;
  const { draft, saveDraft, clearDraft } = rowDraft;
  const { createId } = useServices();
  const { showSuccess } = useFeedback();
  const [isRestored, setIsRestored] = useState(Boolean(draft));
  const [isDirty, setIsDirty] = useState(isRestored);
  const closeEditor = useCloseEditor(isDirty, { onDiscard: clearDraft });
  const form = useRowForm({
    section,
    outerStates,
    getInitialAnswers: () =>
      draft ?? initialRow?.answers ?? buildNextRow(section, rows.at(-1)?.answers, createId()),
    onChange(answers) {
      setIsDirty(true);
      saveDraft(answers);
    },
  });

  const storedRow = rows.find((row) => row.id === form.rowId);
  const title = getRowTitle(section, rows, form.rowId);

  /** Resolves to the saved answers, or to null when the row is invalid. */
  async function saveValidRow() {
    const answers = form.submitRow();
    if (answers) {
      await saveRow(answers);
      await clearDraft();
    }
    return answers;
  }

  async function saveAndCloseRow() {
    if (await saveValidRow()) {
      closeEditor(`${title} saved`);
    }
  }

  async function saveAndOpenNextRow() {
    const savedAnswers = await saveValidRow();
    if (!savedAnswers) {
      return;
    }
    showSuccess(`${title} saved`);
    const nextRow = storedRow && rows.find((row) => row.number === storedRow.number + 1);
    form.resetRow(nextRow?.answers ?? buildNextRow(section, savedAnswers, createId()));
    setIsDirty(false);
    setIsRestored(false);
  }

  async function deleteStoredRow() {
    await deleteRow(form.rowId);
    await clearDraft();
    closeEditor(`${title} deleted`);
  }

  return {
    form,
    title,
    isStored: Boolean(storedRow),
    isRestored,
    saveAndCloseRow,
    saveAndOpenNextRow,
    deleteStoredRow,
  };
}
