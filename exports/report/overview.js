import { summarizeSamples } from "../../domain/results/summarizeSamples";
import { formatCount } from "../../utils/format";
import { getInterpretations } from "../sampleEntries";

function describeCount(count, singularPhrase, pluralPhrase) {
  return count > 0 && `${formatCount(count, singularPhrase, pluralPhrase)}.`;
}

function summarizeResults(entries) {
  const interpretations = getInterpretations(entries);
  if (interpretations.length === 0) {
    return null;
  }
  const { tone, text } = summarizeSamples(interpretations);
  const isPartial = interpretations.length < entries.length;
  return {
    // Lab results omit assumed materials and field readings, so they never show as an overall pass.
    tone: tone === "success" ? "info" : tone,
    text: isPartial ? `Results so far: ${text}` : text,
  };
}

function getStageLabel(isDraft, hasOutstandingResults) {
  if (isDraft) {
    return "Draft";
  }
  return hasOutstandingResults ? "Preliminary" : null;
}

/**
 * Returns the report's leading fields: `stageLabel` (null for a finished report), `notices`
 * about what the report lacks, and the `summary` of the results (null without any).
 */
export function describeOverview({ inspection, template, entries, missingPhotoCount = 0 }) {
  const isDraft = inspection.status === "draft";
  const awaitedCount = entries.filter((entry) => entry.order && !entry.interpretation).length;
  const unorderedCount = entries.filter((entry) => !entry.order).length;
  const notices = [
    isDraft && "This is a draft. The inspection has not been completed.",
    describeCount(awaitedCount, "sample is awaiting results", "samples are awaiting results"),
    describeCount(unorderedCount, "sample was not sent to a lab", "samples were not sent to a lab"),
    !template && "The field observations are missing because their form is not downloaded.",
    describeCount(missingPhotoCount, "photo is missing", "photos are missing"),
  ];
  return {
    stageLabel: getStageLabel(isDraft, awaitedCount > 0),
    notices: notices.filter(Boolean),
    summary: summarizeResults(entries),
  };
}
