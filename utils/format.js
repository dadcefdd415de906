import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import memoize from "lodash/memoize";
import round from "lodash/round";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

// A `time` parameter is a Date, epoch milliseconds, an ISO instant or a YYYY-MM-DD calendar date.
function parseTime(time) {
  // parseISO reads a calendar date as local midnight, whereas `new Date` would read it as UTC.
  return typeof time === "string" ? parseISO(time) : new Date(time);
}

/** Returns the local calendar date of `time` in the stored form, "2027-01-08". */
export function getCalendarDate(time) {
  return lightFormat(parseTime(time), "yyyy-MM-dd");
}

/** "Jan 8, 2027" */
export function formatDate(time) {
  return format(parseTime(time), "MMM d, yyyy");
}

/** "Jan 8" in the year of `now`, otherwise "Jan 8, 2026". */
export function formatShortDate(time, now) {
  const date = parseTime(time);
  return isSameYear(date, now) ? format(date, "MMM d") : formatDate(date);
}

/** "Today", "Yesterday" or the short date. */
export function formatRelativeDate(time, now) {
  const dayCount = differenceInCalendarDays(now, parseTime(time));
  if (dayCount === 0) {
    return "Today";
  }
  return dayCount === 1 ? "Yesterday" : formatShortDate(time, now);
}

/** "9:05 AM" */
export function formatTime(time) {
  return format(parseTime(time), "h:mm a");
}

/** "Jan 8, 2027, 9:05 AM" */
export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** "Today, 9:05 AM" */
export function formatRelativeDateTime(time, now) {
  return `${formatRelativeDate(time, now)}, ${formatTime(time)}`;
}

// Constructing an Intl.NumberFormat is slow on Hermes, so each precision is built once.
const getNumberFormat = memoize(
  (maximumFractionDigits) => new Intl.NumberFormat("en-US", { maximumFractionDigits }),
);

// Hermes on iOS rounds a half to even, so Intl alone would give 112.2 there and 112.3 elsewhere.
function roundHalfAwayFromZero(value, fractionDigitCount) {
  // lodash scales the value first, which overflows to NaN for a very large integer.
  if (Number.isInteger(value)) {
    return value;
  }
  return Math.sign(value) * round(Math.abs(value), fractionDigitCount);
}

/** "1,200" or "0.54": grouped, rounded, and without trailing zeros. */
export function formatNumber(value, maximumFractionDigits = 2) {
  const roundedValue = roundHalfAwayFromZero(value, maximumFractionDigits);
  const text = getNumberFormat(maximumFractionDigits).format(roundedValue);
  return text === "-0" ? "0" : text;
}

/** "1 sample" or "3 samples" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "412 KB" or "20 MB" */
export function formatByteCount(byteCount) {
  if (byteCount >= MEGABYTE) {
    return `${formatNumber(byteCount / MEGABYTE, 1)} MB`;
  }
  return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
}

/** Joins the non-empty `parts` with a middle dot: "Mold · Jan 5". */
export function joinParts(parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Converts a `{ value: label }` map to the `[{ value, label }]` that option controls take. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** "40.71280, -74.00600": five decimals are about one meter. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
