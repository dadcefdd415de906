import deburr from "lodash/deburr";

const MAX_NAME_LENGTH = 80;

/** Joins the non-empty `parts` into a name that holds only ASCII letters, digits, dashes and spaces. */
export function buildSafeName(parts) {
  const name = deburr(parts.filter(Boolean).join(" ")).replace(/[^\w-]+/g, " ");
  return name.slice(0, MAX_NAME_LENGTH).trim();
}
