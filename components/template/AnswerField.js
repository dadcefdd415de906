import { memo } from "react";

import { useFieldState } from "../../hooks/useFieldState";
import DateField from "../form/DateField";
import MultiSelectField from "../form/MultiSelectField";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";
import YesNoField from "../form/YesNoField";
import CalculatedField from "./CalculatedField";
import NumberAnswerField from "./NumberAnswerField";
import ReadOnlyAnswer from "./ReadOnlyAnswer";

const FIELD_COMPONENTS_BY_TYPE = {
  bool: YesNoField,
  date: DateField,
  select: SelectField,
  multiselect: MultiSelectField,
};

const KEYBOARD_PROPS = {
  phone: { keyboardType: "phone-pad" },
  email: { keyboardType: "email-address", autoCapitalize: "none", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
};

/** One template field bound to a form store. A missing answer is marked only once `isSubmitted`. */
function AnswerField({ store, fieldKey, isSubmitted, isReadOnly, autoFocus, isLastInput }) {
  const state = useFieldState(store, fieldKey);
  const { field, answer, value } = state;
  const error = state.isMissing && !isSubmitted ? null : state.error;
  const fieldProps = {
    label: field.label,
    hint: field.hint,
    isRequired: field.required,
    error,
    onChange: (nextAnswer) => store.setAnswer(fieldKey, nextAnswer),
  };

  if (field.formula) {
    return <CalculatedField state={state} error={error} />;
  }
  if (isReadOnly) {
    return <ReadOnlyAnswer state={state} />;
  }
  if (field.type === "number") {
    const acceptsNegative = (field.min ?? -Infinity) < 0;
    return (
      <NumberAnswerField
        {...fieldProps}
        value={answer}
        unit={field.unit}
        keypad={acceptsNegative ? "signed" : "decimal"}
        isSubmitted={isSubmitted}
        autoFocus={autoFocus}
        isLastInput={isLastInput}
      />
    );
  }
  if (field.type === "text") {
    return (
      <TextField
        {...fieldProps}
        {...KEYBOARD_PROPS[field.keyboard]}
        value={String(answer ?? "")}
        multiline={field.multiline === true}
        autoFocus={autoFocus}
        isLastInput={isLastInput}
      />
    );
  }
  const FieldComponent = FIELD_COMPONENTS_BY_TYPE[field.type];
  const options = field.options?.map((option) => ({ value: option, label: option }));
  return <FieldComponent {...fieldProps} value={value} options={options} />;
}

export default memo(AnswerField);
