import { parseISO } from "date-fns/parseISO";
import { memo } from "react";

import { formatDate, getCalendarDate } from "../../utils/format";
import DateTimePickerField from "./DateTimePickerField";

/** `value` is a calendar date, "2027-01-08", or null. */
function DateField({ value, onChange, ...fieldProps }) {
  return (
    <DateTimePickerField
      placeholder="Choose a date"
      {...fieldProps}
      mode="date"
      icon="calendar-outline"
      date={value ? parseISO(value) : null}
      text={value && formatDate(value)}
      onPick={(date) => onChange(getCalendarDate(date))}
      onClear={() => onChange(null)}
    />
  );
}

export default memo(DateField);
