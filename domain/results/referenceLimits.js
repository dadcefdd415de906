import { isFieldBlank } from "../samples/types";

export const PCM_CLEARANCE_FIBERS_PER_CC = 0.01;
export const LEAD_PAINT_MILLIGRAMS_PER_CM2 = 1;

const DUST_RULE_DATE = "2026-01-12";
const WATER_RULE_DATE = "2027-11-01";

/**
 * @typedef {object} ReferenceLimit
 * @property {string} text "Action level 5 µg/ft²"
 * @property {string} citation "40 CFR 745.227(e)(8)"
 * @property {"asbestos"|"fibers"|"lead"} substance
 * @property {{ value: number, unit: string }[]} thresholds Alternatives, selected by result unit.
 * @property {string} [secondaryUnit] An unconvertible unit in which labs repeat the same count.
 * @property {boolean} [isInclusive] A result equal to the threshold exceeds it.
 * @property {number} [minimumMeanCount] Set when the mean of this many samples or more is compared.
 * @property {string} [meanSampleNoun] What the summary calls a sample of that mean.
 * @property {boolean} [needsDetectionLimit] Common reporting limits lie above the threshold, so
 *   "None detected" without one is indeterminate.
 * @property {string} [detectionNote] Applies to any detection that does not exceed.
 * @property {string} [exceedanceNote]
 */

export const BULK_ASBESTOS_LIMIT = {
  text: "Limit 1%",
  citation: "40 CFR 763.87",
  substance: "asbestos",
  thresholds: [{ value: 1, unit: "%" }],
};

const PCM_CLEARANCE_LIMIT = {
  text: "Clearance limit 0.01 f/cc",
  citation: "40 CFR 763.90(i)",
  substance: "fibers",
  thresholds: [{ value: PCM_CLEARANCE_FIBERS_PER_CC, unit: "f/cc" }],
  secondaryUnit: "f/mm²",
};

const TEM_CLEARANCE_LIMIT = {
  text: "Clearance limit 70 s/mm², mean of inside samples",
  citation: "40 CFR 763.90(i)",
  substance: "asbestos",
  thresholds: [{ value: 70, unit: "s/mm²" }],
  secondaryUnit: "s/cc",
  minimumMeanCount: 5,
  meanSampleNoun: "TEM sample",
  exceedanceNote: "A Z-test against the outside samples decides clearance.",
};

const LEAD_PAINT_LIMIT = {
  text: "Lead-based paint level 0.5% or 1.0 mg/cm²",
  citation: "40 CFR 745.227(h)",
  substance: "lead",
  thresholds: [
    { value: 0.5, unit: "%" },
    { value: LEAD_PAINT_MILLIGRAMS_PER_CM2, unit: "mg/cm²" },
  ],
  isInclusive: true,
};

const PLAY_AREA_SOIL_LIMIT = {
  text: "Hazard level 400 ppm",
  citation: "40 CFR 745.227(h)(4)",
  substance: "lead",
  thresholds: [{ value: 400, unit: "ppm" }],
  isInclusive: true,
};

const YARD_SOIL_LIMIT = {
  ...PLAY_AREA_SOIL_LIMIT,
  text: "Hazard level 1,200 ppm, mean of yard samples",
  thresholds: [{ value: 1200, unit: "ppm" }],
  minimumMeanCount: 1,
  meanSampleNoun: "yard sample",
};

const DUST_HAZARD_NOTE =
  "Any reportable lead on a floor or sill is a dust-lead hazard (40 CFR 745.227(h)(3)).";

function buildDustLimit(value, detectionNote) {
  return {
    text: `Action level ${value} µg/ft²`,
    citation: "40 CFR 745.227(e)(8)",
    substance: "lead",
    thresholds: [{ value, unit: "µg/ft²" }],
    isInclusive: true,
    needsDetectionLimit: true,
    detectionNote,
  };
}

function buildWaterLimit(value) {
  return {
    text: `Utility action level ${value} µg/L, for reference`,
    citation: "40 CFR 141.80",
    substance: "lead",
    thresholds: [{ value, unit: "µg/L" }],
  };
}

// The first match applies, so a rule with an `effectiveDate` precedes the one that it replaces.
const LIMIT_RULES = [
  { method: "plm", limit: BULK_ASBESTOS_LIMIT },
  { method: "plm_point_count", limit: BULK_ASBESTOS_LIMIT },
  { method: "pcm", purpose: "clearance", limit: PCM_CLEARANCE_LIMIT },
  { method: "tem", purpose: "clearance", limit: TEM_CLEARANCE_LIMIT },
  { method: "lead_paint", limit: LEAD_PAINT_LIMIT },
  {
    method: "lead_wipe",
    surfaceType: "floor",
    effectiveDate: DUST_RULE_DATE,
    limit: buildDustLimit(5, DUST_HAZARD_NOTE),
  },
  {
    method: "lead_wipe",
    surfaceType: "sill",
    effectiveDate: DUST_RULE_DATE,
    limit: buildDustLimit(40, DUST_HAZARD_NOTE),
  },
  {
    method: "lead_wipe",
    surfaceType: "trough",
    effectiveDate: DUST_RULE_DATE,
    limit: buildDustLimit(100),
  },
  { method: "lead_wipe", surfaceType: "floor", limit: buildDustLimit(10) },
  { method: "lead_wipe", surfaceType: "sill", limit: buildDustLimit(100) },
  { method: "lead_wipe", surfaceType: "trough", limit: buildDustLimit(400) },
  { method: "lead_soil", surfaceType: "play_area", limit: PLAY_AREA_SOIL_LIMIT },
  { method: "lead_soil", surfaceType: "yard", limit: YARD_SOIL_LIMIT },
  { method: "lead_water", effectiveDate: WATER_RULE_DATE, limit: buildWaterLimit(10) },
  { method: "lead_water", limit: buildWaterLimit(15) },
];

/**
 * Returns the ReferenceLimit for a sample line collected on `collectionDate` (YYYY-MM-DD), or null
 * when none applies. Lines under one limit get the same object.
 */
export function findReferenceLimit(line, collectionDate) {
  if (isFieldBlank(line)) {
    return null;
  }
  const matchingRule = LIMIT_RULES.find(
    (rule) =>
      rule.method === line.method &&
      (!rule.purpose || rule.purpose === line.purpose) &&
      (!rule.surfaceType || rule.surfaceType === line.surfaceType) &&
      (!rule.effectiveDate || rule.effectiveDate <= collectionDate),
  );
  return matchingRule?.limit ?? null;
}
