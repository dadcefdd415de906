// A multiselect answer equals each of its selected options.
function isMatch(value, expected) {
  return Array.isArray(value) ? value.includes(expected) : value === expected;
}

export const CONDITION_OPERATORS = new Map([
  ["eq", isMatch],
  ["neq", (value, expected) => !isMatch(value, expected)],
  ["gt", (value, expected) => value > expected],
  ["lt", (value, expected) => value < expected],
  ["in", (value, candidates) => candidates.some((expected) => isMatch(value, expected))],
]);

/** Tests a `showIf` against the referenced field's `value`. Every operator is false for null. */
export function isConditionMet(condition, value) {
  return value !== null && CONDITION_OPERATORS.get(condition.op)(value, condition.value);
}
