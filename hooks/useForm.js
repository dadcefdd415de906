import { getIn, useFormik } from "formik";
import pickBy from "lodash/pickBy";
import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { hasErrors } from "../domain/validation";

/**
 * Form state for an editor. `validate(values)` returns `{ fieldName: message }` synchronously.
 * A field shows its error once the user has left it with a value, and all do after a submit.
 * `fieldErrors` of an error that `onSubmit` throws appear at their fields; `submit` rethrows any
 * other error. `onChange(values)` runs after each edit, but not after `resetValues`.
 */
export function useForm({ initialValues, validate, onSubmit, onChange }) {
  const { haptics } = useServices();
  const submitOptionsRef = useRef(undefined);
  const hasUnreportedEditRef = useRef(false);

  async function handleSubmit(submittedValues, { setStatus }) {
    try {
      await onSubmit(submittedValues, submitOptionsRef.current);
    } catch (error) {
      const fieldErrors = pickBy(
        error.fieldErrors,
        (message, name) => getIn(submittedValues, name) !== undefined,
      );
      if (!hasErrors(fieldErrors)) {
        throw error;
      }
      haptics.notifyError();
      setStatus(fieldErrors);
    }
  }

  const formik = useFormik({
    initialValues,
    validate,
    onSubmit: handleSubmit,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const { values, touched, status: submitErrors } = formik;

  const reportEdit = useEffectEvent((editedValues) => onChange?.(editedValues));
  useEffect(() => {
    if (hasUnreportedEditRef.current) {
      hasUnreportedEditRef.current = false;
      reportEdit(values);
    }
  }, [values]);

  function isErrorVisible(name) {
    return formik.submitCount > 0 || Boolean(getIn(touched, name) && getIn(values, name));
  }

  const validationErrors = validate(values);
  const errors = {
    ...submitErrors,
    ...pickBy(validationErrors, (message, name) => isErrorVisible(name)),
  };

  function setValue(name, value) {
    hasUnreportedEditRef.current = true;
    formik.setStatus(undefined);
    formik.setFieldValue(name, value);
  }

  return {
    values,
    errors,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    /** The number of finished submit attempts; pass it to `<Screen>` to scroll to an error. */
    submitCount: formik.submitCount - Number(formik.isSubmitting),
    setValue,
    /** Merges `changes` into the values. */
    setValues(changes) {
      Object.entries(changes).forEach(([name, value]) => setValue(name, value));
    },
    resetValues(nextValues) {
      hasUnreportedEditRef.current = false;
      formik.resetForm({ values: nextValues });
    },
    /** Returns the `value`, `error`, `onChange` and `onBlur` props of the field called `name`. */
    getField(name) {
      return {
        value: getIn(values, name),
        error: errors[name],
        onChange: (value) => setValue(name, value),
        onBlur: () => formik.setFieldTouched(name),
      };
    },
    /** Validates, then calls `onSubmit(values, submitOptions)`. */
    async submit(submitOptions) {
      if (formik.isSubmitting) {
        return;
      }
      if (hasErrors(validationErrors)) {
        haptics.notifyError();
      }
      submitOptionsRef.current = submitOptions;
      await formik.submitForm();
    },
  };
}
