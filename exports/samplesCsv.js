import { format } from "date-fns/format";

import { DISPOSITION_LABELS } from "../domain/results/findings";
import { formatFindingValue, getFindingParts } from "../domain/results/formatFinding";
import { formatResultText } from "../domain/results/parseResultText";
import {
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../domain/samples/types";
import { buildCsv } from "./csv";
import { describeMissingResult } from "./sampleEntries";

/** Local time in the form that spreadsheets read as a date in every locale. */
function formatInstant(instant) {
  return instant ? format(new Date(instant), "yyyy-MM-dd HH:mm:ss") : null;
}

/** Only a measured value is a number, so that "<5" is never summed or charted as 5. */
function getResultCell(finding) {
  if (finding.qualifier === "measured") {
    return formatResultText(finding, ".");
  }
  const { valueText, unitText } = getFindingParts(finding);
  return unitText === finding.unit ? valueText : formatFindingValue(finding);
}

function getStatusCell(entry) {
  return entry.interpretation
    ? DISPOSITION_LABELS[entry.interpretation.result.disposition]
    : describeMissingResult(entry);
}

const SAMPLE_COLUMNS = {
  "Sample ID": ({ sample }) => sample.sampleCode,
  Type: ({ sample }) => SAMPLE_TYPE_LABELS[sample.type],
  Purpose: ({ sample }) => SAMPLE_PURPOSE_LABELS[sample.purpose],
  Location: ({ sample }) => sample.locationDesc,
  Material: ({ sample }) => sample.material,
  "Homogeneous area": ({ homogeneousArea }) => homogeneousArea?.code,
  Surface: ({ sample }) => SURFACE_TYPE_LABELS[sample.surfaceType],
  Collected: ({ sample }) => formatInstant(sample.collectedAt),
  "Flow (L/min)": ({ sample }) => sample.flowLpm,
  "Post-calibration flow (L/min)": ({ sample }) => sample.postCalibrationFlowLpm,
  Start: ({ sample }) => formatInstant(sample.startAt),
  Stop: ({ sample }) => formatInstant(sample.stopAt),
  "Volume (L)": ({ sample }) => sample.volumeL,
  "Area (cm²)": ({ sample }) => sample.areaCm2,
  Cassette: ({ sample }) => sample.cassetteSerialNumber,
  "Field notes": ({ sample }) => sample.notes,
  Order: ({ order }) => order?.number,
  Lab: ({ order }) => order?.labName,
  Analysis: ({ line }) => line?.analysisName,
  Status: getStatusCell,
  "Report revision": ({ interpretation }) => interpretation?.result.revision,
};

const FINDING_COLUMNS = {
  Layer: (finding) => finding?.layer,
  Analyte: (finding) => finding?.analyte,
  Result: (finding) => finding && getResultCell(finding),
  Unit: (finding) => finding?.unit,
};

const OUTCOME_COLUMNS = {
  "Reference limit": (interpretation) => interpretation?.limit?.text,
  Citation: (interpretation) => interpretation?.limit?.citation,
  "Sample outcome": (interpretation) => interpretation?.outcomeLabel,
  "Outcome note": (interpretation) => interpretation?.note,
  "Lab comment": (interpretation) => interpretation?.result.comment,
};

function getCells(columns, source) {
  return Object.values(columns).map((getCell) => getCell(source) ?? null);
}

function buildRows(entry) {
  const findings = entry.interpretation?.result.findings ?? [];
  const sampleCells = getCells(SAMPLE_COLUMNS, entry);
  const outcomeCells = getCells(OUTCOME_COLUMNS, entry.interpretation);
  return (findings.length > 0 ? findings : [null]).map((finding) =>
    sampleCells.concat(getCells(FINDING_COLUMNS, finding), outcomeCells),
  );
}

/** Returns CSV text with one row for each finding, or for each sample that has none. */
export function buildSamplesCsv(entries) {
  const header = Object.keys({ ...SAMPLE_COLUMNS, ...FINDING_COLUMNS, ...OUTCOME_COLUMNS });
  return buildCsv([header, ...entries.flatMap(buildRows)]);
}
