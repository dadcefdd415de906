import { isCalendarDate } from "../calendarDates";
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from "../limits";
import { parseDecimal } from "../numbers";
import { getLengthMessage } from "../validation";
import { formatInlineLabel, formatQuantity } from "./formatAnswer";

function isBlankAnswer(answer) {
  if (typeof answer === "string") {
    return answer.trim() === "";
  }
  return answer === null || answer.length === 0;
}

export function getRequiredMessage(field) {
  if (field.formula) {
    return "Enter the values this is calculated from";
  }
  switch (field.type) {
    case "bool":
      return "Choose Yes or No";
    case "select":
      return "Choose one";
    case "multiselect":
      return "Choose at least one";
    case "date":
      return "Choose a date";
    case "rows":
      return `Add at least one ${formatInlineLabel(field.rowLabel)}`;
    default:
      return field.label.endsWith("?")
        ? "Enter an answer"
        : `Enter the ${formatInlineLabel(field.label)}`;
  }
}

export function getRangeError({ min, max, unit }, value) {
  const hasMin = typeof min === "number";
  const hasMax = typeof max === "number";
  const isOutOfRange = (hasMin && value < min) || (hasMax && value > max);
  if (!isOutOfRange) {
    return null;
  }
  if (hasMin && hasMax) {
    return `Must be from ${formatQuantity(min)} to ${formatQuantity(max, unit)}`;
  }
  return hasMin
    ? `Must be ${formatQuantity(min, unit)} or more`
    : `Must be ${formatQuantity(max, unit)} or less`;
}

/** Returns whether `value` has the type of `field`; for a multiselect, `value` is one option. */
export function isFieldValue(field, value) {
  switch (field.type) {
    case "number":
      return Number.isFinite(value);
    case "bool":
      return typeof value === "boolean";
    case "select":
    case "multiselect":
      return field.options.includes(value);
    case "date":
      return isCalendarDate(value);
    default:
      return typeof value === "string";
  }
}

function getAnswerError(field, answer) {
  const hasFieldType =
    field.type === "multiselect"
      ? Array.isArray(answer) && answer.every((option) => isFieldValue(field, option))
      : isFieldValue(field, answer);
  if (!hasFieldType) {
    return getRequiredMessage(field);
  }
  if (field.type === "number") {
    return getRangeError(field, answer);
  }
  const maxLength = field.multiline ? MAX_NOTES_LENGTH : MAX_SHORT_TEXT_LENGTH;
  return field.type === "text" && answer.length > maxLength ? getLengthMessage(maxLength) : null;
}

/**
 * Returns `{ value, error }` for a stored `answer`; `value` is null when it is blank or invalid.
 * A number field stores text that does not parse ("-", "15abc") as typed, to preserve it.
 */
export function parseAnswer(field, answer) {
  if (isBlankAnswer(answer)) {
    return { value: null, error: null };
  }
  const isNumberText = field.type === "number" && typeof answer === "string";
  const parsed = isNumberText ? parseDecimal(answer, null) : { value: answer };
  const error = parsed.error ?? getAnswerError(field, parsed.value);
  return { value: error ? null : parsed.value, error };
}
