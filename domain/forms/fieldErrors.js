import { getInvalidStates } from "./fieldStates";

/** Returns the error of each invalid field in `states`, keyed by field key. */
export function getFieldErrors(states) {
  return Object.fromEntries(getInvalidStates(states).map(({ field, error }) => [field.key, error]));
}
