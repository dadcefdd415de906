import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";

import { formatNumber, getCalendarDate } from "../../utils/format";
import { isFieldBlank } from "../samples/types";
import { classifyFinding } from "./analytes";
import { isClearanceSample, isPcmVolumeLow } from "./clearance";
import { describeOutcome } from "./describeOutcome";
import { applyTraceConvention, isDetection } from "./findings";
import { getIntervalOutcome, getMeanInterval, getSampleInterval } from "./intervals";
import { BULK_ASBESTOS_LIMIT, findReferenceLimit } from "./referenceLimits";
import { summarizeSamples } from "./summarizeSamples";

/**
 * @typedef {object} InterpretedSample
 * @property {object} line The order's sample line.
 * @property {object|null} result The result document; null until it is posted and downloaded.
 * @property {{ text: string, citation: string }|null} limit The ReferenceLimit that applies.
 * @property {"exceeds"|"does_not_exceed"|"indeterminate"|"not_applicable"} outcome
 * @property {string} outcomeLabel "At or above", "Detected, below level", "No federal limit"...
 * @property {"danger"|"warning"|"success"|"neutral"} tone
 * @property {boolean} isReportable A detection that matters even below the limit.
 * @property {string|null} note A sentence that qualifies the outcome.
 * @property {{ sampleCount: number }} [mean] Set when `outcome` is that of a mean. The samples of
 *   one mean share the object.
 */

const POINT_COUNT_NOTE = "Trace is a detection. A point count may be required (40 CFR 61.141).";
const LOW_VOLUME_NOTE = "Too little air was sampled to detect fibers at the limit.";
const UNCOMPARABLE_NOTE =
  "No value or detection limit can be compared. Check the analyte, unit and layers.";
const SPANNING_NOTE = "As reported, the true value could lie on either side of the limit.";
const BLANK_DETECTION_NOTE = "A detection in a field blank can mean contamination.";
const POSITIVE_AREA_NOTE = "Another sample makes this whole area asbestos-containing.";

function compareFindings(findings, limit, line) {
  const interval = getSampleInterval(findings, limit, line);
  const outcome = getIntervalOutcome(interval, limit);
  if (outcome === "exceeds") {
    return { outcome, note: null };
  }
  if (line.method === "pcm" && isPcmVolumeLow(line.volumeL)) {
    return { outcome: "indeterminate", note: LOW_VOLUME_NOTE };
  }
  if (outcome === "indeterminate") {
    const isUnknown = interval.min === 0 && interval.max === Infinity;
    return { outcome, note: isUnknown ? UNCOMPARABLE_NOTE : SPANNING_NOTE };
  }
  const isDetected = findings.some(
    (finding) => isDetection(finding) && classifyFinding(finding, limit.substance) !== "unrelated",
  );
  if (isDetected && limit === BULK_ASBESTOS_LIMIT) {
    return { outcome, isReportable: true, note: line.method === "plm" ? POINT_COUNT_NOTE : null };
  }
  const note = (isDetected && limit.detectionNote) || null;
  return { outcome, isReportable: note !== null, note };
}

function findLineLimit(line, peerLines, order) {
  const purpose = isClearanceSample(line, peerLines) ? "clearance" : line.purpose;
  const collectionDate = getCalendarDate(line.collectedAt ?? order.relinquishedAt);
  return findReferenceLimit({ ...line, purpose }, collectionDate);
}

function compareSample(line, result, limit) {
  const sample = { line, result, limit, isReportable: false, note: null };
  if (isFieldBlank(line) && result?.findings.some(isDetection)) {
    return { ...sample, outcome: "not_applicable", note: BLANK_DETECTION_NOTE };
  }
  if (limit === null || result?.disposition === "positive_stop") {
    return { ...sample, outcome: "not_applicable" };
  }
  if (result?.disposition !== "analyzed") {
    return { ...sample, outcome: "indeterminate" };
  }
  return { ...sample, ...compareFindings(result.findings, limit, line) };
}

function describeMean({ min, max }, { thresholds: [threshold] }) {
  const formatRatio = (ratio) => `${formatNumber(ratio * threshold.value)} ${threshold.unit}`;
  if (max === Infinity) {
    return `The mean is at least ${formatRatio(min)}; not every sample has an exact value.`;
  }
  if (min === max) {
    return `The mean is ${formatRatio(min)}.`;
  }
  return `The mean is between ${formatRatio(min)} and ${formatRatio(max)}.`;
}

function compareMean(samples, limit) {
  if (samples.length < limit.minimumMeanCount) {
    const note = `The limit applies to the mean of ${limit.minimumMeanCount} or more samples.`;
    return { outcome: "indeterminate", note };
  }
  const interval = getMeanInterval(
    samples.map(({ line, result }) => getSampleInterval(result?.findings ?? [], limit, line)),
  );
  const outcome = getIntervalOutcome(interval, limit);
  const sentences = [describeMean(interval, limit), outcome === "exceeds" && limit.exceedanceNote];
  const note = sentences.filter(Boolean).join(" ");
  return { outcome, note, mean: { sampleCount: samples.length } };
}

/** Gives each analyzed sample under a limit on the mean the outcome of that mean. */
function applyMeanLimits(samples) {
  const comparisonsByLimit = new Map();
  for (const limit of uniq(samples.map((sample) => sample.limit))) {
    if (limit?.minimumMeanCount) {
      const countedSamples = samples.filter(
        (sample) => sample.limit === limit && sample.line.purpose !== "duplicate",
      );
      comparisonsByLimit.set(limit, compareMean(countedSamples, limit));
    }
  }
  return samples.map((sample) =>
    sample.result?.disposition === "analyzed"
      ? { ...sample, ...comparisonsByLimit.get(sample.limit) }
      : sample,
  );
}

/** One positive classifies a whole homogeneous area, so its other samples get the warning tone. */
function markPositiveAreas(samples) {
  const positiveAreaIds = new Set(
    samples
      .filter(({ line, outcome }) => line.homogeneousAreaId && outcome === "exceeds")
      .map(({ line }) => line.homogeneousAreaId),
  );
  return samples.map((sample) =>
    sample.outcome === "does_not_exceed" && positiveAreaIds.has(sample.line.homogeneousAreaId)
      ? { ...sample, tone: "warning", note: POSITIVE_AREA_NOTE }
      : sample,
  );
}

function normalizeResult(result, method) {
  const findings = result.findings.map((finding) => applyTraceConvention(finding, method));
  return { ...result, findings };
}

/**
 * Compares one revision of an order's results with the reference limits. `results` may include
 * other orders and revisions.
 *
 * @returns {{ summary: { tone: string, text: string }, samples: InterpretedSample[] }} One sample
 *   per line of `order`, in the same sequence.
 */
export function interpretOrder({ order, results, revision = order.revision }) {
  const resultsBySampleId = new Map(
    results
      .filter((result) => result.orderId === order.id && result.revision === revision)
      .map((result) => [result.sampleId, result]),
  );
  const linesByMethod = groupBy(order.sampleLines, "method");
  const comparedSamples = order.sampleLines.map((line) => {
    const storedResult = resultsBySampleId.get(line.sampleId);
    const result = storedResult ? normalizeResult(storedResult, line.method) : null;
    return compareSample(line, result, findLineLimit(line, linesByMethod[line.method], order));
  });
  const describedSamples = applyMeanLimits(comparedSamples).map((sample) => ({
    ...sample,
    ...describeOutcome(sample),
  }));
  const samples = markPositiveAreas(describedSamples);
  return { summary: summarizeSamples(samples), samples };
}

/** Returns the InterpretedSamples of the current revision of every order that has results. */
export function interpretPostedOrders(orders, results) {
  const samples = orders
    .filter((order) => order.status === "results_posted")
    .flatMap((order) => interpretOrder({ order, results }).samples);
  return markPositiveAreas(samples);
}
