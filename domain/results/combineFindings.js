import { getNameKey } from "./analytes";
import { applyTraceConvention, createFinding } from "./findings";
import { formatFindingName, formatResultLines } from "./formatFinding";
import { RATING_UNIT } from "./units";
import { getResultError } from "./validateResults";

// A layer that was not analyzed stays in the result as text. Text is never compared with a limit,
// so the sample's other layers cannot make it negative.
function buildUnanalyzedFinding({ disposition, finding }) {
  const [rating] = formatResultLines({ disposition });
  return createFinding({ ...finding, qualifier: "rating", unit: RATING_UNIT, rating });
}

function getDuplicateError(findings) {
  const usedKeys = new Set();
  for (const finding of findings) {
    const key = [getNameKey(finding.layer), getNameKey(finding.analyte), finding.unit].join("\n");
    if (usedKeys.has(key)) {
      const name = formatFindingName(finding) || "This sample";
      return `${name} has two results. Give each its own layer or analyte`;
    }
    usedKeys.add(key);
  }
  return null;
}

/**
 * Combines the outputs of `parseResultText` for one sample line. Returns `{ result }` in the shape
 * that `postOrderResults` takes, or `{ error }`.
 */
export function combineFindings(line, parsedResults, comment) {
  const { sampleId, method } = line;
  const { disposition } = parsedResults[0];
  const isUnanalyzed =
    disposition !== "analyzed" &&
    parsedResults.every((parsed) => parsed.disposition === disposition);
  const findings = parsedResults.map((parsed) =>
    parsed.disposition === "analyzed"
      ? applyTraceConvention(parsed.finding, method)
      : buildUnanalyzedFinding(parsed),
  );
  const result = isUnanalyzed
    ? { sampleId, disposition, comment, findings: [] }
    : { sampleId, disposition: "analyzed", comment, findings };
  const error = getResultError(result) ?? getDuplicateError(result.findings);
  return error ? { error } : { result };
}
