import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

import { removeFloatingPointError } from "../numbers";
import { isFieldBlank } from "../samples/types";
import { classifyFinding, getNameKey, isAsbestosTotal } from "./analytes";
import { isBulkAsbestosMethod, isDetection } from "./findings";
import { BULK_ASBESTOS_LIMIT } from "./referenceLimits";
import { convertValue } from "./units";

// A result is compared as the interval in which its true value lies, in multiples of the limit:
// against 5, "<10" is { min: 0, max: 2, isMaxOpen: true }. An interval that spans 1 is
// indeterminate.
const UNKNOWN_INTERVAL = { min: 0, max: Infinity };
const ZERO_INTERVAL = { min: 0, max: 0 };
const BELOW_LIMIT_INTERVAL = { min: 0, max: 1, isMaxOpen: true };

function getLimitRatio(finding, limit, line) {
  for (const threshold of limit.thresholds) {
    const value = convertValue(finding, threshold.unit, line.areaCm2);
    if (value !== null) {
      return removeFloatingPointError(value / threshold.value);
    }
  }
  return null;
}

/** Returns null when the unit of `finding` cannot be converted to a unit of `limit`. */
function getFindingInterval(finding, limit, line) {
  const { qualifier, value } = finding;
  if (value === null) {
    if (qualifier === "none_detected" && !limit.needsDetectionLimit) {
      return ZERO_INTERVAL;
    }
    const isAsbestosTrace = qualifier === "trace" && limit === BULK_ASBESTOS_LIMIT;
    return isAsbestosTrace ? BELOW_LIMIT_INTERVAL : UNKNOWN_INTERVAL;
  }
  const ratio = getLimitRatio(finding, limit, line);
  if (ratio === null) {
    return null;
  }
  if (qualifier === "measured") {
    return { min: ratio, max: ratio };
  }
  if (qualifier === "greater_than") {
    return { min: ratio, max: Infinity, isMinOpen: true };
  }
  return { min: 0, max: ratio, isMaxOpen: true };
}

function getMaximumInterval(intervals) {
  if (intervals.length === 0) {
    return UNKNOWN_INTERVAL;
  }
  const min = Math.max(...intervals.map((interval) => interval.min));
  const max = Math.max(...intervals.map((interval) => interval.max));
  return {
    min,
    max,
    isMinOpen: intervals.some((interval) => interval.min === min && interval.isMinOpen),
    isMaxOpen: intervals.every((interval) => interval.max < max || interval.isMaxOpen),
  };
}

function sumIntervals(intervals, divisor = 1) {
  if (intervals.length === 0) {
    return UNKNOWN_INTERVAL;
  }
  return {
    min: removeFloatingPointError(sumBy(intervals, "min") / divisor),
    max: removeFloatingPointError(sumBy(intervals, "max") / divisor),
    isMinOpen: intervals.some((interval) => interval.isMinOpen),
    isMaxOpen: intervals.some((interval) => interval.isMaxOpen),
  };
}

export function getMeanInterval(intervals) {
  return sumIntervals(intervals, intervals.length);
}

function groupFindings(findings, field) {
  return Object.values(groupBy(findings, (finding) => getNameKey(finding[field])));
}

/**
 * `findings` report one analyte, possibly in several units. A detection in an unconvertible unit
 * has no upper bound, unless it repeats a compared value in the limit's `secondaryUnit`.
 */
function getAnalyteInterval(findings, limit, line) {
  const intervals = [];
  const unconvertibleDetections = [];
  for (const finding of findings) {
    const findingInterval = getFindingInterval(finding, limit, line);
    if (findingInterval) {
      intervals.push(findingInterval);
    } else if (isDetection(finding)) {
      unconvertibleDetections.push(finding);
    }
  }
  const hasComparedValue = intervals.some(({ max }) => max > 0);
  const isRepeatedValue = ({ unit }) => hasComparedValue && unit === limit.secondaryUnit;
  if (!unconvertibleDetections.every(isRepeatedValue)) {
    intervals.push(UNKNOWN_INTERVAL);
  }
  const interval = getMaximumInterval(intervals);
  // An unrecognized analyte may or may not be the regulated substance.
  const isRecognized = findings.every((finding) => isRegulated(finding, limit));
  return isRecognized ? interval : { ...interval, min: 0, isMinOpen: false };
}

function isRegulated(finding, limit) {
  return classifyFinding(finding, limit.substance) === "regulated";
}

function getLayerInterval(findings, limit, line) {
  if (!findings.some((finding) => isRegulated(finding, limit))) {
    return UNKNOWN_INTERVAL;
  }
  const relevantFindings = findings.filter(
    (finding) => classifyFinding(finding, limit.substance) !== "unrelated",
  );
  const totalIntervals = [];
  const componentIntervals = [];
  for (const analyteFindings of groupFindings(relevantFindings, "analyte")) {
    const { analyte } = analyteFindings[0];
    // The asbestos minerals of a layer add up; a total that the lab reports already includes them.
    const isComponent = limit.substance === "asbestos" && !isAsbestosTotal(analyte);
    const intervals = isComponent ? componentIntervals : totalIntervals;
    intervals.push(getAnalyteInterval(analyteFindings, limit, line));
  }
  if (componentIntervals.length > 0) {
    totalIntervals.push(sumIntervals(componentIntervals));
  }
  return getMaximumInterval(totalIntervals);
}

/** Returns the interval of the highest layer of a sample. Without findings it is unknown. */
export function getSampleInterval(findings, limit, line) {
  const layers = groupFindings(findings, "layer");
  return getMaximumInterval(layers.map((layer) => getLayerInterval(layer, limit, line)));
}

/** Returns "exceeds", "does_not_exceed" or "indeterminate". */
export function getIntervalOutcome({ min, max, isMinOpen, isMaxOpen }, { isInclusive }) {
  if (min > 1 || (min === 1 && (isInclusive || isMinOpen))) {
    return "exceeds";
  }
  if (max < 1 || (max === 1 && (!isInclusive || isMaxOpen))) {
    return "does_not_exceed";
  }
  return "indeterminate";
}

export function isAsbestosPositive(findings, line) {
  if (!isBulkAsbestosMethod(line.method) || isFieldBlank(line)) {
    return false;
  }
  const interval = getSampleInterval(findings, BULK_ASBESTOS_LIMIT, line);
  return getIntervalOutcome(interval, BULK_ASBESTOS_LIMIT) === "exceeds";
}
