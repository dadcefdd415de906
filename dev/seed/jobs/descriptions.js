import zipObject from "lodash/zipObject";

import { createFinding } from "../../../domain/results/findings";

// A job describes one inspection. Each of its samples has the fields of a sample row and these:
//   analysisCode       the analysis that the job's orders request
//   durationMinutes    how long the pump ran; without it, a sample with a flow has a running pump
//   areaCode           the code of its homogeneous area
//   findings, disposition, amendedFindings, condition    what the lab reports

export function describeAirSample(locationDesc, flowLpm, durationMinutes, fields) {
  return { type: "air", locationDesc, flowLpm, durationMinutes, ...fields };
}

export function describeFieldBlank(type, fields) {
  return { type, purpose: "field_blank", ...fields };
}

export function describeWipe(locationDesc, surfaceType, [length, width], findings) {
  const dimensions = { length, width, dimensionUnit: "in" };
  const sample = { type: "dust-wipe", locationDesc, surfaceType, ...dimensions };
  return { ...sample, analysisCode: "PB-WIPE", findings };
}

export function buildMeasurement(value, unit, fields) {
  return createFinding({ qualifier: "measured", value, unit, ...fields });
}

export function buildDetectionLimit(value, unit) {
  return createFinding({ qualifier: "below_detection_limit", value, unit });
}

/** Converts rows of values, in the order of `keys`, to the answer of a repeating section. */
export function buildRepeatingRows(keys, valueRows) {
  return valueRows.map((values, index) => ({
    rowId: `row-${index + 1}`,
    ...zipObject(keys, values),
  }));
}
