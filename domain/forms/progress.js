import { getFieldStates } from "./fieldStates";

/** Counts the visible required fields in `states`, and those of them that have a valid answer. */
export function countRequiredAnswers(states) {
  const requiredStates = [...states.values()].filter(
    (state) => state.isVisible && state.field.required,
  );
  return {
    answeredCount: requiredStates.filter((state) => state.error === null).length,
    requiredCount: requiredStates.length,
  };
}

export function getFormProgress(template, answers) {
  return countRequiredAnswers(getFieldStates(template, answers));
}
