export const DISPOSITION_LABELS = {
  analyzed: "Analyzed",
  positive_stop: "Positive stop",
  overloaded: "Overloaded",
  insufficient: "Insufficient sample",
  damaged: "Damaged",
  not_received: "Not received",
};

export const NUMERIC_QUALIFIERS = ["measured", "below_detection_limit", "greater_than"];

export const MAX_FRACTION_DIGIT_COUNT = 20;

/**
 * Returns a finding in its stored shape. For `none_detected` and `trace`, `value` is an optional
 * upper bound, as in "ND <5". Only a value that was reported with trailing zeros, which a number
 * cannot hold, has a `fractionDigitCount`: 3 for "0.010".
 */
export function createFinding(fields) {
  const { qualifier, value, fractionDigitCount, unit, analyte, layer, rating } = fields;
  return {
    value: value ?? null,
    ...(fractionDigitCount && { fractionDigitCount }),
    unit: unit ?? null,
    belowDetection: isBelowDetection(qualifier),
    qualifier,
    analyte: analyte ?? null,
    layer: layer ?? null,
    rating: rating ?? null,
  };
}

export function isBelowDetection(qualifier) {
  return qualifier === "below_detection_limit" || qualifier === "none_detected";
}

export function isDetection({ qualifier, value }) {
  if (qualifier === "measured") {
    return value > 0;
  }
  return qualifier === "trace" || qualifier === "greater_than";
}

export function isBulkAsbestosMethod(method) {
  return method === "plm" || method === "plm_point_count";
}

/** In bulk asbestos analysis, "<1 %" means that fibers were observed but not quantified. */
export function applyTraceConvention(finding, method) {
  const isTrace =
    isBulkAsbestosMethod(method) &&
    finding.qualifier === "below_detection_limit" &&
    finding.unit === "%" &&
    finding.value <= 1;
  return isTrace ? createFinding({ ...finding, qualifier: "trace" }) : finding;
}
