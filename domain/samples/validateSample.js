import pickBy from "lodash/pickBy";

import { formatNumber } from "../../utils/format";
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from "../limits";
import { getLengthMessage } from "../validation";
import { normalizeSampleCode } from "./codes";
import {
  isFlowInRange,
  MAX_FLOW_LPM,
  MAX_TARGET_VOLUME_LITERS,
  MIN_FLOW_LPM,
} from "./measurements";
import {
  DIMENSION_UNIT_LABELS,
  getSurfaceTypes,
  hasDimensions,
  hasPump,
  isFieldBlank,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
} from "./types";

const MAX_DIMENSION = 1000;
const FLOW_RANGE_MESSAGE = `Flow rate must be between ${MIN_FLOW_LPM} and ${MAX_FLOW_LPM} L/min`;

function isAbsent(value) {
  return value === null || value === undefined;
}

function isInstant(value) {
  return typeof value === "string" && !Number.isNaN(Date.parse(value));
}

function getTextError(text, { requiredMessage = null, maxLength = MAX_SHORT_TEXT_LENGTH } = {}) {
  if (typeof text !== "string" || text.trim() === "") {
    return requiredMessage;
  }
  return text.length > maxLength ? getLengthMessage(maxLength) : null;
}

function getOptionError(value, labelsByValue, message) {
  return Object.keys(labelsByValue).includes(value) ? null : message;
}

function getAmountError(value, { maxValue, requiredMessage = null }) {
  if (isAbsent(value)) {
    return requiredMessage;
  }
  if (!Number.isFinite(value) || value <= 0) {
    return "Enter a number above 0";
  }
  return value > maxValue ? `Enter ${formatNumber(maxValue)} or less` : null;
}

function getFlowError(flowLpm, requiredMessage = null) {
  if (isAbsent(flowLpm)) {
    return requiredMessage;
  }
  return isFlowInRange(flowLpm) ? null : FLOW_RANGE_MESSAGE;
}

function getCodeError(sampleCode, usedCodes) {
  const textError = getTextError(sampleCode, { requiredMessage: "Enter a sample ID" });
  if (textError) {
    return textError;
  }
  const isDuplicate = usedCodes.has(normalizeSampleCode(sampleCode));
  return isDuplicate ? "Another sample in this inspection has this ID" : null;
}

function getStopError({ startAt, stopAt }) {
  if (isAbsent(stopAt) || !isInstant(startAt)) {
    return null;
  }
  return Date.parse(stopAt) > Date.parse(startAt) ? null : "Stop time must be after the start time";
}

function getPumpErrors(sample) {
  return {
    flowLpm: getFlowError(sample.flowLpm, "Enter the flow rate"),
    startAt: isInstant(sample.startAt) ? null : "Set the start time",
    stopAt: getStopError(sample),
    postCalibrationFlowLpm: getFlowError(sample.postCalibrationFlowLpm),
    targetVolumeL: getAmountError(sample.targetVolumeL, { maxValue: MAX_TARGET_VOLUME_LITERS }),
  };
}

function getDimensionErrors({ type, length, width, dimensionUnit }) {
  // A wipe is reported per unit of area. Other types take both dimensions or neither.
  if (type !== "dust-wipe" && isAbsent(length) && isAbsent(width)) {
    return {};
  }
  return {
    length: getAmountError(length, {
      maxValue: MAX_DIMENSION,
      requiredMessage: "Enter the length",
    }),
    width: getAmountError(width, { maxValue: MAX_DIMENSION, requiredMessage: "Enter the width" }),
    dimensionUnit: getOptionError(dimensionUnit, DIMENSION_UNIT_LABELS, "Choose a unit"),
  };
}

function getSurfaceError(sample) {
  const surfaceTypes = getSurfaceTypes(sample);
  const isValid = surfaceTypes.length === 0 || surfaceTypes.includes(sample.surfaceType);
  return isValid ? null : "Choose the surface";
}

/** Returns the normalized codes of `samples` other than `sampleId`, for `validateSample`. */
export function getUsedSampleCodes(samples, sampleId) {
  const otherSamples = samples.filter((sample) => sample.id !== sampleId);
  return new Set(otherSamples.map((sample) => normalizeSampleCode(sample.sampleCode)));
}

/** Returns `{ field: message }` for `sample` in its stored shape. A running pump is valid. */
export function validateSample(sample, usedCodes = new Set()) {
  const locationMessage = isFieldBlank(sample) ? null : "Enter the location";
  return pickBy({
    sampleCode: getCodeError(sample.sampleCode, usedCodes),
    type: getOptionError(sample.type, SAMPLE_TYPE_LABELS, "Choose a type"),
    purpose: getOptionError(sample.purpose, SAMPLE_PURPOSE_LABELS, "Choose a purpose"),
    locationDesc: getTextError(sample.locationDesc, { requiredMessage: locationMessage }),
    material: getTextError(sample.material),
    ...(hasPump(sample) && getPumpErrors(sample)),
    ...(hasDimensions(sample) && getDimensionErrors(sample)),
    surfaceType: getSurfaceError(sample),
    cassetteSerialNumber: getTextError(sample.cassetteSerialNumber),
    notes: getTextError(sample.notes, { maxLength: MAX_NOTES_LENGTH }),
  });
}
