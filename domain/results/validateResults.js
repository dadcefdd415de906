import isPlainObject from "lodash/isPlainObject";
import sumBy from "lodash/sumBy";

import { formatByteCount, formatNumber } from "../../utils/format";
import {
  MAX_FINDINGS_PER_REPORT,
  MAX_FINDINGS_PER_SAMPLE,
  MAX_NOTES_LENGTH,
  MAX_REPORT_FILE_BYTES,
  MAX_RESULTS_BYTES,
  MAX_SHORT_TEXT_LENGTH,
} from "../limits";
import { getJsonByteCount, getLengthMessage, hasErrors } from "../validation";
import {
  DISPOSITION_LABELS,
  isBelowDetection,
  MAX_FRACTION_DIGIT_COUNT,
  NUMERIC_QUALIFIERS,
} from "./findings";
import { isAsbestosPositive } from "./intervals";

export const FINDING_COUNT_MESSAGE = `A sample can have at most ${MAX_FINDINGS_PER_SAMPLE} findings`;

const DISPOSITIONS = Object.keys(DISPOSITION_LABELS);
const QUALIFIERS = [...NUMERIC_QUALIFIERS, "none_detected", "trace", "rating"];
const TEXT_FIELDS = ["unit", "analyte", "layer", "rating"];
const FINDING_FIELDS = [
  "value",
  "fractionDigitCount",
  "belowDetection",
  "qualifier",
  ...TEXT_FIELDS,
];

function isOptionalText(value, maxLength) {
  const text = value ?? "";
  return typeof text === "string" && text.length <= maxLength;
}

function isOptionalDigitCount(count) {
  return (
    count === undefined ||
    (Number.isInteger(count) && count >= 1 && count <= MAX_FRACTION_DIGIT_COUNT)
  );
}

function hasFindingShape(finding) {
  return (
    isPlainObject(finding) &&
    Object.keys(finding).every((field) => FINDING_FIELDS.includes(field)) &&
    QUALIFIERS.includes(finding.qualifier) &&
    isOptionalDigitCount(finding.fractionDigitCount) &&
    finding.belowDetection === isBelowDetection(finding.qualifier)
  );
}

/** Returns the message for an invalid stored finding, or null. */
export function getFindingError(finding) {
  if (!hasFindingShape(finding)) {
    return "This result can't be read. Enter it again";
  }
  const longField = TEXT_FIELDS.find(
    (field) => !isOptionalText(finding[field], MAX_SHORT_TEXT_LENGTH),
  );
  if (longField) {
    return `${getLengthMessage(MAX_SHORT_TEXT_LENGTH)} for the ${longField}`;
  }
  const { qualifier, value, unit, rating } = finding;
  if (qualifier === "rating") {
    return rating?.trim() && value === null ? null : "Enter a rating";
  }
  if (value === null && !NUMERIC_QUALIFIERS.includes(qualifier)) {
    return null;
  }
  if (!Number.isFinite(value) || value < 0) {
    return "Enter a number of 0 or more";
  }
  const isUpperBound = qualifier !== "measured" && qualifier !== "greater_than";
  if (isUpperBound && value === 0) {
    return "A detection limit must be above 0";
  }
  return unit?.trim() ? null : "Enter the unit";
}

/** Returns the message for one sample's invalid `{ disposition, comment, findings }`, or null. */
export function getResultError({ disposition, comment, findings }) {
  if (!DISPOSITIONS.includes(disposition) || !Array.isArray(findings)) {
    return "Enter a result";
  }
  if (!isOptionalText(comment, MAX_NOTES_LENGTH)) {
    return `${getLengthMessage(MAX_NOTES_LENGTH)} for the comment`;
  }
  if (disposition !== "analyzed") {
    return findings.length === 0 ? null : "A sample that wasn't analyzed can't have a value";
  }
  if (findings.length === 0) {
    return "Enter a result";
  }
  if (findings.length > MAX_FINDINGS_PER_SAMPLE) {
    return FINDING_COUNT_MESSAGE;
  }
  return findings.map(getFindingError).find(Boolean) ?? null;
}

/** Returns the message for individually valid `results` that are too many or too large, or null. */
export function getReportSizeError(results) {
  if (sumBy(results, "findings.length") > MAX_FINDINGS_PER_REPORT) {
    return `A report can have at most ${formatNumber(MAX_FINDINGS_PER_REPORT)} findings`;
  }
  if (getJsonByteCount(results) > MAX_RESULTS_BYTES) {
    return `Results can take at most ${formatByteCount(MAX_RESULTS_BYTES)}. Shorten the comments`;
  }
  return null;
}

/** Returns the `homogeneousAreaId` of each line with more than 1% asbestos; null is included. */
function findPositiveAreaIds(order, resultsBySampleId) {
  const positiveLines = order.sampleLines.filter((line) =>
    isAsbestosPositive(resultsBySampleId.get(line.sampleId)?.findings ?? [], line),
  );
  return new Set(positiveLines.map((line) => line.homogeneousAreaId));
}

/** Returns why `line` cannot have the disposition `positive_stop`, or null. */
export function getPositiveStopError(order, line, positiveAreaIds) {
  if (!order.isPositiveStop) {
    return "This order didn't ask for positive stop";
  }
  if (!positiveAreaIds.has(line.homogeneousAreaId)) {
    return "Positive stop needs a result above 1% in the same area";
  }
  return null;
}

function collectLineErrors(order, getLineError) {
  const errors = {};
  for (const line of order.sampleLines) {
    const message = getLineError(line);
    if (message) {
      errors[`results.${line.sampleId}`] = `${line.sampleCode}: ${message}`;
    }
  }
  return errors;
}

function validateSampleResults(results, order) {
  if (!Array.isArray(results) || results.length > order.sampleLines.length) {
    return { results: "Enter one result for each sample of this order" };
  }
  const resultsBySampleId = new Map(results.map((result) => [result?.sampleId, result]));
  const errors = collectLineErrors(order, (line) =>
    getResultError(resultsBySampleId.get(line.sampleId) ?? {}),
  );
  if (hasErrors(errors)) {
    return errors;
  }
  const sizeError = getReportSizeError(results);
  if (sizeError) {
    return { results: sizeError };
  }
  const positiveAreaIds = findPositiveAreaIds(order, resultsBySampleId);
  return collectLineErrors(order, (line) => {
    const isStopped = resultsBySampleId.get(line.sampleId).disposition === "positive_stop";
    return isStopped ? getPositiveStopError(order, line, positiveAreaIds) : null;
  });
}

export function validateAmendmentReason({ amendmentReason, expectedRevision }) {
  if (!isOptionalText(amendmentReason, MAX_NOTES_LENGTH)) {
    return { amendmentReason: getLengthMessage(MAX_NOTES_LENGTH) };
  }
  if (expectedRevision > 0 && !amendmentReason?.trim()) {
    return { amendmentReason: "Enter the reason for this amendment" };
  }
  return {};
}

function validateReportFile({ resultFileKey = null, fileName = null, byteCount = null }) {
  if (resultFileKey === null && fileName === null && byteCount === null) {
    return {};
  }
  const hasNames = [resultFileKey, fileName].every(
    (name) => Boolean(name) && isOptionalText(name, MAX_SHORT_TEXT_LENGTH),
  );
  const hasSize =
    Number.isInteger(byteCount) && byteCount > 0 && byteCount <= MAX_REPORT_FILE_BYTES;
  if (hasNames && hasSize) {
    return {};
  }
  return { resultFileKey: `Attach a PDF of at most ${formatByteCount(MAX_REPORT_FILE_BYTES)}` };
}

/**
 * Validates an untrusted `postOrderResults` payload. Every sample line needs exactly one result;
 * the PDF is optional. Keys: `amendmentReason`, `resultFileKey`, `results`, `results.<sampleId>`.
 */
export function validateResults(payload, order) {
  return {
    ...validateSampleResults(payload.results, order),
    ...validateAmendmentReason(payload),
    ...validateReportFile(payload),
  };
}
