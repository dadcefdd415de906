import { formatNumber } from "../../utils/format";
import { formatUnitSuffix } from "../numbers";
import { DISPOSITION_LABELS } from "./findings";

// A reported value is never rounded: 0.0104 f/cc must not be displayed as the limit of 0.01.
const MAX_FRACTION_DIGITS = 20;

const LABELS_BY_QUALIFIER = { none_detected: "None detected", trace: "Trace" };
const SIGNS_BY_QUALIFIER = { measured: "", below_detection_limit: "<", greater_than: ">" };

/** Returns `{ valueText, unitText }`: "<2.5" and "µg/ft²", "Trace" and "(<1%)", "High" and null. */
export function getFindingParts({ qualifier, value, unit, rating }) {
  if (qualifier === "rating") {
    return { valueText: rating, unitText: null };
  }
  const numberText = value === null ? null : formatNumber(value, MAX_FRACTION_DIGITS);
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
