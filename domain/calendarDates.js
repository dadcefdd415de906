import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns whether `value` is an existing date in the form YYYY-MM-DD. */
export function isCalendarDate(value) {
  return typeof value === "string" && CALENDAR_DATE_PATTERN.test(value) && isValid(parseISO(value));
}
