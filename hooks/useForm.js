import { getIn, useFormik } from "formik";
import memoize from "lodash/memoize";
import pickBy from "lodash/pickBy";
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { hasErrors } from "../domain/validation";

/** Returns the `fieldErrors` of `error` whose fields exist in `values`. */
function pickFieldErrors(error, values) {
  return pickBy(error.fieldErrors, (message, name) => getIn(values, name) !== undefined);
}

/** Calls `onChange(values)` for each new `values`, except one passed to the returned function. */
function useChangeEvent(values, onChange) {
  const reportedValuesRef = useRef(values);
  const reportEdit = useEffectEvent((editedValues) => onChange?.(editedValues));
  useEffect(() => {
    if (values !== reportedValuesRef.current) {
      reportedValuesRef.current = values;
      reportEdit(values);
    }
  }, [values]);

  return function skipChangeEvent(nextValues) {
    reportedValuesRef.current = nextValues;
  };
}

function useFieldSetters({ setStatus, setFieldValue, setFieldTouched }) {
  const setValue = useCallback(
    (name, value) => {
      setStatus(undefined);
      setFieldValue(name, value);
    },
    [setStatus, setFieldValue],
  );

  const setValues = useCallback(
    (changes) => Object.entries(changes).forEach(([name, value]) => setValue(name, value)),
    [setValue],
  );

  // Stable handlers let a memoized field skip the renders that other fields cause.
  const getFieldHandlers = useMemo(
    () =>
      memoize((name) => ({
        onChange: (value) => setValue(name, value),
        onBlur: () => setFieldTouched(name),
      })),
    [setValue, setFieldTouched],
  );

  return { setValue, setValues, getFieldHandlers };
}

/**
 * Form state for an editor. `validate(values)` returns `{ fieldName: message }` synchronously.
 * A field shows its error once the user has left it with a value, and all do after a submit.
 * `fieldErrors` of an error that `onSubmit` throws appear at their fields; `submit` rethrows any
 * other error. `onChange(values)` runs after each edit, but not after `resetValues`.
 */
export function useForm({ initialValues, validate, onSubmit, onChange }) {
  const { haptics } = useServices();
  const submitOptionsRef = useRef(undefined);

  async function handleSubmit(submittedValues, { setStatus }) {
    try {
      await onSubmit(submittedValues, submitOptionsRef.current);
    } catch (error) {
      const fieldErrors = pickFieldErrors(error, submittedValues);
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
  const { setValue, setValues, getFieldHandlers } = useFieldSetters(formik);

  const skipChangeEvent = useChangeEvent(values, onChange);

  function isErrorVisible(name) {
    return formik.submitCount > 0 || Boolean(getIn(touched, name) && getIn(values, name));
  }

  const validationErrors = validate(values);
  const errors = {
    ...submitErrors,
    ...pickBy(validationErrors, (message, name) => isErrorVisible(name)),
  };

  return {
    values,
    errors,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    /** The number of finished submit attempts; pass it to `<Screen>` to scroll to an error. */
    submitCount: formik.submitCount - Number(formik.isSubmitting),
    setValue,
    /** Merges `changes` into the values. */
    setValues,
    resetValues(nextValues) {
      skipChangeEvent(nextValues);
      formik.resetForm({ values: nextValues });
    },
    /** Returns the `value`, `error`, `onChange` and `onBlur` props of the field called `name`. */
    getField(name) {
      return { value: getIn(values, name), error: errors[name], ...getFieldHandlers(name) };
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
