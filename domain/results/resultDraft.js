import { isReportPosted } from "../orders/transitions";
import { trimToNull } from "../validation";
import { combineFindings } from "./combineFindings";
import { isAsbestosPositive } from "./intervals";
import { formatResultText, parseResultText } from "./parseResultText";
import { RATING_UNIT } from "./units";
import { getPositiveStopError } from "./validateResults";

/**
 * @typedef {object} ResultEntry What has been typed for one sample.
 * @property {string} disposition `inputs` are preserved, but ignored, unless it is "analyzed".
 * @property {string} comment
 * @property {{ text: string, unit: string, analyte: string, layer: string }[]} inputs At least one.
 */

/**
 * @typedef {object} ResultDraft
 * @property {number} baseRevision The order's revision that the draft was prepared against.
 * @property {string} decimalSeparator Stored, so that a change of locale cannot alter a value.
 * @property {Object<string, ResultEntry>} entries By sample ID.
 * @property {{ resultFileKey: string, fileName: string, byteCount: number }|null} reportFile
 * @property {string} amendmentReason
 * @property {string|null} commandId Set on posting. The draft is stored until the server accepts it.
 */

const NO_REPORT_FILE = { resultFileKey: null, fileName: null, byteCount: null };

export function createFindingInput(fields) {
  return { text: "", unit: "", analyte: "", layer: "", ...fields };
}

/** Returns the ResultEntry that reads back as `result`. */
export function createEntry(line, { disposition, comment, findings }, decimalSeparator) {
  const defaultUnit = line.defaultUnit ?? "";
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
export function createResultDraft({ order, currentResults, decimalSeparator }) {
  const resultsBySampleId = new Map(currentResults.map((result) => [result.sampleId, result]));
  const entries = {};
  for (const line of order.sampleLines) {
    const disposition = order.sampleConditions[line.sampleId] ?? "analyzed";
    const result = resultsBySampleId.get(line.sampleId) ?? { disposition, findings: [] };
    entries[line.sampleId] = createEntry(line, result, decimalSeparator);
  }
  return {
    baseRevision: order.revision,
    decimalSeparator,
    entries,
    reportFile: null,
    amendmentReason: "",
    commandId: null,
  };
}

export function isDraftPosted(draft, order) {
  return draft.commandId !== null && isReportPosted(order, draft.commandId);
}

/** Returns whether another report was posted after `draft` was started. */
export function isDraftStale(draft, order) {
  return draft.baseRevision < order.revision;
}

function isInputBlank({ text, analyte, layer }) {
  return `${text}${analyte}${layer}`.trim() === "";
}

function parseEntry(line, entry, decimalSeparator) {
  const comment = trimToNull(entry.comment);
  if (entry.disposition !== "analyzed") {
    return combineFindings(line, [{ disposition: entry.disposition }], comment);
  }
  const parsedInputs = entry.inputs.map((input) =>
    isInputBlank(input) ? null : parseResultText(input, decimalSeparator),
  );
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

// Entries are immutable, so a keystroke parses only the entry that it replaced.
const evaluationsByEntry = new WeakMap();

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

function fillPositiveStop(evaluation) {
  const { line, entry } = evaluation;
  const { result = null, error = null } = parseEntry(line, {
    ...entry,
    disposition: "positive_stop",
  });
  return { ...evaluation, result, error };
}

/**
 * Parses every entry. On a positive-stop order, a blank entry that follows a positive in its
 * homogeneous area counts as a positive stop for as long as that positive stands.
 *
 * @returns {{ line: object, entry: ResultEntry, result: object|null, error: string|null,
 *   inputErrors: (string|null)[], isBlank: boolean }[]} One evaluation per sample line.
 */
export function evaluateDraft(draft, order) {
  const evaluations = order.sampleLines.map((line) =>
    evaluateEntry(line, draft.entries[line.sampleId], draft.decimalSeparator),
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
  // A queued report that was later rejected can leave `baseRevision` ahead of the order.
  const expectedRevision = Math.min(draft.baseRevision, order.revision);
  return {
    orderId: order.id,
    commandId: draft.commandId,
    expectedRevision,
    amendmentReason: expectedRevision > 0 ? trimToNull(draft.amendmentReason) : null,
    ...(draft.reportFile ?? NO_REPORT_FILE),
    results: evaluateDraft(draft, order).flatMap(({ result }) => result ?? []),
  };
}
