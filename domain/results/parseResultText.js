import { MAX_SHORT_TEXT_LENGTH } from "../limits";
import { countFractionDigits, formatDecimalInput, parseDecimal } from "../numbers";
import { getLengthMessage, trimToNull } from "../validation";
import { ASBESTOS_MINERALS, getNameKey } from "./analytes";
import { createFinding, isBulkAsbestosMethod, MAX_FRACTION_DIGIT_COUNT } from "./findings";
import { findKnownUnit, normalizeUnit, RATING_UNIT } from "./units";
import { getFindingError } from "./validateResults";

const SYNTAX_MESSAGE = "Enter a number, <5, ND or trace";

// Matched against the letters of the text, lower-cased, after "not analyzed" is removed.
const DISPOSITION_PATTERNS = {
  positive_stop: /^(ps|naps|positivestop|stoppositive)$/,
  overloaded: /^overload(ed)?$/,
  insufficient: /^insufficient(sample|material)?$/,
  damaged: /^damaged$/,
  not_received: /^notreceived$/,
};

const QUALIFIER_PATTERNS = {
  none_detected:
    /^(n[./]?d|nad|nsd|bdl|no(ne|t|\s+asbestos)\s+detected|non[- ]?detect(ed)?|<\s*(lod|m?dl|rl))(?![a-z])\.?/i,
  trace: /^(trace|tr)(?![a-z])\.?/i,
  below_detection_limit: /^</,
  greater_than: /^>/,
};

const INPUT_PREFIXES = {
  measured: "",
  below_detection_limit: "<",
  greater_than: ">",
  none_detected: "ND <",
  trace: "Trace <",
};

// The upper bound after "ND" or "trace": "<5" or "(<1 %)".
const UPPER_BOUND_PATTERN = /^\(?\s*<([^)]*)\)?$/;
// A number, then the remaining text, which must be a unit.
const QUANTITY_PATTERN = /^([+\-−]?[\d.,\s]*\d(?:e[+-]?\d+)?)(.*)$/i;

function findMatchingKey(patternsByKey, text) {
  return Object.keys(patternsByKey).find((key) => patternsByKey[key].test(text));
}

function findDisposition(text) {
  const letters = text.toLowerCase().replace(/[\s()/_.-]/g, "");
  return findMatchingKey(DISPOSITION_PATTERNS, letters.replace(/notanaly[sz]ed/, ""));
}

/** Returns null unless `numberText` has trailing zeros that its parsed `value` lacks. */
function findFractionDigitCount(numberText, value, decimalSeparator) {
  const typedCount = countFractionDigits(numberText, decimalSeparator);
  const digitCount = Math.min(typedCount, MAX_FRACTION_DIGIT_COUNT);
  return digitCount > countFractionDigits(String(value), ".") ? digitCount : null;
}

/** Parses "7.2" or "7.2 ug/ft2" into `{ value, fractionDigitCount, unit }` or `{ error }`. */
function parseQuantity(text, unit, decimalSeparator) {
  const [, numberText, unitText] = QUANTITY_PATTERN.exec(text.trim()) ?? [];
  const inlineUnit = unitText ? findKnownUnit(unitText) : null;
  if (!numberText || (unitText && !inlineUnit)) {
    return { error: SYNTAX_MESSAGE };
  }
  if (inlineUnit && unit && inlineUnit !== unit) {
    return { error: `The result is in ${inlineUnit} but the unit is ${unit}` };
  }
  const { value, error } = parseDecimal(numberText, decimalSeparator);
  if (error) {
    return { error };
  }
  const fractionDigitCount = findFractionDigitCount(numberText, value, decimalSeparator);
  return { value, fractionDigitCount, unit: unit ?? inlineUnit };
}

function parseQualifiedValue(text, unit, decimalSeparator) {
  const qualifier = findMatchingKey(QUALIFIER_PATTERNS, text);
  const remainder = qualifier ? text.replace(QUALIFIER_PATTERNS[qualifier], "").trim() : text;
  const isTextQualifier = qualifier === "none_detected" || qualifier === "trace";
  if (isTextQualifier && remainder === "") {
    return { qualifier, unit };
  }
  // Rating scales differ between labs, so "3", "2+" and "High" all stay text.
  if (unit === RATING_UNIT) {
    return { qualifier: "rating", rating: text, unit };
  }
  const quantityText = isTextQualifier
    ? (UPPER_BOUND_PATTERN.exec(remainder)?.[1] ?? "")
    : remainder;
  return {
    qualifier: qualifier ?? "measured",
    ...parseQuantity(quantityText, unit, decimalSeparator),
  };
}

/** Moves the mineral of "5% chrysotile" or "Chrysotile 5%" to `analyte`, unless that names another. */
function extractMineral(text, analyte) {
  const lowerCaseText = text.toLowerCase();
  const mineral = ASBESTOS_MINERALS.find((name) => lowerCaseText.includes(name.toLowerCase()));
  if (!mineral || (analyte && getNameKey(analyte) !== getNameKey(mineral))) {
    return { valueText: text, analyte };
  }
  return { valueText: lowerCaseText.replace(mineral.toLowerCase(), " ").trim(), analyte: mineral };
}

/**
 * Parses one result as a lab types it: "7.2", "<5", "ND", "trace", "5% chrysotile", "overloaded".
 * Every field of `input` is text. With a null `decimalSeparator`, "2,400" is an error.
 *
 * @returns {{ error: string }|{ disposition: string, finding: object }} For a disposition other
 *   than "analyzed", `finding` has a null qualifier and holds only the layer and analyte.
 */
export function parseResultText(input, decimalSeparator) {
  const text = input.text.trim();
  if (text === "") {
    return { error: "Enter a result" };
  }
  if (text.length > MAX_SHORT_TEXT_LENGTH) {
    return { error: getLengthMessage(MAX_SHORT_TEXT_LENGTH) };
  }
  const layer = trimToNull(input.layer);
  const { valueText, analyte } = extractMineral(text, trimToNull(input.analyte));
  const disposition = findDisposition(valueText);
  if (disposition) {
    return { disposition, finding: createFinding({ qualifier: null, analyte, layer }) };
  }
  const parsedValue = parseQualifiedValue(valueText, normalizeUnit(input.unit), decimalSeparator);
  const finding = createFinding({ ...parsedValue, analyte, layer });
  const error = parsedValue.error ?? getFindingError(finding);
  return error ? { error } : { disposition: "analyzed", finding };
}

/** Returns the text that `parseResultText` reads back as the value of `finding`. */
export function formatResultText(finding, decimalSeparator) {
  const { qualifier, value, fractionDigitCount, rating } = finding;
  if (qualifier === "rating") {
    return rating;
  }
  if (value === null) {
    return qualifier === "trace" ? "Trace" : "ND";
  }
  const numberText = fractionDigitCount ? value.toFixed(fractionDigitCount) : String(value);
  return INPUT_PREFIXES[qualifier] + formatDecimalInput(numberText, decimalSeparator);
}

/** Returns whether `text` starts with "ND", "BDL", "<RL" or another spelling of none detected. */
export function isTextNoneDetected(text) {
  return QUALIFIER_PATTERNS.none_detected.test(text);
}

/** Returns the state of the "below detection" flag, which is stored in the text itself. */
export function isTextBelowDetection(text, method) {
  const qualifier = findMatchingKey(QUALIFIER_PATTERNS, text.trim());
  if (qualifier === "below_detection_limit") {
    return !isBulkAsbestosMethod(method);
  }
  return qualifier === "none_detected";
}

/** Returns `text` with the flag set ("5" → "<5", "" → "ND") or cleared ("<5" → "5"). */
export function setTextBelowDetection(text, method, isBelowDetection) {
  const numberText = /[.,]?\d[^)]*/.exec(text)?.[0] ?? "";
  if (!isBelowDetection) {
    return numberText;
  }
  if (numberText === "") {
    return "ND";
  }
  // For bulk asbestos, "<1" would mean trace.
  const qualifier = isBulkAsbestosMethod(method) ? "none_detected" : "below_detection_limit";
  return INPUT_PREFIXES[qualifier] + numberText;
}
