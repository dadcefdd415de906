import { formatCount } from "../../utils/format";
import { isLicenseValidOn } from "../licenses";
import { isLicenseRequired } from "../specialties";

export const LICENSE_REQUIRED_MESSAGE = "License required";

/** Returns whether `inspection` needs a license and has none that is valid on its date. */
export function isLicenseMissing({ specialty, licenses, date }) {
  return (
    isLicenseRequired(specialty) && !licenses.some((license) => isLicenseValidOn(license, date))
  );
}

/** Returns "200 entries in XRF readings" for the rows of hidden sections, or null for none. */
export function describeHiddenRows(states) {
  const descriptions = [...states.values()]
    .filter(
      ({ field, isVisible, answer }) => field.type === "rows" && !isVisible && answer?.length > 0,
    )
    .map(
      ({ field, answer }) => `${formatCount(answer.length, "entry", "entries")} in ${field.label}`,
    );
  return descriptions.join(" and ") || null;
}

function getFinalAnswer({ rows, value }) {
  if (rows) {
    return rows.map((row) => ({ rowId: row.id, ...getFinalAnswers(row.states) }));
  }
  return typeof value === "string" ? value.trim() : value;
}

/** Returns the answers that a completed form stores: none that is hidden, blank or calculated. */
export function getFinalAnswers(states) {
  const answeredStates = [...states.values()].filter(
    ({ field, value }) => value !== null && !field.formula,
  );
  return Object.fromEntries(
    answeredStates.map((state) => [state.field.key, getFinalAnswer(state)]),
  );
}
