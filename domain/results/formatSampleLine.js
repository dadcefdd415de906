import { joinParts } from "../../utils/format";
import { getShortSampleCode } from "../samples/codes";
import { formatSampleQuantity } from "../samples/measurements";
import { getSampleTitle } from "../samples/types";

/** "01 · Kitchen floor" */
export function formatLineTitle(line, inspectionNumber) {
  return joinParts([getShortSampleCode(line.sampleCode, inspectionNumber), getSampleTitle(line)]);
}

/** "PLM · HA-01 · Floor tile" or "Spore trap · 150 L" */
export function formatLineDetails(line) {
  return joinParts([
    line.analysisName,
    line.homogeneousAreaCode,
    line.material,
    formatSampleQuantity(line),
  ]);
}
