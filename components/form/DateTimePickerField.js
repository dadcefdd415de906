import { useState } from "react";

import { useFeedback } from "../../context/FeedbackContext";
import { useServices } from "../../context/ServicesContext";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";
import PickerSheet from "./PickerSheet";

/** The shared part of DateField and TimeField. `date` is a Date or null; `onPick` receives a Date. */
export default function DateTimePickerField({
  label,
  mode,
  date,
  text,
  placeholder,
  icon,
  onPick,
  onClear,
  ...frameProps
}) {
  const { DateTimePicker, getTime } = useServices();
  const { showError } = useFeedback();
  // Null while the picker is closed.
  const [initialDate, setInitialDate] = useState(null);

  function closePicker() {
    setInitialDate(null);
  }

  // An inline wheel reports nothing until it moves, so Done accepts the value that it opened on.
  function handleDone() {
    if (!date) {
      onPick(initialDate);
    }
    closePicker();
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder}
        icon={icon}
        hasError={Boolean(frameProps.error)}
        onPress={() => setInitialDate(date ?? new Date(getTime()))}
        onClear={frameProps.isRequired ? undefined : onClear}
      />
      {initialDate && (
        <DateTimePicker
          mode={mode}
          value={date ?? initialDate}
          onChange={onPick}
          onDismiss={closePicker}
          onError={showError}
          renderSheet={(content) => (
            <PickerSheet title={label} onClose={closePicker} onDone={handleDone}>
              {content}
            </PickerSheet>
          )}
        />
      )}
    </FieldFrame>
  );
}
