import lowerFirst from "lodash/lowerFirst";

import { getFieldStates } from "../../domain/forms/fieldStates";
import { isPositiveXrfReading } from "../../domain/forms/xrfReadings";
import { formatResultLines } from "../../domain/results/formatFinding";
import { getSampleTitle, SURFACE_TYPE_LABELS } from "../../domain/samples/types";
import { formatCount } from "../../utils/format";

// Answers of the built-in templates that matter whatever the lab finds.
const ADVERSE_ANSWERS = [
  { key: "visualCheckPassed", value: false, text: "The visual check did not pass." },
  { key: "aggressiveSampling", value: false, text: "Aggressive sampling was not used." },
  { key: "containmentIntact", value: false, text: "The containment was not intact." },
  { key: "cleanAndDry", value: false, text: "The work area was not clean and dry." },
  { key: "visibleGrowth", value: true, text: "Visible growth was found." },
  { key: "deterioratedPaint", value: true, text: "Deteriorated paint was found." },
  { key: "inaccessibleAreas", value: true, text: "Some areas could not be accessed." },
];

function describeXrfReadings(states) {
  const rows = states.get("xrfReadings")?.rows ?? [];
  const positiveCount = rows.filter(isPositiveXrfReading).length;
  if (positiveCount === 0) {
    return [];
  }
  const readingsText = `${positiveCount} of ${formatCount(rows.length, "XRF reading")}`;
  return [`${readingsText} showed lead-based paint, 1.0 mg/cm² or more (40 CFR 745.227(h)).`];
}

function listFieldHighlights(template, answers) {
  if (!template) {
    return [];
  }
  const states = getFieldStates(template, answers);
  const matches = ADVERSE_ANSWERS.filter(({ key, value }) => states.get(key)?.value === value);
  return [...matches.map(({ text }) => text), ...describeXrfReadings(states)];
}

function listAreaHighlights(areas, entries) {
  const hasResults = entries.some((entry) => entry.interpretation);
  return areas
    .filter(({ status, hasTrace }) =>
      hasResults ? status !== "negative" || hasTrace : status === "assumed",
    )
    .map(({ area, label, note }) =>
      [`${area.description} (${area.code}): ${lowerFirst(label)}.`, note].filter(Boolean).join(" "),
    );
}

function isNotable({ outcome, isReportable, result }) {
  const isUnanalyzed = result.disposition !== "analyzed";
  return outcome === "exceeds" || outcome === "indeterminate" || isReportable || isUnanalyzed;
}

/** Appends the surface to the title, unless the title already ends with it. */
function formatSampleSubject(sample) {
  const title = getSampleTitle(sample);
  const surface = sample.surfaceType !== "other" && SURFACE_TYPE_LABELS[sample.surfaceType];
  if (!surface || title.toLowerCase().endsWith(surface.toLowerCase())) {
    return title;
  }
  return `${title}, ${lowerFirst(surface)}`;
}

function describeSampleHighlight({ sample, interpretation }) {
  const { result, limit, outcome, outcomeLabel, note } = interpretation;
  const sentences = [
    `${formatSampleSubject(sample)} (${sample.sampleCode}): ${formatResultLines(result).join("; ")}.`,
    outcome !== "not_applicable" && `${limit.text}: ${lowerFirst(outcomeLabel)}.`,
    note,
  ];
  return sentences.filter(Boolean).join(" ");
}

/**
 * Returns a sentence for each item that the summary must list: adverse answers,
 * areas that are not plainly negative, and notable results of samples outside any area.
 */
export function listHighlights({ template, answers, areas, entries }) {
  const notableEntries = entries.filter(
    ({ interpretation, homogeneousArea }) =>
      interpretation && isNotable(interpretation) && !homogeneousArea,
  );
  return [
    ...listAreaHighlights(areas, entries),
    ...notableEntries.map(describeSampleHighlight),
    ...listFieldHighlights(template, answers),
  ];
}
