import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { findNextCode } from "./codes";
import { isFieldBlank } from "./types";

const DEFAULT_TYPE_BY_SPECIALTY = {
  indoor_air: "air",
  mold: "air",
  lead: "dust-wipe",
  asbestos: "bulk",
  other: "air",
};

// A job has one outdoor reference and few duplicates, so the next sample never inherits these.
const SINGLE_USE_PURPOSES = ["outdoor_reference", "duplicate"];
const METHOD_FIELDS = ["type", "flowLpm", "targetVolumeL", "dimensionUnit"];
const MATERIAL_FIELDS = ["material", "homogeneousAreaId", "length", "width"];

function sortNewestFirst(samples) {
  return sortBy(samples, "createdAt").reverse();
}

function getSeriesPurpose(samples) {
  const seriesSample = sortNewestFirst(samples).find(
    (sample) => !isFieldBlank(sample) && !SINGLE_USE_PURPOSES.includes(sample.purpose),
  );
  return seriesSample?.purpose ?? "routine";
}

/**
 * Continues the numbering of the newest sample, starting at `<inspectionNumber>-01`. Lettered
 * codes continue within `homogeneousAreaId`, and an area without samples starts the next number.
 */
export function suggestSampleCode({ samples, inspectionNumber, homogeneousAreaId = null }) {
  const usedCodes = samples.map((sample) => sample.sampleCode);
  const numberedSamples = sortNewestFirst(samples).filter((sample) => /\d/.test(sample.sampleCode));
  const newestCode = numberedSamples[0]?.sampleCode ?? `${inspectionNumber}-00`;
  if (homogeneousAreaId === null) {
    return findNextCode(newestCode, usedCodes);
  }
  const areaSample = numberedSamples.find(
    (sample) => sample.homogeneousAreaId === homogeneousAreaId,
  );
  return findNextCode(areaSample?.sampleCode ?? newestCode, usedCodes, { isNewGroup: !areaSample });
}

/** Returns the fields that a new sample starts with; `area` makes it a bulk sample of that area. */
export function suggestNewSample({ inspection, samples, area = null }) {
  const homogeneousAreaId = area?.id ?? null;
  const inspectionNumber = inspection.number;
  const sampleCode = suggestSampleCode({ samples, inspectionNumber, homogeneousAreaId });
  if (area) {
    const material = area.description;
    return { sampleCode, type: "bulk", purpose: "routine", homogeneousAreaId, material };
  }
  const previousSample = sortNewestFirst(samples).find((sample) => !isFieldBlank(sample));
  return {
    sampleCode,
    type: DEFAULT_TYPE_BY_SPECIALTY[inspection.specialty],
    purpose: getSeriesPurpose(samples),
    ...pick(previousSample, METHOD_FIELDS),
  };
}

/** Returns the fields that "Save & next" starts with after `savedSample`, one of `samples`. */
export function suggestNextSample({ savedSample, samples }) {
  const usedCodes = samples.map((sample) => sample.sampleCode);
  const isSingleUse = SINGLE_USE_PURPOSES.includes(savedSample.purpose);
  return {
    ...pick(savedSample, METHOD_FIELDS, MATERIAL_FIELDS),
    sampleCode: findNextCode(savedSample.sampleCode, usedCodes),
    purpose: isSingleUse ? getSeriesPurpose(samples) : savedSample.purpose,
  };
}

/** Returns the distinct values of the text field `fieldName`, most recently used first. */
export function getRecentValues(samples, fieldName) {
  const values = sortNewestFirst(samples).map((sample) => sample[fieldName]);
  return uniqBy(values.filter(Boolean), (value) => value.toLowerCase());
}
