import { useEffect, useMemo, useState } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import {
  completeInspection,
  deleteAnswerRow,
  saveAnswerRow,
  saveAnswers,
} from "../database/answers";
import { createAutosave } from "../database/autosave";
import { compileTemplate } from "../domain/forms/compileTemplate";
import { describeHiddenRows, isLicenseMissing } from "../domain/forms/completion";
import { getFieldStates, getInvalidStates } from "../domain/forms/fieldStates";
import { createFormStore } from "../domain/forms/formStore";
import { getRowTitle } from "../domain/forms/rows";
import { useDatabase } from "./useDatabase";
import { useInspection } from "./useInspections";
import { getRowDraftKey } from "./useRowEditor";
import { useTemplate } from "./useTemplates";

/** Returns the result of `useInspection` with the inspection's `template` and `isEditable`. */
export function useInspectionForm(inspectionId) {
  const { inspection, siteName, isOwner, isLoading } = useInspection(inspectionId);
  const { template, isLoading: isLoadingTemplate } = useTemplate(
    inspection?.specialty,
    inspection?.templateVersion,
  );
  return {
    inspection,
    siteName,
    template,
    isOwner,
    isEditable: isOwner && inspection.status === "draft",
    isLoading: isLoading || isLoadingTemplate,
  };
}

/** Resolves to "Reading 3 in XRF readings" for the row drafts of visible sections, or to null. */
async function describeRowDrafts(database, inspectionId, states) {
  const sectionStates = [...states.values()].filter(
    ({ field, isVisible }) => field.type === "rows" && isVisible,
  );
  const descriptions = await Promise.all(
    sectionStates.map(async ({ field: section, rows }) => {
      const draft = await database.readDraft(getRowDraftKey(inspectionId, section.key));
      return draft && `${getRowTitle(section, rows, draft.rowId)} in ${section.label}`;
    }),
  );
  return descriptions.filter(Boolean).join(" and ") || null;
}

/**
 * Returns a form store that autosaves to `inspection`. Both arguments must keep their ID and
 * version for the life of the component. `submitCount` is reset when `completeForm` succeeds.
 */
export function useAnswers(inspection, template) {
  const database = useDatabase();
  const { appState, haptics } = useServices();
  const { confirmAction, showSuccess } = useFeedback();
  const [submitCount, setSubmitCount] = useState(0);
  const [autosave] = useState(() =>
    createAutosave((changes) => saveAnswers(database, inspection.id, changes)),
  );
  const [store] = useState(() =>
    createFormStore({
      fields: compileTemplate(template).fields,
      initialAnswers: inspection.answers,
      onChange: autosave.queueChange,
    }),
  );

  useEffect(() => {
    store.replaceAnswers({ ...inspection.answers, ...autosave.getUnsavedChanges() });
  }, [inspection.answers, store, autosave]);

  // Timers stop in the background, where the system can end the app without notice.
  useEffect(() => {
    const unsubscribe = appState.subscribeToBackground(autosave.flushChanges);
    return () => {
      unsubscribe();
      autosave.flushChanges();
    };
  }, [appState, autosave]);

  // A row draft outlives completion, so reopening the inspection offers it again.
  async function confirmRowDraftOmission() {
    const rowDraftsText = await describeRowDrafts(database, inspection.id, store.getStates());
    if (rowDraftsText === null) {
      return true;
    }
    return confirmAction({
      title: "Complete without saving?",
      message: `What you entered for ${rowDraftsText} isn't saved yet, so the report will leave it out.`,
      confirmTitle: "Complete anyway",
      cancelTitle: "Keep editing",
      isDestructive: true,
    });
  }

  // Completing clears the rows of every hidden section, and one changed answer can hide a section.
  async function confirmHiddenRowRemoval() {
    const hiddenRowsText = describeHiddenRows(store.getStates());
    if (hiddenRowsText === null) {
      return true;
    }
    return confirmAction({
      title: "Remove hidden entries?",
      message: `Your answers hide ${hiddenRowsText}. Completing removes whatever is hidden.`,
      confirmTitle: "Remove",
      isDestructive: true,
    });
  }

  async function completeForm() {
    if (!(await autosave.flushChanges())) {
      throw autosave.getStatus().error;
    }
    setSubmitCount((count) => count + 1);
    if (isLicenseMissing(inspection) || getInvalidStates(store.getStates()).length > 0) {
      haptics.notifyError();
      return;
    }
    if (!(await confirmRowDraftOmission()) || !(await confirmHiddenRowRemoval())) {
      return;
    }
    await completeInspection(database, inspection.id, template);
    setSubmitCount(0);
    showSuccess("Inspection completed");
  }

  return { store, autosave, submitCount, completeForm };
}

/** Returns one repeating section of an inspection: its compiled `section`, `rows` and actions. */
export function useAnswerRows({ inspectionId, sectionKey }) {
  const database = useDatabase();
  const inspectionForm = useInspectionForm(inspectionId);
  const { inspection, template } = inspectionForm;
  const answers = inspection?.answers;
  const outerStates = useMemo(
    () => template && getFieldStates(template, answers),
    [template, answers],
  );
  const sectionState = outerStates?.get(sectionKey);

  return {
    ...inspectionForm,
    section: sectionState?.field ?? null,
    rows: sectionState?.rows ?? [],
    outerStates,
    saveRow: (row) => saveAnswerRow(database, { inspectionId, sectionKey }, row),
    deleteRow: (rowId) => deleteAnswerRow(database, { inspectionId, sectionKey }, rowId),
  };
}
