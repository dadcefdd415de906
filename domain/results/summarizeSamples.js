import uniqBy from "lodash/uniqBy";

import { formatCount } from "../../utils/format";
import { isFieldBlank } from "../samples/types";
import { isMoldMethod } from "./analytes";
import { BULK_ASBESTOS_LIMIT } from "./referenceLimits";

// Each predicate is [singular, plural].
const ASBESTOS_PREDICATES = {
  exceeds: ["contains more than 1% asbestos", "contain more than 1% asbestos"],
  reportable: ["has asbestos at 1% or less", "have asbestos at 1% or less"],
};
const INCLUSIVE_PREDICATES = {
  exceeds: ["is at or above its action level", "are at or above their action level"],
  reportable: ["has reportable lead", "have reportable lead"],
};
const GENERAL_PREDICATES = {
  exceeds: ["exceeds its limit", "exceed their limit"],
  reportable: ["has a reportable detection", "have a reportable detection"],
};
const INDETERMINATE_PREDICATE = ["is indeterminate", "are indeterminate"];
const UNANALYZED_PREDICATE = ["was not analyzed", "were not analyzed"];
const STOPPED_PREDICATE = ["was skipped after a positive", "were skipped after a positive"];
const NO_LIMIT_PREDICATE = ["has no reference limit", "have no reference limit"];
const OUTSTANDING_PREDICATE = ["has no result yet", "have no result yet"];

const INCLUSIVE_MEAN_PREDICATES = {
  exceeds: "is at or above its action level",
  does_not_exceed: "is below its action level",
};
const GENERAL_MEAN_PREDICATES = {
  exceeds: "exceeds its limit",
  does_not_exceed: "is within its limit",
};

// 40 CFR 763.90(i)(5)
const PCM_CLEARANCE_SAMPLE_COUNT = 5;

function getPredicates(samples) {
  if (samples.every(({ limit }) => limit === BULK_ASBESTOS_LIMIT)) {
    return ASBESTOS_PREDICATES;
  }
  return samples.every(({ limit }) => limit.isInclusive)
    ? INCLUSIVE_PREDICATES
    : GENERAL_PREDICATES;
}

/** "1 of 4 samples is…" with `totalCount`, otherwise "1 is…"; null when `count` is 0. */
function buildSentence(count, [singular, plural], totalCount) {
  if (count === 0) {
    return null;
  }
  const subject = totalCount ? `${count} of ${formatCount(totalCount, "sample")}` : count;
  return `${subject} ${count === 1 ? singular : plural}.`;
}

function buildSummary(tone, sentences) {
  return { tone, text: sentences.filter(Boolean).join(" ") };
}

function summarizeUncomparedSamples(samples) {
  const unanalyzedCount = samples.filter(({ result }) => result.disposition !== "analyzed").length;
  const isMold = samples.every(({ line }) => isMoldMethod(line.method));
  return buildSummary(unanalyzedCount > 0 ? "warning" : "info", [
    buildSentence(unanalyzedCount, UNANALYZED_PREDICATE, samples.length),
    isMold ? "There is no federal limit for mold." : "No reference limit applies to these results.",
  ]);
}

function describeReportableSamples(samples) {
  const reportableSamples = samples.filter(({ isReportable }) => isReportable);
  return buildSentence(reportableSamples.length, getPredicates(reportableSamples).reportable);
}

function describeIncompletePcmClearance(samples) {
  const clearanceCount = samples.filter(
    ({ line }) => line.method === "pcm" && line.purpose === "clearance",
  ).length;
  const isIncomplete = clearanceCount > 0 && clearanceCount < PCM_CLEARANCE_SAMPLE_COUNT;
  return isIncomplete ? `An AHERA clearance needs ${PCM_CLEARANCE_SAMPLE_COUNT} samples.` : null;
}

/** Returns a sentence for each mean that is not indeterminate. */
function describeMeans(samples) {
  const meanSamples = samples.filter(({ mean, outcome }) => mean && outcome !== "indeterminate");
  return uniqBy(meanSamples, "mean").map(({ mean, limit, outcome }) => {
    const predicates = limit.isInclusive ? INCLUSIVE_MEAN_PREDICATES : GENERAL_MEAN_PREDICATES;
    const samplesText = formatCount(mean.sampleCount, limit.meanSampleNoun);
    return `The mean of ${samplesText} ${predicates[outcome]}.`;
  });
}

function summarizeSamplesWithinLimits(samples, comparedSamples) {
  const individualSamples = comparedSamples.filter(({ mean }) => !mean);
  const meanSentences = describeMeans(samples);
  const subject = meanSentences.length > 0 ? "No other sample" : "No sample";
  const noLimitCount = samples.filter(({ limit, line }) => !limit && !isFieldBlank(line)).length;
  const warnings = [describeReportableSamples(samples), describeIncompletePcmClearance(samples)];
  const sentences = [
    ...meanSentences,
    individualSamples.length > 0 && `${subject} ${getPredicates(individualSamples).exceeds[0]}.`,
    ...warnings,
    buildSentence(noLimitCount, NO_LIMIT_PREDICATE),
  ];
  if (warnings.some(Boolean)) {
    return buildSummary("warning", sentences);
  }
  // Negative bulk samples never get the success tone: an area can be assumed or undersampled.
  const isPass = noLimitCount === 0 && getPredicates(comparedSamples) !== ASBESTOS_PREDICATES;
  return buildSummary(isPass ? "success" : "info", sentences);
}

/** Returns the one-line `{ tone, text }` for InterpretedSamples of one order or of several. */
export function summarizeSamples(samples) {
  const comparedSamples = samples.filter(({ outcome }) => outcome !== "not_applicable");
  const exceedingSamples = samples.filter(({ outcome }) => outcome === "exceeds");
  const indeterminateCount = samples.filter(({ outcome }) => outcome === "indeterminate").length;
  const outstandingCount = samples.filter(({ result }) => result === null).length;

  if (exceedingSamples.length > 0) {
    const individualSamples = exceedingSamples.filter(({ mean }) => !mean);
    const predicate = getPredicates(individualSamples).exceeds;
    const stoppedSamples = samples.filter(({ result }) => result?.disposition === "positive_stop");
    return buildSummary("danger", [
      buildSentence(individualSamples.length, predicate, samples.length),
      ...describeMeans(samples),
      buildSentence(stoppedSamples.length, STOPPED_PREDICATE),
      buildSentence(indeterminateCount, INDETERMINATE_PREDICATE),
      describeIncompletePcmClearance(samples),
    ]);
  }
  if (outstandingCount > 0) {
    return buildSummary("neutral", [
      buildSentence(outstandingCount, OUTSTANDING_PREDICATE, samples.length),
      describeIncompletePcmClearance(samples),
    ]);
  }
  if (indeterminateCount > 0) {
    return buildSummary("warning", [
      buildSentence(indeterminateCount, INDETERMINATE_PREDICATE, samples.length),
      ...describeMeans(samples),
      describeReportableSamples(samples),
      describeIncompletePcmClearance(samples),
    ]);
  }
  if (comparedSamples.length === 0) {
    return summarizeUncomparedSamples(samples);
  }
  return summarizeSamplesWithinLimits(samples, comparedSamples);
}
