import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import {
  AREA_CONDITION_LABELS,
  formatAreaQuantity,
  formatSamplingProgress,
  MATERIAL_CLASS_LABELS,
} from "../../domain/homogeneousAreas";
import { describeAnswers } from "../../domain/forms/describeAnswers";
import { ORDER_STATUS_LABELS, SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { formatAddressInline } from "../../domain/orders/shippingLabel";
import { isOrderActive } from "../../domain/orders/status";
import { rollUpAreas } from "../../domain/results/areaRollup";
import { isDetection } from "../../domain/results/findings";
import { formatFinding, formatResultLines } from "../../domain/results/formatFinding";
import { compareSpores, SPORE_UNIT } from "../../domain/results/sporeComparison";
import {
  calculateFlowDrift,
  formatPumpRun,
  formatSampleQuantity,
} from "../../domain/samples/measurements";
import {
  getSampleTitle,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { hasExcessiveDrift } from "../../domain/samples/warnings";
import { formatDate, formatDateTime, formatNumber, joinParts } from "../../utils/format";
import { describeMissingResult, getInterpretations } from "../sampleEntries";

const ITEMS_PER_ROW = 2;

function describeFormSection({ title, items, table }) {
  const [paragraphs, facts] = partition(items, "isMultiline");
  return {
    title,
    factRows: chunk(facts, ITEMS_PER_ROW).map((rowFacts) => ({ facts: rowFacts })),
    paragraphs,
    table: table && { columns: table.columns, rows: table.rows.map((cells) => ({ cells })) },
  };
}

/** The form's own Summary section holds the inspector's conclusions, which lead the report. */
export function describeForm(template, answers) {
  const sections = template ? describeAnswers(template, answers).map(describeFormSection) : [];
  const [conclusions, observations] = partition(sections, { title: "Summary" });
  return { conclusions, observations };
}

function listDetections(entries) {
  const findings = getInterpretations(entries).flatMap(({ result }) => result.findings);
  return uniq(findings.filter(isDetection).map(formatFinding));
}

export function describeAreas(homogeneousAreas, entries) {
  const entriesByAreaId = groupBy(entries, "homogeneousArea.id");
  const rollups = rollUpAreas({
    homogeneousAreas,
    samples: entries.map((entry) => entry.sample),
    interpretedSamples: getInterpretations(entries),
  });
  return rollups.map((rollup) => ({
    ...rollup,
    classText: MATERIAL_CLASS_LABELS[rollup.area.materialClass],
    conditionText: joinParts([
      rollup.area.isFriable ? "Friable" : "Non-friable",
      AREA_CONDITION_LABELS[rollup.area.condition],
    ]),
    quantityText: formatAreaQuantity(rollup.area) ?? "—",
    detections: listDetections(entriesByAreaId[rollup.area.id] ?? []),
    progressText: formatSamplingProgress(rollup),
  }));
}

/** Returns the warnings about a sample's receipt condition and flow drift. */
function listSampleCautions({ sample, order }) {
  const condition = order?.sampleConditions[sample.id];
  return [
    condition && `On receipt: ${SAMPLE_CONDITION_LABELS[condition].toLowerCase()}`,
    hasExcessiveDrift(sample) && `Flow drifted ${formatNumber(calculateFlowDrift(sample))}%`,
  ].filter(Boolean);
}

function describeSample(entry, footnotes) {
  const { sample, homogeneousArea, line, interpretation } = entry;
  const hasNotablePurpose = sample.purpose !== "routine" && Boolean(sample.locationDesc);
  return {
    sampleCode: sample.sampleCode,
    typeText: joinParts([SAMPLE_TYPE_LABELS[sample.type], formatSampleQuantity(sample)]),
    pumpRunText: sample.stopAt ? formatPumpRun(sample) : null,
    location: getSampleTitle(sample),
    description: joinParts([
      homogeneousArea?.code,
      sample.material,
      SURFACE_TYPE_LABELS[sample.surfaceType],
      hasNotablePurpose && SAMPLE_PURPOSE_LABELS[sample.purpose],
    ]),
    analysisName: line?.analysisName ?? null,
    resultLines: interpretation ? formatResultLines(interpretation.result) : ["—"],
    cautions: listSampleCautions(entry),
    comment: interpretation?.result.comment ?? null,
    limit: interpretation?.limit ?? null,
    outcomeLabel: interpretation?.outcomeLabel ?? describeMissingResult(entry),
    tone: interpretation?.tone ?? "neutral",
    footnoteNumber: interpretation?.note ? footnotes.indexOf(interpretation.note) + 1 : null,
  };
}

/** A note that qualifies several outcomes is printed once, as a numbered footnote. */
export function describeSamples(entries) {
  const notes = getInterpretations(entries).map((interpretation) => interpretation.note);
  const footnotes = uniq(notes.filter(Boolean));
  const sampleRows = entries.map((entry) => describeSample(entry, footnotes));
  return { sampleRows, footnotes, hasLimits: sampleRows.some((row) => row.limit !== null) };
}

function describeOutdoorReference(outdoorSampleCount) {
  if (outdoorSampleCount === 0) {
    return "No outdoor reference result";
  }
  return outdoorSampleCount === 1 ? "Outdoor" : `Outdoor, mean of ${outdoorSampleCount} samples`;
}

export function describeSporeChart(entries) {
  const comparison = compareSpores(getInterpretations(entries));
  if (comparison === null) {
    return null;
  }
  const describeBar = (count) =>
    count && { text: count.text, fraction: (count.value / comparison.maxValue).toFixed(4) };
  return {
    unit: SPORE_UNIT,
    outdoorLegend: describeOutdoorReference(comparison.outdoorSampleCount),
    traps: comparison.indoorSamples.map(({ line, result, getTaxa }) => ({
      title: joinParts([line.sampleCode, getSampleTitle(line)]),
      resultText: formatResultLines(result).join("; "),
      taxa: getTaxa().map(({ taxon, indoor, outdoor }) => ({
        taxon,
        indoor: describeBar(indoor),
        outdoor: describeBar(outdoor),
      })),
    })),
  };
}

export function describeOrders(orders) {
  return sortBy(orders.filter(isOrderActive), "createdAt").map((order) => {
    const report = order.reports.find(({ revision }) => revision === order.revision);
    return {
      number: order.number,
      labName: order.labName,
      labAddress: formatAddressInline(order.labAddress),
      sampleCount: order.sampleLines.length,
      receivedText: order.receivedAt ? formatDate(order.receivedAt) : "—",
      reportText: report ? formatDate(report.postedAt) : ORDER_STATUS_LABELS[order.status],
      amendmentText: report?.amendmentReason
        ? `Revision ${report.revision}: ${report.amendmentReason}`
        : null,
    };
  });
}

export function describePhotoRows(photos, imagesByPhotoId, entries) {
  const samplesById = new Map(entries.map(({ sample }) => [sample.id, sample]));
  const figures = photos.map((photo, index) => {
    const sample = samplesById.get(photo.sampleId);
    return {
      number: index + 1,
      imageBase64: imagesByPhotoId.get(photo.id) ?? null,
      caption: photo.caption || joinParts([sample?.locationDesc, sample?.material]),
      detail: joinParts([formatDateTime(photo.takenAt), sample && `Sample ${sample.sampleCode}`]),
    };
  });
  return chunk(figures, ITEMS_PER_ROW).map((rowFigures) => ({ figures: rowFigures }));
}
