import mapKeys from "lodash/mapKeys";
import pick from "lodash/pick";
import trim from "lodash/trim";
import uniq from "lodash/uniq";
import { array, boolean, object, string } from "yup";

import { joinParts } from "../utils/format";
import { SAMPLE_TYPE_LABELS } from "./samples/types";
import { SPECIALTIES } from "./specialties";
import { getSchemaErrors, shortTextSchema, trimToNull } from "./validation";

const MAX_ANALYSES_PER_LAB = 200;
const MAX_ACCREDITATIONS_PER_LAB = 20;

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

const labDetailsSchema = object({
  name: shortTextSchema.required("Enter the lab's name"),
  shipAddress: shortTextSchema.required("Enter the address that samples ship to"),
  accreditations: array(shortTextSchema)
    .ensure()
    .max(MAX_ACCREDITATIONS_PER_LAB, `List at most ${MAX_ACCREDITATIONS_PER_LAB} accreditations`),
  isArchived: boolean(),
});

/** Two analyses of one lab conflict when their keys are equal. */
export function getAnalysisCodeKey({ code }) {
  return trim(code).toUpperCase();
}

function castValues(schema, values) {
  return schema.cast(pick(values, Object.keys(schema.fields)));
}

/** Returns the stored form of valid `values`: trimmed text, no unknown field, null for absent. */
export function normalizeAnalysis(values) {
  const analysis = castValues(analysisSchema, values);
  return {
    ...analysis,
    sampleTypes: uniq(analysis.sampleTypes),
    defaultUnit: trimToNull(analysis.defaultUnit),
    method: analysis.method ?? null,
  };
}

/** Returns the editable fields of a valid lab in their stored form. */
export function normalizeLab(values) {
  const lab = castValues(labDetailsSchema, values);
  return {
    ...lab,
    accreditations: uniq(lab.accreditations.filter(Boolean)),
    analyses: values.analyses.map(normalizeAnalysis),
    isArchived: lab.isArchived ?? false,
  };
}

export function validateAnalysis(analysis, otherAnalyses) {
  const errors = getSchemaErrors(analysisSchema, analysis);
  if (errors.code) {
    return errors;
  }
  const codeKey = getAnalysisCodeKey(analysis);
  const duplicate = otherAnalyses.find((other) => getAnalysisCodeKey(other) === codeKey);
  return duplicate ? { ...errors, code: `${duplicate.name} already has this code` } : errors;
}

/** Reports the first error in `analyses` as the error of the `analyses` field. */
export function validateLabAnalyses(analyses) {
  if (!Array.isArray(analyses) || analyses.length === 0) {
    return { analyses: "Add at least one analysis" };
  }
  if (analyses.length > MAX_ANALYSES_PER_LAB) {
    return { analyses: `A lab can offer at most ${MAX_ANALYSES_PER_LAB} analyses` };
  }
  const codeKeys = new Set();
  for (const analysis of analyses) {
    const [message] = Object.values(getSchemaErrors(analysisSchema, analysis));
    if (message) {
      return { analyses: message };
    }
    const codeKey = getAnalysisCodeKey(analysis);
    if (codeKeys.has(codeKey)) {
      return { analyses: `Two analyses have the code ${codeKey}` };
    }
    codeKeys.add(codeKey);
  }
  return {};
}

/** An error at a path such as `accreditations[2]` is reported on `accreditations`. */
export function validateLabDetails(lab) {
  return mapKeys(getSchemaErrors(labDetailsSchema, lab), (message, path) => path.split("[")[0]);
}

export function validateLab(lab) {
  return { ...validateLabDetails(lab), ...validateLabAnalyses(lab?.analyses) };
}

/** Splits "AIHA EMLAP, NVLAP" at commas, semicolons and line breaks. */
export function parseAccreditations(text) {
  return text
    .split(/[,;\n]/)
    .map(trimToNull)
    .filter(Boolean);
}

/** "PLM · Bulk · %" */
export function describeAnalysis({ code, sampleTypes, defaultUnit }) {
  const typeLabels = sampleTypes.map((type) => SAMPLE_TYPE_LABELS[type]);
  return joinParts([code, typeLabels.join(", ") || "Any sample", defaultUnit]);
}
