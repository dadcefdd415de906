import { isSameDay } from "date-fns/isSameDay";
import { memo } from "react";

import { useNow } from "../../hooks/useNow";
import { formatShortDate, formatTime } from "../../utils/format";
import DateTimePickerField from "./DateTimePickerField";

const MINUTE_MS = 60_000;

// Date#setSeconds works in local time and would move an instant in the repeated hour of November.
function truncateToMinute(date) {
  return new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);
}

function formatInstant(instant, now) {
  const time = formatTime(instant);
  return isSameDay(instant, now) ? time : `${formatShortDate(instant, now)}, ${time}`;
}

/** `value` is an ISO instant or null. A picked time has no seconds. */
function TimeField({ value, onChange, ...fieldProps }) {
  const now = useNow();
  return (
    <DateTimePickerField
      placeholder="Set time"
      {...fieldProps}
      mode="datetime"
      icon="time-outline"
      date={value ? new Date(value) : null}
      text={value && formatInstant(value, now)}
      onPick={(date) => onChange(truncateToMinute(date).toISOString())}
      onClear={() => onChange(null)}
    />
  );
}

export default memo(TimeField);
