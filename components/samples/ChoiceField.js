import { memo } from "react";

import FieldFrame from "../form/FieldFrame";
import SegmentedControl from "../ui/SegmentedControl";

/** A labelled choice among a few `options` that takes one tap, where a picker takes three. */
function ChoiceField({ options, value, onChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
        hasError={Boolean(frameProps.error)}
      />
    </FieldFrame>
  );
}

export default memo(ChoiceField);
