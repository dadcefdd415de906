import groupBy from "lodash/groupBy";

import { formatCount } from "../../utils/format";
import { getSamplingProgress } from "../homogeneousAreas";
import { isFieldBlank } from "../samples/types";
import { BULK_ASBESTOS_LIMIT } from "./referenceLimits";

const STATUS_DESCRIPTIONS = {
  containing: { label: "Asbestos-containing", tone: "danger" },
  assumed: { label: "Assumed asbestos-containing", tone: "danger" },
  negative: { label: "Negative", tone: "success" },
  undetermined: { label: "Undetermined", tone: "neutral" },
};
const TRACE_DESCRIPTION = { label: "Trace, 1% or less", tone: "warning" };

function getAreaStatus({ area, sampleCount, minimumCount, isComplete }, outcomes) {
  if (outcomes.includes("exceeds")) {
    return { status: "containing", note: null };
  }
  if (area.isAssumed) {
    return { status: "assumed", note: null };
  }
  if (!isComplete) {
    const note = `${sampleCount} of ${formatCount(minimumCount, "required sample")} collected.`;
    return { status: "undetermined", note };
  }
  const inconclusiveCount = outcomes.filter((outcome) => outcome !== "does_not_exceed").length;
  if (inconclusiveCount > 0) {
    const note = `No conclusive result for ${formatCount(inconclusiveCount, "sample")}.`;
    return { status: "undetermined", note };
  }
  return { status: "negative", note: null };
}

function rollUpArea(progress, interpretedSamples) {
  const { area, sampleCount, minimumCount } = progress;
  const outcomes = interpretedSamples.map((sample) => sample?.outcome);
  const { status, note } = getAreaStatus(progress, outcomes);
  const traceSamples = interpretedSamples.filter((sample) => sample?.isReportable);
  const hasTrace = traceSamples.length > 0;
  const traceNote =
    status === "containing" ? null : traceSamples.find((sample) => sample.note)?.note;
  return {
    area,
    sampleCount,
    minimumCount,
    status,
    hasTrace,
    ...(status === "negative" && hasTrace ? TRACE_DESCRIPTION : STATUS_DESCRIPTIONS[status]),
    note: [note, traceNote].filter(Boolean).join(" ") || null,
  };
}

/**
 * Classifies each homogeneous area under 40 CFR 763.87. `samples` are all that the inspection
 * collected, ordered or not; `interpretedSamples` cover all of its orders (interpretPostedOrders).
 *
 * @returns {{ area: object, status: "containing"|"assumed"|"negative"|"undetermined",
 *   label: string, tone: string, hasTrace: boolean, note: string|null, sampleCount: number,
 *   minimumCount: number }[]} In area code order.
 */
export function rollUpAreas({ homogeneousAreas, samples, interpretedSamples }) {
  const interpretedSamplesById = new Map(
    interpretedSamples
      .filter((sample) => sample.limit === BULK_ASBESTOS_LIMIT)
      .map((sample) => [sample.line.sampleId, sample]),
  );
  const samplesByAreaId = groupBy(
    samples.filter((sample) => !isFieldBlank(sample)),
    "homogeneousAreaId",
  );
  return getSamplingProgress(homogeneousAreas, samples).map((progress) => {
    const areaSamples = samplesByAreaId[progress.area.id] ?? [];
    return rollUpArea(
      progress,
      areaSamples.map(({ id }) => interpretedSamplesById.get(id)),
    );
  });
}
