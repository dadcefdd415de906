import { memo } from "react";

import SegmentedControl from "../ui/SegmentedControl";
import FieldFrame from "./FieldFrame";

const OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

/** `value` is true, false or null. Pressing the chosen answer of an optional field clears it. */
function YesNoField({ value, onChange, isReadOnly, ...frameProps }) {
  function handleChange(answer) {
    const shouldClear = answer === value && !frameProps.isRequired;
    return onChange(shouldClear ? null : answer);
  }

  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={OPTIONS}
        value={value}
        onChange={handleChange}
        hasError={Boolean(frameProps.error)}
        isDisabled={isReadOnly}
      />
    </FieldFrame>
  );
}

export default memo(YesNoField);
