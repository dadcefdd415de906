import uniq from "lodash/uniq";
import { array, boolean, object, string } from "yup";

import { SAMPLE_TYPE_LABELS } from "./samples/types";
import { SPECIALTIES } from "./specialties";
import { getSchemaErrors, shortTextSchema, trimToNull } from "./validation";

export const MAX_ANALYSES_PER_LAB = 200;
export const MAX_ACCREDITATIONS_PER_LAB = 20;

/** The `method` of an analysis selects how its results are read and which limit applies. */
export const ANALYSIS_METHOD_LABELS = {
  plm: "Asbestos, bulk PLM",
  plm_point_count: "Asbestos, point count",
  pcm: "Asbestos, air PCM",
  tem: "Asbestos, air TEM",
  lead_paint: "Lead in paint",
  lead_wipe: "Lead in dust",
  lead_soil: "Lead in soil",
  lead_air: "Lead in air",
  lead_water: "Lead in water",
  spore_trap: "Mold, spore trap",
  direct_examination: "Mold, direct examination",
  culture: "Mold, culture",
};

const analysisSchema = object({
  name: shortTextSchema.required("Enter the analysis name"),
  code: shortTextSchema.required("Enter the lab's code for it"),
  specialty: string().required("Choose a specialty").oneOf(SPECIALTIES, "Choose a specialty"),
  sampleTypes: array(
    string().required().oneOf(Object.keys(SAMPLE_TYPE_LABELS), "Choose a listed sample type"),
  ).ensure(),
  defaultUnit: shortTextSchema,
  method: string().nullable().oneOf(Object.keys(ANALYSIS_METHOD_LABELS), "Choose a listed method"),
});

const labSchema = object({
  name: shortTextSchema.required("Enter the lab's name"),
  shipAddress: shortTextSchema.required("Enter the address that samples ship to"),
  accreditations: array(shortTextSchema)
    .ensure()
    .max(MAX_ACCREDITATIONS_PER_LAB, `List at most ${MAX_ACCREDITATIONS_PER_LAB} accreditations`),
  analyses: array(analysisSchema).ensure().min(1, "Add at least one analysis"),
  isArchived: boolean(),
});

export function getAnalysisCodeKey(code) {
  return code.trim().toUpperCase();
}

/** Returns the stored form of valid `values`: trimmed text, no unknown field, null for absent. */
export function normalizeAnalysis(values) {
  const analysis = analysisSchema.cast(values);
  return {
    code: analysis.code,
    name: analysis.name,
    specialty: analysis.specialty,
    sampleTypes: uniq(analysis.sampleTypes),
    defaultUnit: trimToNull(analysis.defaultUnit),
    method: analysis.method ?? null,
  };
}

/** Returns the editable fields of a valid lab in their stored form. */
export function normalizeLab(values) {
  const lab = labSchema.cast(values);
  return {
    name: lab.name,
    shipAddress: lab.shipAddress,
    accreditations: uniq(lab.accreditations.filter(Boolean)),
    analyses: lab.analyses.map(normalizeAnalysis),
    isArchived: lab.isArchived ?? false,
  };
}

export function validateAnalysis(analysis, otherAnalyses) {
  const errors = getSchemaErrors(analysisSchema, analysis);
  if (errors.code) {
    return errors;
  }
  const codeKey = getAnalysisCodeKey(analysis.code);
  const duplicate = otherAnalyses.find(({ code }) => getAnalysisCodeKey(code) === codeKey);
  return duplicate ? { ...errors, code: `${duplicate.name} already has this code` } : errors;
}

function findDuplicateCode(analyses) {
  const codeKeys = analyses.map(({ code }) => getAnalysisCodeKey(code));
  return codeKeys.find((codeKey, index) => codeKeys.indexOf(codeKey) !== index);
}

/** An error inside a list, such as at `analyses[2].name`, is reported on the list's field. */
export function validateLab(lab) {
  if (lab?.analyses?.length > MAX_ANALYSES_PER_LAB) {
    return { analyses: `A lab can offer at most ${MAX_ANALYSES_PER_LAB} analyses` };
  }
  const schemaErrors = Object.entries(getSchemaErrors(labSchema, lab));
  if (schemaErrors.length > 0) {
    return Object.fromEntries(schemaErrors.map(([path, message]) => [path.split("[")[0], message]));
  }
  const duplicateCode = findDuplicateCode(labSchema.cast(lab).analyses);
  return duplicateCode ? { analyses: `Two analyses have the code ${duplicateCode}` } : {};
}

/** Splits "AIHA EMLAP, NVLAP" at commas, semicolons and line breaks. */
export function parseAccreditations(text) {
  return text
    .split(/[,;\n]/)
    .map(trimToNull)
    .filter(Boolean);
}
