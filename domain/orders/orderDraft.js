import isEqual from "lodash/isEqual";

import { formatCount } from "../../utils/format";
import { MAX_SAMPLES_PER_ORDER } from "../limits";
import { getSamplingWarnings } from "../samples/warnings";
import { getOfferedAnalyses } from "./analyses";
import { buildSampleLine } from "./buildOrder";
import { SAMPLE_LIMIT_MESSAGE } from "./validateOrder";

/**
 * A draft holds only what the inspector changed. Everything else is derived from the current
 * samples and labs, so a sample that is logged later still starts selected.
 */
export const EMPTY_ORDER_DRAFT = {
  labId: null,
  isSelectedBySampleId: {},
  analysisCodeBySampleId: {},
  turnaround: "standard",
  isPositiveStop: false,
  notes: "",
};

/** Returns a draft with the choices of an earlier `order`. `samples` are all of the inspection's. */
export function buildDraftFromOrder(order, samples) {
  const { labId, sampleLines, turnaround, isPositiveStop, notes } = order;
  const orderedIds = new Set(sampleLines.map((line) => line.sampleId));
  const isSelectedBySampleId = Object.fromEntries(
    samples.map(({ id }) => [id, orderedIds.has(id)]),
  );
  const analysisCodeBySampleId = Object.fromEntries(
    sampleLines.map((line) => [line.sampleId, line.analysisCode]),
  );
  return {
    labId,
    isSelectedBySampleId,
    analysisCodeBySampleId,
    turnaround,
    isPositiveStop,
    notes: notes ?? "",
  };
}

/** Returns a sentence for each reason why samples from `groupSamples` cannot be ordered yet. */
export function describeBlockedSamples({ running, duplicate }) {
  const runningText = formatCount(running.length, "sample");
  const duplicateText = formatCount(duplicate.length, "sample");
  return [
    running.length > 0 && `${runningText} can't be ordered until you stop the pump.`,
    duplicate.length > 0 && `${duplicateText} can't be ordered until you change a duplicate ID.`,
  ].filter(Boolean);
}

/** Returns the labs that are not archived and offer an analysis for `specialty`. */
export function getAvailableLabs(labs, specialty) {
  return labs.filter(
    (lab) => !lab.isArchived && lab.analyses.some((analysis) => analysis.specialty === specialty),
  );
}

/** Returns the first available lab among `preferredLabIds`, else the only lab, else null. */
export function selectLab(availableLabs, preferredLabIds) {
  const labsById = new Map(availableLabs.map((lab) => [lab.id, lab]));
  const labId = preferredLabIds.find((id) => labsById.has(id));
  if (labId) {
    return labsById.get(labId);
  }
  return availableLabs.length === 1 ? availableLabs[0] : null;
}

function selectAnalysis(offeredAnalyses, analysisCode) {
  if (offeredAnalyses.length === 1) {
    return offeredAnalyses[0];
  }
  return offeredAnalyses.find((analysis) => analysis.code === analysisCode) ?? null;
}

/** Returns `{ sample, offeredAnalyses, analysis, isSupported, isSelected }` for each sample. */
export function buildDraftItems({ draft, samples, lab, specialty }) {
  let supportedCount = 0;
  return samples.map((sample) => {
    const offeredAnalyses = lab ? getOfferedAnalyses(lab, specialty, sample.type) : [];
    const isSupported = lab === null || offeredAnalyses.length > 0;
    const isWithinLimit = supportedCount < MAX_SAMPLES_PER_ORDER;
    supportedCount += isSupported ? 1 : 0;
    return {
      sample,
      offeredAnalyses,
      analysis: selectAnalysis(offeredAnalyses, draft.analysisCodeBySampleId[sample.id]),
      isSupported,
      isSelected: isSupported && (draft.isSelectedBySampleId[sample.id] ?? isWithinLimit),
    };
  });
}

export function buildDraftLines(items, homogeneousAreas) {
  const areasById = new Map(homogeneousAreas.map((area) => [area.id, area]));
  return items
    .filter((item) => item.isSelected)
    .map(({ sample, analysis }) =>
      buildSampleLine({
        sample,
        analysis,
        homogeneousArea: areasById.get(sample.homogeneousAreaId),
      }),
    );
}

/** Returns the messages to read before signing. `samples` are all of the inspection's. */
export function getDraftWarnings({ specialty, items, sampleGroups, samples, areas }) {
  const selectedItems = items.filter((item) => item.isSelected);
  const unsupportedCount = items.filter((item) => !item.isSupported).length;
  const samplingWarnings = getSamplingWarnings({
    specialty,
    samples: selectedItems.map((item) => item.sample),
    inspectionSamples: samples,
    homogeneousAreas: areas,
    hasSporeTraps:
      specialty === "mold" || selectedItems.some((item) => item.analysis?.method === "spore_trap"),
  });
  return [
    ...describeBlockedSamples(sampleGroups),
    unsupportedCount > 0 &&
      `This lab has no analysis for ${formatCount(unsupportedCount, "sample")}.`,
    items.length > MAX_SAMPLES_PER_ORDER && SAMPLE_LIMIT_MESSAGE,
    ...samplingWarnings.map((warning) => warning.message),
  ].filter(Boolean);
}

/** Analysis codes belong to one lab, so choosing another lab clears them. */
export function setLab(draft, currentLab, labId) {
  return labId === currentLab?.id
    ? { ...draft, labId }
    : { ...draft, labId, analysisCodeBySampleId: {} };
}

export function setSelection(draft, items, isSelected) {
  const changes = Object.fromEntries(items.map((item) => [item.sample.id, isSelected]));
  return { ...draft, isSelectedBySampleId: { ...draft.isSelectedBySampleId, ...changes } };
}

/** Selects every sample again, up to the limit of one order. */
export function resetSelection(draft) {
  return { ...draft, isSelectedBySampleId: {} };
}

/** Sets `analysisCode` on those of `items` that it fits; the others keep their analysis. */
export function setAnalysis(draft, items, analysisCode) {
  const matchingItems = items.filter((item) =>
    item.offeredAnalyses.some((analysis) => analysis.code === analysisCode),
  );
  const changes = Object.fromEntries(matchingItems.map((item) => [item.sample.id, analysisCode]));
  return { ...draft, analysisCodeBySampleId: { ...draft.analysisCodeBySampleId, ...changes } };
}

/** Positive stop applies when two bulk samples of the order come from one homogeneous area. */
export function canUsePositiveStop(sampleLines) {
  const areaIds = sampleLines
    .filter((line) => line.type === "bulk" && line.homogeneousAreaId !== null)
    .map((line) => line.homogeneousAreaId);
  return new Set(areaIds).size < areaIds.length;
}

/** A signature covers exactly the lab and the sample lines that the order had at signing. */
export function isSignatureCurrent(signature, lab, sampleLines) {
  return signature.labId === lab?.id && isEqual(signature.sampleLines, sampleLines);
}
