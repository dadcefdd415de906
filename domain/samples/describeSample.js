import { formatDateTime } from "../../utils/format";
import { formatAreaName } from "../homogeneousAreas";
import { formatFlow, formatVolume } from "./measurements";
import { SAMPLE_PURPOSE_LABELS, SAMPLE_TYPE_LABELS, SURFACE_TYPE_LABELS } from "./types";

// Each function returns `{ label: displayText }`. The text of an empty field is falsy.

export function describeSample(sample, area) {
  return {
    "Sample ID": sample.sampleCode,
    Type: SAMPLE_TYPE_LABELS[sample.type],
    Purpose: SAMPLE_PURPOSE_LABELS[sample.purpose],
    "Homogeneous area": area && formatAreaName(area),
    Location: sample.locationDesc,
    Material: sample.material,
    Surface: SURFACE_TYPE_LABELS[sample.surfaceType],
    "Cassette serial number": sample.cassetteSerialNumber,
    Collected: sample.collectedAt && formatDateTime(sample.collectedAt),
    Notes: sample.notes,
  };
}

export function describePump({ flowLpm, postCalibrationFlowLpm, targetVolumeL, startAt, stopAt }) {
  return {
    "Flow rate": flowLpm && formatFlow(flowLpm),
    "Post-calibration flow": postCalibrationFlowLpm && formatFlow(postCalibrationFlowLpm),
    "Target volume": targetVolumeL && formatVolume(targetVolumeL),
    Start: startAt && formatDateTime(startAt),
    Stop: stopAt && formatDateTime(stopAt),
  };
}
