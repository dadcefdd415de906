import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";

import { formatDecimalInput, parseDecimal } from "../numbers";
import { trimToNull } from "../validation";
import { parseDimension } from "./dimensions";
import { calculateArea, calculateVolume } from "./measurements";
import {
  canHaveHomogeneousArea,
  getSurfaceTypes,
  hasDimensions,
  hasMaterial,
  hasPump,
} from "./types";
import { validateSample } from "./validateSample";

/** Converts a stored sample, or part of one, to form values, in which numbers are text. */
export function buildSampleValues(sample, decimalSeparator) {
  return {
    id: sample.id,
    sampleCode: sample.sampleCode,
    type: sample.type,
    purpose: sample.purpose,
    homogeneousAreaId: sample.homogeneousAreaId ?? null,
    locationDesc: sample.locationDesc ?? "",
    material: sample.material ?? "",
    flowLpm: formatDecimalInput(sample.flowLpm, decimalSeparator),
    startAt: sample.startAt ?? null,
    stopAt: sample.stopAt ?? null,
    targetVolumeL: formatDecimalInput(sample.targetVolumeL, decimalSeparator),
    postCalibrationFlowLpm: formatDecimalInput(sample.postCalibrationFlowLpm, decimalSeparator),
    surfaceType: sample.surfaceType ?? null,
    length: formatDecimalInput(sample.length, decimalSeparator),
    width: formatDecimalInput(sample.width, decimalSeparator),
    dimensionUnit: sample.dimensionUnit ?? "in",
    cassetteSerialNumber: sample.cassetteSerialNumber ?? "",
    collectedAt: sample.collectedAt ?? null,
    notes: sample.notes ?? "",
  };
}

// A field that the sample's type or purpose hides is read as empty, regardless of its text.
function parseNumberFields(values, decimalSeparator) {
  function parseField(text, isVisible, parseText) {
    return isVisible && text.trim() !== "" ? parseText(text, decimalSeparator) : {};
  }
  const isPumped = hasPump(values);
  const isMeasured = hasDimensions(values);
  return {
    flowLpm: parseField(values.flowLpm, isPumped, parseDecimal),
    postCalibrationFlowLpm: parseField(values.postCalibrationFlowLpm, isPumped, parseDecimal),
    targetVolumeL: parseField(values.targetVolumeL, isPumped, parseDecimal),
    length: parseField(values.length, isMeasured, parseDimension),
    width: parseField(values.width, isMeasured, parseDimension),
  };
}

function getTimes(values) {
  if (!hasPump(values)) {
    return { startAt: null, stopAt: null, collectedAt: values.collectedAt };
  }
  return { startAt: values.startAt, stopAt: values.stopAt, collectedAt: values.startAt };
}

/**
 * Converts form values to the stored fields. Instants pass through unchanged, and a number that
 * does not parse becomes null.
 */
export function parseSampleValues(values, decimalSeparator) {
  const parsedFields = parseNumberFields(values, decimalSeparator);
  const numbers = mapValues(parsedFields, (field) => field.value ?? null);
  const times = getTimes(values);
  const areaCm2 = calculateArea({ ...numbers, dimensionUnit: values.dimensionUnit });
  return {
    id: values.id,
    sampleCode: values.sampleCode.trim(),
    type: values.type,
    purpose: values.purpose,
    homogeneousAreaId: canHaveHomogeneousArea(values) ? values.homogeneousAreaId : null,
    locationDesc: trimToNull(values.locationDesc),
    material: hasMaterial(values) ? trimToNull(values.material) : null,
    ...numbers,
    ...times,
    volumeL: calculateVolume({ ...numbers, ...times }),
    areaCm2,
    dimensionUnit: hasDimensions(values) ? values.dimensionUnit : null,
    surfaceType: getSurfaceTypes(values).includes(values.surfaceType) ? values.surfaceType : null,
    cassetteSerialNumber: values.type === "air" ? trimToNull(values.cassetteSerialNumber) : null,
    notes: trimToNull(values.notes),
  };
}

export function validateSampleValues(values, { decimalSeparator, usedCodes }) {
  const parseErrors = mapValues(parseNumberFields(values, decimalSeparator), "error");
  const sample = parseSampleValues(values, decimalSeparator);
  return { ...validateSample(sample, usedCodes), ...pickBy(parseErrors) };
}
