import isEmpty from "lodash/isEmpty";
import omit from "lodash/omit";
import pickBy from "lodash/pickBy";
import { useEffect, useRef, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { hasErrors } from "../domain/validation";
import { NEW_ROW_KEY } from "./useChildDrafts";
import { useForm } from "./useForm";

function pickChangedValues(values, previousValues) {
  return pickBy(values, (value, name) => value !== previousValues[name]);
}

/** Calls `onChange(changes)` when fields of a stored row change. A new row has null `storedValues`. */
function useStoredChangeEvent(storedValues, onChange) {
  const previousValuesRef = useRef(storedValues);
  useEffect(() => {
    const previousValues = previousValuesRef.current;
    previousValuesRef.current = storedValues;
    if (!storedValues || storedValues.id !== previousValues?.id) {
      return;
    }
    const changes = pickChangedValues(storedValues, previousValues);
    if (!isEmpty(changes)) {
      onChange(changes);
    }
  });
}

/** Tracks which row is being edited, and the values that it had before the user's changes. */
function useEditedRow({ rows, rowId, drafts, suggestFields, buildValues }) {
  const { createId } = useServices();

  function findStoredValues(id) {
    const row = rows.find((candidate) => candidate.id === id);
    return row ? buildValues(row) : null;
  }

  function buildNewValues(fields = suggestFields()) {
    return buildValues({ ...fields, id: createId() });
  }

  const [uneditedValues, setUneditedValues] = useState(
    () => findStoredValues(rowId) ?? buildNewValues(),
  );
  const storedValues = findStoredValues(uneditedValues.id);
  const rowKey = storedValues?.id ?? NEW_ROW_KEY;
  const [initialValues] = useState({ ...uneditedValues, ...drafts[rowKey] });
  const [isRestored, setIsRestored] = useState(rowKey in drafts);

  function getEditedValues(values) {
    return pickChangedValues(values, uneditedValues);
  }

  // Only changed fields overwrite a stored row, whose pump may have been stopped in the meantime.
  function getUnsavedValues(values) {
    return storedValues ? getEditedValues(values) : values;
  }

  function mergeUneditedValues(values) {
    setUneditedValues((previousValues) => ({ ...previousValues, ...values }));
  }

  function markUnedited(values) {
    mergeUneditedValues(values);
    setIsRestored(false);
  }

  return {
    rowKey,
    storedValues,
    initialValues,
    isRestored,
    getEditedValues,
    getUnsavedValues,
    mergeUneditedValues,
    markUnedited,
    buildNewValues,
  };
}

/**
 * `useForm` for the row `rowId` of `rows`, or for a new row that starts with `suggestFields()`.
 * Every entry stays in `childDrafts`, a loaded result of `useChildDrafts`, until it is saved.
 * `buildValues(row)` returns form values. A submit calls `saveValues(values)` and then
 * `onSaved(row, submitOptions)`.
 */
export function useChildForm({
  childDrafts,
  rows,
  rowId,
  suggestFields,
  buildValues,
  validate,
  saveValues,
  onSaved,
}) {
  const { drafts, setRowDraft } = childDrafts;
  const editedRow = useEditedRow({ rows, rowId, drafts, suggestFields, buildValues });
  const { rowKey, storedValues, getUnsavedValues, markUnedited, buildNewValues } = editedRow;

  async function saveRow(values) {
    const row = await saveValues({ ...storedValues, ...getUnsavedValues(values) });
    markUnedited(editedRow.getEditedValues(values));
    await setRowDraft(rowKey, null);
    return row;
  }

  const form = useForm({
    initialValues: editedRow.initialValues,
    validate,
    onSubmit: async (values, submitOptions) => onSaved(await saveRow(values), submitOptions),
    onChange: (values) => setRowDraft(rowKey, getUnsavedValues(values)),
  });

  // A field that the user has not edited follows the stored row.
  useStoredChangeEvent(storedValues, (changes) => {
    const uneditedChanges = omit(changes, Object.keys(editedRow.getEditedValues(form.values)));
    editedRow.mergeUneditedValues(uneditedChanges);
    form.setValues(uneditedChanges);
  });

  function resetValues(values) {
    markUnedited(values);
    form.resetValues(values);
  }

  return {
    ...form,
    isRestored: editedRow.isRestored,
    unsavedValues: getUnsavedValues(form.values),
    startNewRow: (fields) => resetValues(buildNewValues(fields)),
    saveDraft: () => setRowDraft(rowKey, getUnsavedValues(form.values)),

    async discardDraft() {
      await setRowDraft(rowKey, null);
      resetValues(storedValues ?? buildNewValues());
    },

    /** Applies `changes` and, if the form is then valid, saves it without calling `onSaved`. */
    async saveChanges(changes) {
      const values = { ...form.values, ...changes };
      form.setValues(changes);
      if (!hasErrors(validate(values))) {
        await saveRow(values);
      }
    },
  };
}
