import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import sortBy from "lodash/sortBy";
import trim from "lodash/trim";
import { object, string } from "yup";

import { formatCount } from "../utils/format";
import { isCalendarDate } from "./calendarDates";
import { getSchemaErrors, shortTextSchema } from "./validation";

export const EXPIRY_WARNING_DAY_COUNT = 60;

const EXPIRY_DATE_MESSAGE = "Choose the expiration date";

const licenseSchema = object({
  memberId: shortTextSchema.required("Choose whose license this is"),
  kind: shortTextSchema.required("Enter the license type"),
  number: shortTextSchema.required("Enter the license number"),
  issuer: shortTextSchema.required("Enter who issued it"),
  expiresOn: string()
    .required(EXPIRY_DATE_MESSAGE)
    .test("calendar-date", EXPIRY_DATE_MESSAGE, isCalendarDate),
});

export function validateLicense(values) {
  return getSchemaErrors(licenseSchema, values);
}

/** Returns the editable fields of a valid license in their stored form. */
export function normalizeLicense({ kind, number, issuer, expiresOn }) {
  return { kind: trim(kind), number: trim(number), issuer: trim(issuer), expiresOn };
}

/** A license is valid through its expiry date. `date` is a YYYY-MM-DD calendar date. */
export function isLicenseValidOn(license, date) {
  return license.expiresOn >= date;
}

/** Returns `{ state, label }` on the calendar date `today`; state is expired, expiring or valid. */
export function describeLicenseExpiry(license, today) {
  const dayCount = differenceInCalendarDays(parseISO(license.expiresOn), parseISO(today));
  if (dayCount < 0) {
    return { state: "expired", label: "Expired" };
  }
  if (dayCount === 0) {
    return { state: "expiring", label: "Last day" };
  }
  if (dayCount <= EXPIRY_WARNING_DAY_COUNT) {
    return { state: "expiring", label: `${formatCount(dayCount, "day")} left` };
  }
  return { state: "valid", label: "Valid" };
}

/** Returns `{ expiring, expired, valid }`, each ordered by expiry date. */
export function groupLicensesByExpiry(licenses, today) {
  const groups = { expiring: [], expired: [], valid: [] };
  for (const license of sortBy(licenses, "expiresOn")) {
    groups[describeLicenseExpiry(license, today).state].push(license);
  }
  return groups;
}
