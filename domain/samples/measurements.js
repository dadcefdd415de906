import { formatNumber } from "../../utils/format";
import { removeFloatingPointError } from "../numbers";

export const MIN_FLOW_LPM = 0.1;
export const MAX_FLOW_LPM = 30;
export const MAX_FLOW_DRIFT_PERCENT = 5;
export const MAX_TARGET_VOLUME_LITERS = 100_000;
export const SQUARE_CENTIMETERS_PER_SQUARE_FOOT = 929.0304;

const MILLISECONDS_PER_MINUTE = 60_000;
const SQUARE_CENTIMETERS_PER_SQUARE_INCH = 6.4516;
// 7 fibers/mm² × 385 mm² of filter ÷ 1,000 cc per liter
const PCM_DETECTION_FACTOR = 2.695;

export function isPumpRunning(sample) {
  return sample.type === "air" && Boolean(sample.startAt) && !sample.stopAt;
}

export function isFlowInRange(flowLpm) {
  return Number.isFinite(flowLpm) && flowLpm >= MIN_FLOW_LPM && flowLpm <= MAX_FLOW_LPM;
}

/** Subtracts instants (ISO strings or epoch milliseconds), so the time zone has no effect. */
function calculateDurationMinutes(startAt, stopAt) {
  return (new Date(stopAt) - new Date(startAt)) / MILLISECONDS_PER_MINUTE;
}

/** Returns the flow that the volume uses: the mean of both calibrations when there are two. */
function calculateMeanFlow({ flowLpm, postCalibrationFlowLpm }) {
  if (!postCalibrationFlowLpm) {
    return flowLpm;
  }
  return removeFloatingPointError((flowLpm + postCalibrationFlowLpm) / 2);
}

/** Returns the change in flow as a percentage of `flowLpm`, or null without two valid flows. */
export function calculateFlowDrift({ flowLpm, postCalibrationFlowLpm }) {
  if (!isFlowInRange(flowLpm) || !isFlowInRange(postCalibrationFlowLpm)) {
    return null;
  }
  return removeFloatingPointError((Math.abs(postCalibrationFlowLpm - flowLpm) / flowLpm) * 100);
}

/** Returns the air volume in liters, or null when a flow or a time is missing or invalid. */
export function calculateVolume(sample) {
  const { flowLpm, postCalibrationFlowLpm, startAt, stopAt } = sample;
  const hasValidFlows = isFlowInRange(flowLpm) && isFlowInRange(postCalibrationFlowLpm ?? flowLpm);
  if (!hasValidFlows || !startAt || !stopAt) {
    return null;
  }
  const minutes = calculateDurationMinutes(startAt, stopAt);
  return minutes > 0 ? removeFloatingPointError(calculateMeanFlow(sample) * minutes) : null;
}

/** Returns the epoch milliseconds at which a running pump reaches `targetVolumeL`, or null. */
export function calculateTargetTime(sample) {
  const flowLpm = calculateMeanFlow(sample);
  const hasTarget = sample.targetVolumeL > 0 && sample.targetVolumeL <= MAX_TARGET_VOLUME_LITERS;
  if (!isPumpRunning(sample) || !hasTarget || !isFlowInRange(flowLpm)) {
    return null;
  }
  const minutes = sample.targetVolumeL / flowLpm;
  return Date.parse(sample.startAt) + Math.round(minutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the unrounded area in cm², or null unless both dimensions are positive. */
export function calculateArea({ length, width, dimensionUnit }) {
  if (!(length > 0 && width > 0)) {
    return null;
  }
  const unitFactor = dimensionUnit === "in" ? SQUARE_CENTIMETERS_PER_SQUARE_INCH : 1;
  return removeFloatingPointError(length * width * unitFactor);
}

export function convertToSquareFeet(areaCm2) {
  return areaCm2 / SQUARE_CENTIMETERS_PER_SQUARE_FOOT;
}

/** Returns the lowest concentration, in f/cc, that PCM can report for `volumeL` of air. */
export function calculatePcmDetectionLimit(volumeL) {
  return removeFloatingPointError(PCM_DETECTION_FACTOR / volumeL);
}

export function formatFlow(flowLpm) {
  return `${formatNumber(flowLpm, 3)} L/min`;
}

/** "10 L/min × 120 min", for a sample whose pump has stopped. */
export function formatPumpRun(sample) {
  const minutes = calculateDurationMinutes(sample.startAt, sample.stopAt);
  return `${formatFlow(calculateMeanFlow(sample))} × ${formatNumber(minutes)} min`;
}

/** "24.125 × 3.25 in" */
export function formatDimensions({ length, width, dimensionUnit }) {
  return `${formatNumber(length, 4)} × ${formatNumber(width, 4)} ${dimensionUnit}`;
}

export function formatVolume(volumeL) {
  return `${formatNumber(volumeL, volumeL < 10 ? 2 : 1)} L`;
}

/** Returns "150 L", "1 ft²" for a dust wipe, "25 cm²" for another area, or null. */
export function formatSampleQuantity({ type, volumeL, areaCm2 }) {
  if (volumeL) {
    return formatVolume(volumeL);
  }
  if (!areaCm2) {
    return null;
  }
  if (type === "dust-wipe") {
    return `${formatNumber(convertToSquareFeet(areaCm2), 3)} ft²`;
  }
  return `${formatNumber(areaCm2)} cm²`;
}
