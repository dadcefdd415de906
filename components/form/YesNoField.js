import { memo } from "react";

import ChoiceField from "./ChoiceField";

const OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

/** `value` is true, false or null. Pressing the chosen answer of an optional field clears it. */
function YesNoField({ value, onChange, ...fieldProps }) {
  function handleChange(answer) {
    const shouldClear = answer === value && !fieldProps.isRequired;
    return onChange(shouldClear ? null : answer);
  }

  return <ChoiceField {...fieldProps} options={OPTIONS} value={value} onChange={handleChange} />;
}

export default memo(YesNoField);
