import { getFieldErrors } from "../../domain/forms/fieldErrors";
import { getFieldStates } from "../../domain/forms/fieldStates";

/**
 * Returns `{ visibleKeys, calculatedValues, errors }`; the last two are keyed by field key. A
 * calculated value is null when an input is unanswered or the formula has no result. A repeating
 * section appears under its own key.
 */
export function evaluateForm(template, answers) {
  const states = getFieldStates(template, answers);
  const visibleStates = [...states.values()].filter((state) => state.isVisible);
  const calculatedStates = visibleStates.filter((state) => state.field.formula);
  return {
    visibleKeys: visibleStates.map((state) => state.field.key),
    calculatedValues: Object.fromEntries(
      calculatedStates.map(({ field, value }) => [field.key, value]),
    ),
    errors: getFieldErrors(states),
  };
}
