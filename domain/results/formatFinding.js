import { formatNumber } from "../../utils/format";
import { formatUnitSuffix } from "../numbers";
import { DISPOSITION_LABELS, MAX_FRACTION_DIGIT_COUNT } from "./findings";

const LABELS_BY_QUALIFIER = { none_detected: "None detected", trace: "Trace" };
const SIGNS_BY_QUALIFIER = { measured: "", below_detection_limit: "<", greater_than: ">" };

// A reported value keeps every digit: neither 0.0104 nor 0.010 f/cc may be displayed as 0.01.
function formatReportedValue({ value, fractionDigitCount }) {
  const text = formatNumber(value, MAX_FRACTION_DIGIT_COUNT);
  if (!fractionDigitCount) {
    return text;
  }
  const [integerText, fractionDigits = ""] = text.split(".");
  return `${integerText}.${fractionDigits.padEnd(fractionDigitCount, "0")}`;
}

/** Returns `{ valueText, unitText }`: "<2.5" and "µg/ft²", "Trace" and "(<1%)", "High" and null. */
export function getFindingParts(finding) {
  const { qualifier, value, unit, rating } = finding;
  if (qualifier === "rating") {
    return { valueText: rating, unitText: null };
  }
  const numberText = value === null ? null : formatReportedValue(finding);
  const qualifierLabel = LABELS_BY_QUALIFIER[qualifier];
  if (qualifierLabel) {
    return {
      valueText: qualifierLabel,
      unitText: numberText && `(<${numberText}${formatUnitSuffix(unit)})`,
    };
  }
  return { valueText: `${SIGNS_BY_QUALIFIER[qualifier]}${numberText}`, unitText: unit };
}

/** "7.2 µg/ft²", "<0.0022 f/cc", "0%", "None detected", "Trace (<1%)" or a rating. */
export function formatFindingValue(finding) {
  const { valueText, unitText } = getFindingParts(finding);
  return unitText ? valueText + formatUnitSuffix(unitText) : valueText;
}

/** "Mastic, Chrysotile", or "" for a finding with neither layer nor analyte. */
export function formatFindingName({ layer, analyte }) {
  return [layer, analyte].filter(Boolean).join(", ");
}

/** "Mastic, Chrysotile: 4%", or only the value for a finding without a name. */
export function formatFinding(finding) {
  const name = formatFindingName(finding);
  return name ? `${name}: ${formatFindingValue(finding)}` : formatFindingValue(finding);
}

/** Returns one line of text per finding, or the single line "Not analyzed (overloaded)". */
export function formatResultLines({ disposition, findings }) {
  if (disposition === "analyzed") {
    return findings.map(formatFinding);
  }
  return [`Not analyzed (${DISPOSITION_LABELS[disposition].toLowerCase()})`];
}
