import { isFieldBlank } from "../samples/types";
import { isMoldMethod } from "./analytes";
import { BULK_ASBESTOS_LIMIT } from "./referenceLimits";

const INDETERMINATE = { outcomeLabel: "Indeterminate", tone: "warning" };

const ASBESTOS_LABELS = {
  exceeds: "Contains asbestos",
  detected: "Detected, 1% or less",
  below: "Negative",
};
const INCLUSIVE_LABELS = {
  exceeds: "At or above",
  detected: "Detected, below level",
  below: "Below level",
};
const EXCLUSIVE_LABELS = { exceeds: "Above limit", below: "Within limit" };

function getOutcomeLabels(limit) {
  if (limit === BULK_ASBESTOS_LIMIT) {
    return ASBESTOS_LABELS;
  }
  return limit.isInclusive ? INCLUSIVE_LABELS : EXCLUSIVE_LABELS;
}

function getUncomparedLabel({ line, result }) {
  if (result === null) {
    return "Awaiting result";
  }
  if (result.disposition !== "analyzed") {
    return "Not analyzed";
  }
  if (isFieldBlank(line)) {
    return "Not compared";
  }
  return isMoldMethod(line.method) ? "No federal limit" : "No reference limit";
}

/** Returns `{ outcomeLabel, tone }` for a compared sample. */
export function describeOutcome(sample) {
  const { outcome, limit, isReportable } = sample;
  if (outcome === "not_applicable" || sample.result === null) {
    return { outcomeLabel: getUncomparedLabel(sample), tone: "neutral" };
  }
  if (outcome === "indeterminate") {
    return INDETERMINATE;
  }
  const labels = getOutcomeLabels(limit);
  if (outcome === "does_not_exceed" && isReportable) {
    return { outcomeLabel: labels.detected, tone: "warning" };
  }
  const label = outcome === "exceeds" ? labels.exceeds : labels.below;
  return {
    outcomeLabel: limit.minimumMeanCount ? `Mean ${label.toLowerCase()}` : label,
    tone: outcome === "exceeds" ? "danger" : "success",
  };
}
