import partition from "lodash/partition";

import { formatCount } from "../../utils/format";
import { getSamplingProgress } from "../homogeneousAreas";
import { isClearanceSample, isPcmVolumeLow } from "../results/clearance";
import { formatCodeList } from "./codes";
import { calculateFlowDrift, MAX_FLOW_DRIFT_PERCENT } from "./measurements";
import { hasPump, isFieldBlank } from "./types";

export const LOW_VOLUME_MESSAGE = "PCM clearance needs at least 270 L of air.";

const MIN_ASBESTOS_BLANK_COUNT = 2;
const AIR_SAMPLES_PER_BLANK = 10;

/** Returns `[fieldBlanks, otherSamples]` among the `samples` of `type`. */
function partitionBlanks(samples, type) {
  const matchingSamples = samples.filter((sample) => sample.type === type);
  return partition(matchingSamples, isFieldBlank);
}

export function hasExcessiveDrift(sample) {
  return calculateFlowDrift(sample) > MAX_FLOW_DRIFT_PERCENT;
}

/** Returns the other pump samples in the order of `sample`, or the unordered ones if it has none. */
export function getPumpPeers({ id, orderId = null }, samples) {
  return samples.filter(
    (peer) => hasPump(peer) && peer.id !== id && (peer.orderId ?? null) === orderId,
  );
}

/** Returns whether the volume of an asbestos `sample` is too low for PCM to show clearance. */
export function isClearanceVolumeLow(sample, peerSamples = []) {
  return isPcmVolumeLow(sample.volumeL) && isClearanceSample(sample, peerSamples);
}

function checkAsbestosBlanks({ specialty, samples }) {
  const [blanks, airSamples] = partitionBlanks(samples, "air");
  const requiredCount = Math.max(
    MIN_ASBESTOS_BLANK_COUNT,
    Math.ceil(airSamples.length / AIR_SAMPLES_PER_BLANK),
  );
  if (specialty !== "asbestos" || airSamples.length === 0 || blanks.length >= requiredCount) {
    return null;
  }
  return `Asbestos air samples need ${requiredCount} field blanks. You have ${blanks.length}.`;
}

function checkWipeBlank({ specialty, samples }) {
  const [blanks, wipes] = partitionBlanks(samples, "dust-wipe");
  if (specialty !== "lead" || wipes.length === 0 || blanks.length > 0) {
    return null;
  }
  return "No field blank yet. Lead wipes usually ship with one.";
}

function isOutdoorReference(sample) {
  return sample.type === "air" && sample.purpose === "outdoor_reference";
}

function checkOutdoorReference({ hasSporeTraps, samples, inspectionSamples }) {
  if (!hasSporeTraps || !samples.some(hasPump) || samples.some(isOutdoorReference)) {
    return null;
  }
  if (inspectionSamples.some(isOutdoorReference)) {
    return "The outdoor reference sample isn't shipping with these samples.";
  }
  return "No outdoor reference sample yet.";
}

function checkMixedShipment({ specialty, samples }) {
  const types = new Set(samples.map((sample) => sample.type));
  if (specialty !== "asbestos" || !types.has("air") || !types.has("bulk")) {
    return null;
  }
  return "Ship asbestos bulk samples apart from air cassettes.";
}

function checkAreaMinimums({ homogeneousAreas, inspectionSamples }) {
  const incompleteAreas = getSamplingProgress(homogeneousAreas, inspectionSamples).filter(
    (progress) => !progress.isComplete,
  );
  if (incompleteAreas.length === 0) {
    return null;
  }
  const codeList = formatCodeList(incompleteAreas.map(({ area }) => area.code));
  if (incompleteAreas.length === 1) {
    const [{ sampleCount, minimumCount }] = incompleteAreas;
    return `${codeList} needs ${formatCount(minimumCount, "sample")} and has ${sampleCount}.`;
  }
  return `${formatCount(incompleteAreas.length, "area")} have too few samples: ${codeList}.`;
}

// A sample created before surveyType is "Clearance" is routine, and ordering locks its purpose.
function checkClearancePurpose({ specialty, samples }) {
  const purposes = new Set(samples.filter(hasPump).map((sample) => sample.purpose));
  const hasStatedPurpose = purposes.has("clearance") || purposes.has("personal");
  if (specialty !== "asbestos" || !purposes.has("routine") || hasStatedPurpose) {
    return null;
  }
  return "Routine air samples aren't compared with a limit. For a clearance, set their purpose to Clearance.";
}

function checkClearanceVolume({ specialty, samples }) {
  const pumpSamples = samples.filter(hasPump);
  const codes = pumpSamples
    .filter((sample) => isClearanceVolumeLow(sample, pumpSamples))
    .map((sample) => sample.sampleCode);
  if (specialty !== "asbestos" || codes.length === 0) {
    return null;
  }
  return `${LOW_VOLUME_MESSAGE} Too low: ${formatCodeList(codes)}.`;
}

function checkFlowDrift({ samples }) {
  const codes = samples.filter(hasExcessiveDrift).map((sample) => sample.sampleCode);
  if (codes.length === 0) {
    return null;
  }
  return `Flow drifted more than ${MAX_FLOW_DRIFT_PERCENT}% on ${formatCodeList(codes)}.`;
}

const CHECKS_BY_KEY = {
  asbestos_blanks: checkAsbestosBlanks,
  wipe_blank: checkWipeBlank,
  outdoor_reference: checkOutdoorReference,
  mixed_shipment: checkMixedShipment,
  area_minimum: checkAreaMinimums,
  clearance_purpose: checkClearancePurpose,
  clearance_volume: checkClearanceVolume,
  flow_drift: checkFlowDrift,
};

/**
 * Returns `[{ key, message }]` for the `samples` that ship together. Warnings never block an order.
 * Area minimums count `inspectionSamples`, which include the samples of earlier orders.
 */
export function getSamplingWarnings({
  specialty,
  samples,
  homogeneousAreas = [],
  inspectionSamples = samples,
  hasSporeTraps = specialty === "mold",
}) {
  const context = { specialty, samples, homogeneousAreas, inspectionSamples, hasSporeTraps };
  return Object.entries(CHECKS_BY_KEY)
    .map(([key, runCheck]) => ({ key, message: runCheck(context) }))
    .filter((warning) => warning.message !== null);
}
