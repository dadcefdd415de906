import { memo } from "react";

import SegmentedControl from "../ui/SegmentedControl";
import FieldFrame from "./FieldFrame";

/** A labeled SegmentedControl. Use SelectField when `options` do not fit in two rows. */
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
