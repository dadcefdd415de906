import { useState } from "react";

import SearchSheet from "../ui/SearchSheet";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";

/** A required field whose `value` is picked in a SearchSheet, which takes the remaining props. */
export default function SearchField({ label, options, value, error, onChange, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame label={label} isRequired error={error}>
      <PickerButton
        label={label}
        text={selectedOption?.label}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        {...sheetProps}
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
