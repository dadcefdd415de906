import pick from "lodash/pick";
import some from "lodash/some";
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

// Answers of the built-in templates that imply a kind of sample.
const DEFAULTS_BY_ANSWER = [
  { key: "surveyType", value: "Clearance", fields: { type: "air", purpose: "clearance" } },
  { key: "surveyType", value: "Exposure monitoring", fields: { type: "air", purpose: "personal" } },
  { key: "activity", value: "Clearance", fields: { purpose: "clearance" } },
  { key: "assessmentType", value: "Post-remediation", fields: { purpose: "clearance" } },
];

// A job has one outdoor reference and few duplicates, so the next sample never inherits these.
const SINGLE_USE_PURPOSES = ["outdoor_reference", "duplicate"];
const METHOD_FIELDS = ["type", "flowLpm", "targetVolumeL", "dimensionUnit"];
const MATERIAL_FIELDS = ["material", "homogeneousAreaId", "length", "width"];

function sortNewestFirst(samples) {
  return sortBy(samples, "createdAt").reverse();
}

function getFirstSampleDefaults({ specialty, answers }) {
  const match = DEFAULTS_BY_ANSWER.find(({ key, value }) => answers[key] === value);
  return { type: DEFAULT_TYPE_BY_SPECIALTY[specialty], purpose: "routine", ...match?.fields };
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
  if (!previousSample) {
    return { sampleCode, ...getFirstSampleDefaults(inspection) };
  }
  return { sampleCode, purpose: getSeriesPurpose(samples), ...pick(previousSample, METHOD_FIELDS) };
}

/** Returns the fields that "Save & next" starts with after `savedSample`. */
export function suggestNextSample({ savedSample, samples }) {
  const usedCodes = samples.map((sample) => sample.sampleCode);
  const isSingleUse = SINGLE_USE_PURPOSES.includes(savedSample.purpose);
  return {
    ...pick(savedSample, METHOD_FIELDS, MATERIAL_FIELDS),
    sampleCode: findNextCode(savedSample.sampleCode, usedCodes),
    purpose: isSingleUse ? getSeriesPurpose(samples) : savedSample.purpose,
  };
}

/** Returns whether a new sample repeats a material of its area, as it does after "Save & next". */
function isMaterialInherited({ id, homogeneousAreaId, material }, samples) {
  const isNewSample = !some(samples, { id });
  return isNewSample && some(samples, { homogeneousAreaId, material });
}

/**
 * Returns the form changes that move a sample to `area`. A typed code or material is kept. A material
 * is not typed if it is the description of one of `areas`, or was inherited in another area.
 */
export function getAreaChanges({ values, area, areas, samples, inspectionNumber }) {
  function suggestCode(homogeneousAreaId) {
    return suggestSampleCode({ samples, inspectionNumber, homogeneousAreaId });
  }
  const isCodeSuggested = values.sampleCode === suggestCode(values.homogeneousAreaId);
  const material = values.material.trim();
  const isMaterialSuggested =
    material === "" ||
    some(areas, { description: material }) ||
    (area.id !== values.homogeneousAreaId && isMaterialInherited(values, samples));
  return {
    homogeneousAreaId: area.id,
    material: isMaterialSuggested ? area.description : values.material,
    sampleCode: isCodeSuggested ? suggestCode(area.id) : values.sampleCode,
  };
}

/** Returns the distinct values of the text field `fieldName`, most recently used first. */
export function getRecentValues(samples, fieldName) {
  const values = sortNewestFirst(samples).map((sample) => sample[fieldName]);
  return uniqBy(values.filter(Boolean), (value) => value.toLowerCase());
}
