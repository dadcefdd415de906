import { joinParts } from "../../utils/format";
import { getShortSampleCode } from "../samples/codes";
import { formatSampleQuantity } from "../samples/measurements";
import { getSampleTitle, SURFACE_TYPE_LABELS } from "../samples/types";

/** "01 · Kitchen floor" */
export function formatLineTitle(line, inspectionNumber) {
  return joinParts([getShortSampleCode(line.sampleCode, inspectionNumber), getSampleTitle(line)]);
}

/** "HA-01 · Floor tile", "Sill · 0.5 ft²", "150 L" or "" */
export function formatLineDetails(line) {
  return joinParts([
    line.homogeneousAreaCode,
    line.material,
    SURFACE_TYPE_LABELS[line.surfaceType],
    formatSampleQuantity(line),
  ]);
}
