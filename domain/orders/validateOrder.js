import pickBy from "lodash/pickBy";

import { formatCount } from "../../utils/format";
import { MAX_NOTES_LENGTH, MAX_SAMPLES_PER_ORDER } from "../limits";
import { getLengthMessage } from "../validation";
import { getOfferedAnalyses } from "./analyses";
import { TURNAROUND_LABELS } from "./labels";

export const SAMPLE_LIMIT_MESSAGE = `An order holds at most ${MAX_SAMPLES_PER_ORDER} samples. Send the rest in another order.`;

function getLabError(lab) {
  if (!lab) {
    return "Choose a lab";
  }
  return lab.isArchived ? `${lab.name} is archived. Choose another lab.` : null;
}

function isAnalysisOffered(sampleLine, lab, specialty) {
  return getOfferedAnalyses(lab, specialty, sampleLine.type).some(
    (analysis) => analysis.code === sampleLine.analysisCode,
  );
}

function getSampleLinesError({ sampleLines, specialty }, lab) {
  if (sampleLines.length === 0) {
    return "Select at least 1 sample";
  }
  if (sampleLines.length > MAX_SAMPLES_PER_ORDER) {
    return SAMPLE_LIMIT_MESSAGE;
  }
  if (new Set(sampleLines.map((line) => line.sampleId)).size < sampleLines.length) {
    return "A sample can be in an order only once";
  }
  if (!lab) {
    return null;
  }
  const invalidLines = sampleLines.filter((line) => !isAnalysisOffered(line, lab, specialty));
  if (invalidLines.length === 0) {
    return null;
  }
  return invalidLines.length === 1
    ? `Choose an analysis for ${invalidLines[0].sampleCode}`
    : `Choose an analysis for ${formatCount(invalidLines.length, "sample")}`;
}

/**
 * Checks the choices that the inspector makes in an order. `lab` is null when none is chosen.
 * Returns messages keyed by labId, sampleLines, turnaround, signatureImageKey and notes.
 */
export function validateOrder(order, lab) {
  const isTurnaroundKnown = Object.keys(TURNAROUND_LABELS).includes(order.turnaround);
  const errors = {
    labId: getLabError(lab),
    sampleLines: getSampleLinesError(order, lab),
    turnaround: isTurnaroundKnown ? null : "Choose a turnaround",
    signatureImageKey: order.signatureImageKey ? null : "Sign to relinquish the samples",
    notes: order.notes?.length > MAX_NOTES_LENGTH ? getLengthMessage(MAX_NOTES_LENGTH) : null,
  };
  return pickBy(errors);
}
