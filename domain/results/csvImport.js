import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { normalizeSampleCode } from "../samples/codes";
import { getSampleTitle } from "../samples/types";
import { combineFindings } from "./combineFindings";
import { CSV_COLUMN_TITLES } from "./csvTable";
import { createFinding, DISPOSITION_LABELS } from "./findings";
import { getSuggestedUnit } from "./units";
import { getReportSizeError } from "./validateResults";

/** Returns the cells of the file that a lab fills in: a header and one row per sample. */
export function buildStarterRows(order) {
  const header = [...Object.values(CSV_COLUMN_TITLES), "Location", "Material", "Analysis"];
  const rows = order.sampleLines.map((line) => {
    const condition = order.sampleConditions[line.sampleId];
    const unit = getSuggestedUnit(line);
    const resultCells = [DISPOSITION_LABELS[condition] ?? null, unit, null, null, null];
    return [
      line.sampleCode,
      ...resultCells,
      getSampleTitle(line),
      line.material,
      line.analysisName,
    ];
  });
  return [header, ...rows];
}

// The export puts an apostrophe before a code that resembles a formula, and a spreadsheet drops
// the leading zeros of a numeric one.
function getSpreadsheetCode(code) {
  return normalizeSampleCode(code).replace(/^'|^0+(?=[1-9]\d*$)/, "");
}

/** Returns `findLine(sampleCode)`. A code that could mean two lines matches neither. */
function createLineFinder(sampleLines) {
  const linesByCode = new Map();
  const linesBySpreadsheetCode = new Map();
  for (const line of sampleLines) {
    const spreadsheetCode = getSpreadsheetCode(line.sampleCode);
    linesByCode.set(normalizeSampleCode(line.sampleCode), line);
    linesBySpreadsheetCode.set(
      spreadsheetCode,
      linesBySpreadsheetCode.has(spreadsheetCode) ? null : line,
    );
  }
  return (code) =>
    linesByCode.get(normalizeSampleCode(code)) ??
    linesBySpreadsheetCode.get(getSpreadsheetCode(code));
}

function groupRowsByLine(rows, order, findLine) {
  const rowsByLine = new Map(order.sampleLines.map((line) => [line, []]));
  const unmatchedRows = [];
  for (const row of rows) {
    const targetRows = rowsByLine.get(findLine(row.sampleCode)) ?? unmatchedRows;
    targetRows.push(row);
  }
  return { rowsByLine, unmatchedRows };
}

function combineRows(line, rows) {
  const parsedResults = rows.map((row) => ({
    disposition: row.disposition,
    finding: createFinding(row),
  }));
  const comments = uniq(rows.map((row) => row.comment).filter(Boolean));
  return combineFindings(line, parsedResults, comments.join("\n") || null);
}

/**
 * Matches the output of `parseResultsCsv` to the lines of `order`. A sample with any invalid row
 * is omitted entirely, because its remaining layers alone could be interpreted as negative.
 *
 * @returns {{ matches: { line: object, result: object }[], errors: object[],
 *   unmatchedRows: object[], missingLines: object[] }} `missingLines` have no result in the file.
 */
export function matchCsvRows(parsedCsv, order) {
  const findLine = createLineFinder(order.sampleLines);
  const errors = parsedCsv.errors.filter((error) => !(error.isBlank && findLine(error.sampleCode)));
  const invalidLines = new Set(errors.map((error) => findLine(error.sampleCode ?? "")));
  const { rowsByLine, unmatchedRows } = groupRowsByLine(parsedCsv.rows, order, findLine);

  const matches = [];
  const missingLines = [];
  for (const [line, rows] of rowsByLine) {
    if (invalidLines.has(line)) {
      continue;
    }
    if (rows.length === 0) {
      missingLines.push(line);
      continue;
    }
    const { result, error } = combineRows(line, rows);
    if (error) {
      errors.push({ rowNumber: rows[0].rowNumber, sampleCode: line.sampleCode, message: error });
    } else {
      matches.push({ line, result });
    }
  }

  const sizeError = getReportSizeError(matches.map(({ result }) => result));
  if (sizeError) {
    const fileError = { rowNumber: null, sampleCode: null, message: sizeError };
    return { matches: [], errors: [fileError], unmatchedRows: [], missingLines: [] };
  }
  return { matches, errors: sortBy(errors, "rowNumber"), unmatchedRows, missingLines };
}
