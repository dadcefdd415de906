import { formatDate, formatNumber } from "../../utils/format";
import { formatUnitSuffix } from "../numbers";

const DEFAULT_CALCULATED_DECIMALS = 2;
const MAX_ENTERED_DECIMALS = 12;
const FIRST_FIVE_DIGIT_NUMBER = 10_000;

export const NO_VALUE_TEXT = "—";

/** Returns `label` for use inside a sentence: "area affected", but "CO₂" and "XRF reading". */
export function formatInlineLabel(label) {
  return label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** "1,200 ppm". A four-digit integer with no unit, such as a year, is not grouped. */
export function formatQuantity(value, unit, decimals = MAX_ENTERED_DECIMALS) {
  const text = formatNumber(value, decimals);
  if (unit) {
    return text + formatUnitSuffix(unit);
  }
  return Number.isInteger(value) && Math.abs(value) < FIRST_FIVE_DIGIT_NUMBER
    ? String(value)
    : text;
}

function formatValue(field, value) {
  switch (field.type) {
    case "number":
      return field.formula
        ? formatQuantity(value, field.unit, field.decimals ?? DEFAULT_CALCULATED_DECIMALS)
        : formatQuantity(value, field.unit);
    case "bool":
      return value ? "Yes" : "No";
    case "multiselect":
      return field.options.filter((option) => value.includes(option)).join(", ");
    case "date":
      return formatDate(value);
    default:
      return value.trim();
  }
}

/** Returns the display text of a field state: null when unanswered, as typed when invalid. */
export function formatAnswer({ field, answer, isVisible, value }) {
  if (value !== null) {
    return formatValue(field, value);
  }
  const isTypedAnswer = typeof answer === "string" || typeof answer === "number";
  return isVisible && isTypedAnswer && !field.formula ? String(answer).trim() || null : null;
}
