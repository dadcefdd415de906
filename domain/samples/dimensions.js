import { parseDecimal } from "../numbers";

// "1/8", "24 1/8" or "24-1/8"
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+) ?[/⁄] ?(\d+)$/;
const FRACTION_CHARACTER_PATTERN = /[¼-¾⅐-⅞]/;
const FRACTION_MESSAGE = "Write a fraction like 24 1/8";

/** Parses a decimal or a tape-measure fraction. Returns `{ value }` or `{ error }`. */
export function parseDimension(text, decimalSeparator) {
  const expandedText = text
    .replace(FRACTION_CHARACTER_PATTERN, (character) => ` ${character.normalize("NFKD")}`)
    .trim();
  const match = FRACTION_PATTERN.exec(expandedText);
  if (!match) {
    return text.includes("/") ? { error: FRACTION_MESSAGE } : parseDecimal(text, decimalSeparator);
  }
  const [wholeNumber, numerator, denominator] = [match[1] ?? 0, match[2], match[3]].map(Number);
  // "241/8" is 24 1/8 with its space missing, not 30.125.
  if (numerator >= denominator) {
    return { error: FRACTION_MESSAGE };
  }
  return { value: wholeNumber + numerator / denominator };
}
