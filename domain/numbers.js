const SIGNIFICANT_DIGIT_COUNT = 12;
const MAX_NUMBER_LENGTH = 40;
const INVALID_NUMBER_MESSAGE = "Enter a number";

// Sign, digits with their separators, exponent.
const NUMBER_PATTERN = /^([+-]?)([\d.,\s]*\d[.,]?)(e[+-]?\d+)?$/i;
// "6,200" and "6.200" are either 6200 or 6.2.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_PATTERN = /^\d*[.,]?\d*$/;
// Integer digits, their group separator, and a fraction after a different separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Returns `digits` without grouping and with a decimal point, or null when it is malformed. */
function normalizeDigits(digits, decimalSeparator) {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(digits)?.[1];
  if (ambiguousSeparator && ambiguousSeparator !== decimalSeparator) {
    return digits.replace(ambiguousSeparator, "");
  }
  if (UNGROUPED_PATTERN.test(digits)) {
    return digits.replace(",", ".");
  }
  const match = GROUPED_PATTERN.exec(digits);
  if (!match) {
    return null;
  }
  const [, integerDigits, , fractionDigits = ""] = match;
  return `${integerDigits.replace(/\D/g, "")}.${fractionDigits}`;
}

function normalizeNumberText(text) {
  return String(text).trim().replace(/[−–]/g, "-");
}

/**
 * Parses a number with either decimal separator and returns `{ value }` or `{ error }`.
 * `decimalSeparator` decides only ambiguous text such as "6,200"; when it is null, that text is an
 * error.
 */
export function parseDecimal(text, decimalSeparator) {
  const trimmedText = normalizeNumberText(text);
  const match = trimmedText.length <= MAX_NUMBER_LENGTH && NUMBER_PATTERN.exec(trimmedText);
  if (!match) {
    return { error: INVALID_NUMBER_MESSAGE };
  }

  const [, sign, digits, exponent = ""] = match;
  if (!decimalSeparator && AMBIGUOUS_PATTERN.test(digits)) {
    const groupedValue = Number(sign + digits.replace(/\D/, "") + exponent);
    const fractionalValue = Number(sign + digits.replace(",", ".") + exponent);
    return { error: `"${trimmedText}" could mean ${groupedValue} or ${fractionalValue}` };
  }

  const normalizedDigits = normalizeDigits(digits, decimalSeparator);
  if (normalizedDigits === null) {
    return { error: INVALID_NUMBER_MESSAGE };
  }
  const value = Number(sign + normalizedDigits + exponent);
  if (!Number.isFinite(value)) {
    return { error: "This number is too large" };
  }
  // "-0" would otherwise be stored as negative zero.
  return { value: value === 0 ? 0 : value };
}

/** Returns the decimal places of `text`, which `parseDecimal` accepts: 3 for "0.010" or "1.0e-2". */
export function countFractionDigits(text, decimalSeparator) {
  const [, , digits, exponent = "e0"] = NUMBER_PATTERN.exec(normalizeNumberText(text));
  const [, fractionDigits = ""] = normalizeDigits(digits, decimalSeparator).split(".");
  return Math.max(fractionDigits.length - Number(exponent.slice(1)), 0);
}

/** Returns the input text that `parseDecimal` reads back as `value`; "" when `value` is absent. */
export function formatDecimalInput(value, decimalSeparator) {
  return String(value ?? "").replace(".", decimalSeparator);
}

/** Rounds `value` to 12 significant digits, so that 0.1 + 0.2 compares equal to 0.3. */
export function removeFloatingPointError(value) {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns `unit` as it follows a number: " ppm", but "%" with no space. */
export function formatUnitSuffix(unit) {
  return unit === "%" ? unit : ` ${unit}`;
}
