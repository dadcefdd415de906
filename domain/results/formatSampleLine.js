import { joinParts } from "../../utils/format";
import { getShortSampleCode } from "../samples/codes";
import { formatSampleQuantity } from "../samples/measurements";
import { getSampleTitle } from "../samples/types";

/** "01 · Kitchen floor" */
export function formatLineTitle(line, inspectionNumber) {
  return joinParts([getShortSampleCode(line.sampleCode, inspectionNumber), getSampleTitle(line)]);
}

/** "HA-01 · Floor tile", "150 L" or "" */
export function formatLineDetails(line) {
  return joinParts([line.homogeneousAreaCode, line.material, formatSampleQuantity(line)]);
}
