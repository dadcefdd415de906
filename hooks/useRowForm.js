import isEmpty from "lodash/isEmpty";
import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { AppError } from "../domain/errors";
import { getFinalAnswers } from "../domain/forms/completion";
import { getInvalidStates } from "../domain/forms/fieldStates";
import { createFormStore } from "../domain/forms/formStore";

/**
 * Form state for one row of a repeating `section`. `onChange(answers)` runs after each edit.
 * `submitRow()` returns the answers to store, or null after marking the row's errors.
 */
export function useRowForm({ section, outerStates, getInitialAnswers, onChange }) {
  const { haptics } = useServices();
  const [store, setStore] = useState(() => createRowStore(getInitialAnswers()));
  const [submitCount, setSubmitCount] = useState(0);
  const { rowId } = store.getAnswers();

  function createRowStore(answers) {
    const rowStore = createFormStore({
      fields: section.fields,
      initialAnswers: answers,
      outerStates,
      onChange: () => onChange?.(rowStore.getAnswers()),
    });
    return rowStore;
  }

  function resetRow(answers) {
    setStore(createRowStore(answers));
    setSubmitCount(0);
  }

  function submitRow() {
    setSubmitCount((count) => count + 1);
    if (getInvalidStates(store.getStates()).length > 0) {
      haptics.notifyError();
      return null;
    }
    const answers = getFinalAnswers(store.getStates());
    if (isEmpty(answers)) {
      throw new AppError(`Row ${rowId} of ${section.key} has no answers`, {
        code: "invalid-argument",
        userMessage: "Fill in at least one field first.",
      });
    }
    return { rowId, ...answers };
  }

  return { store, rowId, submitCount, submitRow, resetRow };
}
