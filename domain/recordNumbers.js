import { isCalendarDate } from "./calendarDates";

export const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const RADIX = CROCKFORD_ALPHABET.length;

/** Returns `installationCode` followed by `counter` as two characters. It wraps at 1,024. */
export function formatNumberSuffix(installationCode, counter) {
  const highDigit = CROCKFORD_ALPHABET[Math.floor(counter / RADIX) % RADIX];
  const lowDigit = CROCKFORD_ALPHABET[counter % RADIX];
  return `${installationCode}${highDigit}${lowDigit}`;
}

/** Returns "270108-A301" for the calendar date "2027-01-08" and the suffix "A301". */
export function formatInspectionNumber(date, suffix) {
  if (!isCalendarDate(date)) {
    throw new RangeError(`date must have the form YYYY-MM-DD, received ${date}`);
  }
  return `${date.slice(2).replace(/-/g, "")}-${suffix}`;
}

/** Returns "NGE-270108-A302" for the prefix "NGE". */
export function formatOrderNumber(prefix, date, suffix) {
  return `${prefix}-${formatInspectionNumber(date, suffix)}`;
}
