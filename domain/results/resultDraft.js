import { trimToNull } from "../validation";
import { combineFindings } from "./combineFindings";
import { createFindingInput } from "./findingInputs";
import { isAsbestosPositive } from "./intervals";
import { formatResultText, parseResultText } from "./parseResultText";
import { getSuggestedUnit, RATING_UNIT } from "./units";
import { getPositiveStopError } from "./validateResults";

/**
 * @typedef {object} ResultEntry What has been typed for one sample.
 * @property {string} disposition `inputs` are preserved, but ignored, unless it is "analyzed".
 * @property {string} comment
 * @property {{ text: string, unit: string, analyte: string, layer: string }[]} inputs At least one.
 */

/**
 * @typedef {object} ResultDraft
 * @property {string} commandId Identifies the report that the draft becomes.
 * @property {string|null} baseCommandId Identifies the report that was current when it began.
 * @property {string} decimalSeparator Stored, so that a change of locale cannot alter a value.
 * @property {Object<string, ResultEntry>} entries By sample ID.
 * @property {{ resultFileKey: string, fileName: string, byteCount: number }|null} reportFile
 * @property {string} amendmentReason
 */

const NO_REPORT_FILE = { resultFileKey: null, fileName: null, byteCount: null };

/** Returns the ResultEntry that reads back as `result`. */
function createEntry(line, { disposition, comment, findings }, decimalSeparator) {
  const defaultUnit = getSuggestedUnit(line) ?? "";
  const inputs = findings.map((finding) => ({
    text: formatResultText(finding, decimalSeparator),
    unit: finding.qualifier === "rating" ? RATING_UNIT : (finding.unit ?? defaultUnit),
    analyte: finding.analyte ?? "",
    layer: finding.layer ?? "",
  }));
  return {
    disposition,
    comment: comment ?? "",
    inputs: inputs.length > 0 ? inputs : [createFindingInput({ unit: defaultUnit })],
  };
}

/** Starts from the order's current results or, before the first report, from its receipt. */
export function createResultDraft({ order, currentResults, decimalSeparator, commandId }) {
  const resultsBySampleId = new Map(currentResults.map((result) => [result.sampleId, result]));
  const entries = {};
  for (const line of order.sampleLines) {
    const disposition = order.sampleConditions[line.sampleId] ?? "analyzed";
    const result = resultsBySampleId.get(line.sampleId) ?? { disposition, findings: [] };
    entries[line.sampleId] = createEntry(line, result, decimalSeparator);
  }
  return {
    commandId,
    baseCommandId: order.reports.at(-1)?.commandId ?? null,
    decimalSeparator,
    entries,
    reportFile: null,
    amendmentReason: "",
  };
}

/** Returns whether another report was posted after `draft` was started. */
export function isDraftStale(draft, order) {
  const knownCommandIds = [draft.baseCommandId, draft.commandId];
  return order.revision > 0 && !knownCommandIds.includes(order.reports.at(-1).commandId);
}

/** Returns whether an evaluation has one value, rather than several findings or a positive stop. */
export function hasSingleValue({ entry, result, isBlank }) {
  const isFilledStop = isBlank && result !== null;
  return entry.disposition === "analyzed" && entry.inputs.length === 1 && !isFilledStop;
}

function isInputBlank({ text, analyte, layer }) {
  return `${text}${analyte}${layer}`.trim() === "";
}

// Entries and inputs are immutable, so a keystroke parses only the ones that it replaced.
const parsedInputsByInput = new WeakMap();
const evaluationsByEntry = new WeakMap();
const stoppedEvaluationsByEntry = new WeakMap();

function parseInput(input, decimalSeparator) {
  if (!parsedInputsByInput.has(input)) {
    const parsedInput = isInputBlank(input) ? null : parseResultText(input, decimalSeparator);
    parsedInputsByInput.set(input, parsedInput);
  }
  return parsedInputsByInput.get(input);
}

function parseEntry(line, entry, decimalSeparator) {
  const comment = trimToNull(entry.comment);
  if (entry.disposition !== "analyzed") {
    return combineFindings(line, [{ disposition: entry.disposition }], comment);
  }
  const parsedInputs = entry.inputs.map((input) => parseInput(input, decimalSeparator));
  const inputErrors = parsedInputs.map((parsedInput) => parsedInput?.error ?? null);
  if (inputErrors.some(Boolean)) {
    return { error: inputErrors.find(Boolean), inputErrors };
  }
  const parsedResults = parsedInputs.filter(Boolean);
  if (parsedResults.length === 0) {
    return { error: "Enter a result", isBlank: true };
  }
  return combineFindings(line, parsedResults, comment);
}

function evaluateEntry(line, entry, decimalSeparator) {
  if (!evaluationsByEntry.has(entry)) {
    const {
      result = null,
      error = null,
      inputErrors = [],
      isBlank = false,
    } = parseEntry(line, entry, decimalSeparator);
    const isPositive = result !== null && isAsbestosPositive(result.findings, line);
    evaluationsByEntry.set(entry, { line, entry, result, error, inputErrors, isBlank, isPositive });
  }
  return evaluationsByEntry.get(entry);
}

function fillPositiveStop({ line, entry }) {
  if (!stoppedEvaluationsByEntry.has(entry)) {
    const evaluation = evaluateEntry(line, { ...entry, disposition: "positive_stop" });
    stoppedEvaluationsByEntry.set(entry, { ...evaluation, entry, isBlank: true });
  }
  return stoppedEvaluationsByEntry.get(entry);
}

/**
 * Parses every entry. On a positive-stop order, a blank entry that follows a positive in its
 * homogeneous area counts as a positive stop while that entry is positive.
 *
 * @returns {{ line: object, entry: ResultEntry, result: object|null, error: string|null,
 *   inputErrors: (string|null)[], isBlank: boolean }[]} One evaluation per sample line.
 */
export function evaluateDraft({ entries, decimalSeparator }, order) {
  const evaluations = order.sampleLines.map((line) =>
    evaluateEntry(line, entries[line.sampleId], decimalSeparator),
  );
  const positiveAreaIds = new Set(
    evaluations.filter(({ isPositive }) => isPositive).map(({ line }) => line.homogeneousAreaId),
  );
  const stoppedAreaIds = new Set();
  return evaluations.map((evaluation) => {
    const { line, result, isBlank, isPositive } = evaluation;
    if (isPositive && order.isPositiveStop && line.homogeneousAreaId) {
      stoppedAreaIds.add(line.homogeneousAreaId);
    }
    if (isBlank && stoppedAreaIds.has(line.homogeneousAreaId)) {
      return fillPositiveStop(evaluation);
    }
    const error =
      result?.disposition === "positive_stop" && getPositiveStopError(order, line, positiveAreaIds);
    return error ? { ...evaluation, result: null, error } : evaluation;
  });
}

/** Returns the `postOrderResults` payload. Invalid entries are omitted, so validation names them. */
export function buildPostPayload(draft, order) {
  return {
    orderId: order.id,
    commandId: draft.commandId,
    expectedRevision: order.revision,
    amendmentReason: order.revision > 0 ? trimToNull(draft.amendmentReason) : null,
    ...(draft.reportFile ?? NO_REPORT_FILE),
    results: evaluateDraft(draft, order).flatMap(({ result }) => result ?? []),
  };
}

/** Returns the draft for which `buildPostPayload` returned `payload`. */
export function restorePostedDraft(payload, order, decimalSeparator) {
  const { commandId, expectedRevision, results, resultFileKey, fileName, byteCount } = payload;
  return {
    ...createResultDraft({ order, currentResults: results, decimalSeparator, commandId }),
    baseCommandId: order.reports[expectedRevision - 1]?.commandId ?? null,
    reportFile: resultFileKey === null ? null : { resultFileKey, fileName, byteCount },
    amendmentReason: payload.amendmentReason ?? "",
  };
}

/**
 * Returns the entries of `draft` with those of `matches`, from `matchCsvRows`, replaced. An entry
 * keeps its comment when the imported result has none.
 */
export function mergeImportedResults(draft, matches) {
  const entries = { ...draft.entries };
  for (const { line, result } of matches) {
    const comment = result.comment ?? entries[line.sampleId].comment;
    entries[line.sampleId] = createEntry(line, { ...result, comment }, draft.decimalSeparator);
  }
  return entries;
}
