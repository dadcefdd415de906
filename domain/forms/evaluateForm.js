import { getFieldStates } from "./fieldStates";

/**
 * Returns `{ visibleKeys, calculatedValues, errors }`; the last two are keyed by field key. A
 * calculated value is null when an input is unanswered or the formula has no result. A repeating
 * section appears under its own key.
 */
export function evaluateForm(template, answers) {
  const states = [...getFieldStates(template, answers).values()].filter((state) => state.isVisible);
  const calculatedStates = states.filter((state) => state.field.formula);
  const invalidStates = states.filter((state) => state.error);
  return {
    visibleKeys: states.map((state) => state.field.key),
    calculatedValues: Object.fromEntries(
      calculatedStates.map(({ field, value }) => [field.key, value]),
    ),
    errors: Object.fromEntries(invalidStates.map(({ field, error }) => [field.key, error])),
  };
}
