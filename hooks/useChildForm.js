import pickBy from "lodash/pickBy";
import { useState } from "react";

import { NEW_ROW_KEY } from "./useChildDrafts";
import { useForm } from "./useForm";

/**
 * `useForm` for a sample or an area, with every entry kept in `childDrafts` (a loaded result of
 * `useChildDrafts`) until it is saved. `storedValues` is null for a new row.
 * A submit calls `saveValues(values)`, then `onSaved(row, submitOptions)`.
 */
export function useChildForm({
  childDrafts,
  storedValues,
  buildNewValues,
  validate,
  saveValues,
  onSaved,
}) {
  const { drafts, setRowDraft } = childDrafts;
  const rowKey = storedValues?.id ?? NEW_ROW_KEY;
  const [uneditedValues, setUneditedValues] = useState(() => storedValues ?? buildNewValues());
  const [initialValues] = useState({ ...uneditedValues, ...drafts[rowKey] });
  const [isRestored, setIsRestored] = useState(rowKey in drafts);

  // Only changed fields overwrite a stored row, whose pump may have been stopped in the meantime.
  function getUnsavedValues(values) {
    return pickBy(values, (value, name) => !storedValues || value !== uneditedValues[name]);
  }

  async function handleSubmit(values, submitOptions) {
    const row = await saveValues({ ...storedValues, ...getUnsavedValues(values) });
    await setRowDraft(rowKey, null);
    onSaved(row, submitOptions);
  }

  const form = useForm({
    initialValues,
    validate,
    onSubmit: handleSubmit,
    onChange: (values) => setRowDraft(rowKey, getUnsavedValues(values)),
  });

  function resetValues(values) {
    setUneditedValues(values);
    setIsRestored(false);
    form.resetValues(values);
  }

  async function discardDraft() {
    await setRowDraft(rowKey, null);
    resetValues(storedValues ?? buildNewValues());
  }

  function saveDraft() {
    return setRowDraft(rowKey, getUnsavedValues(form.values));
  }

  return { ...form, isRestored, resetValues, saveDraft, discardDraft };
}
