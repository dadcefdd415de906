import { strToU8 } from "fflate";
import truncate from "lodash/truncate";

import { formatByteCount, joinParts } from "../../utils/format";
import { MAX_RESULTS_CSV_BYTES } from "../limits";
import { parseDecimal } from "../numbers";
import { applyFlag } from "./csvFlags";
import { readCsvTable } from "./csvTable";
import { parseResultText } from "./parseResultText";
import { normalizeUnit, RATING_UNIT } from "./units";

// A tab or a bar is used with either decimal separator.
const DECIMAL_SEPARATORS_BY_DELIMITER = { ",": ".", ";": "," };

/** Returns the message for a CSV file of `byteCount` bytes that is too large, or null. */
export function getCsvSizeError(byteCount) {
  const maxSize = formatByteCount(MAX_RESULTS_CSV_BYTES);
  return byteCount > MAX_RESULTS_CSV_BYTES ? `This file is larger than ${maxSize}` : null;
}

/** Returns the decimal separator that `text` proves: "," for "1,5", none for "1,500" or "15". */
function inferDecimalSeparator({ text, unit }) {
  const digits = /[\d.,]+/.exec(text)?.[0] ?? "";
  const separators = digits.replace(/\d/g, "");
  if (
    separators === "" ||
    parseDecimal(digits, null).error ||
    normalizeUnit(unit) === RATING_UNIT
  ) {
    return null;
  }
  const lastSeparator = separators[separators.length - 1];
  const isGroupSeparator = separators.length > 1 && separators[0] === lastSeparator;
  if (isGroupSeparator) {
    return lastSeparator === "," ? "." : ",";
  }
  return lastSeparator;
}

/** Returns null unless the delimiter and the values agree on exactly one decimal separator. */
function findDecimalSeparator({ delimiter, records }) {
  const evidence = [
    DECIMAL_SEPARATORS_BY_DELIMITER[delimiter],
    ...records.map(inferDecimalSeparator),
  ];
  const separators = [...new Set(evidence.filter(Boolean))];
  return separators.length === 1 ? separators[0] : null;
}

function getCellError({ sampleCode, text, unit, analyte, layer, comment, flag, isMisaligned }) {
  if (isMisaligned || /^\d[\d.]*%?$/.test(unit)) {
    return "The cells don't line up with the header. Put a value that contains a comma in quotes";
  }
  const cells = [sampleCode, text, unit, analyte, layer, comment, flag];
  if (cells.some((cell) => cell.includes("\uFFFD"))) {
    return "Some characters can't be read. Save the file as CSV UTF-8";
  }
  return sampleCode === "" ? "Enter the Sample ID" : null;
}

function describeParseError(record, error) {
  const isAmbiguous = !parseResultText(record, ".").error;
  if (isAmbiguous) {
    return `${error}, and the rest of the file doesn't settle which. Remove the thousands separator or add a decimal place`;
  }
  return record.text === "" ? error : `Can't use "${truncate(record.text)}". ${error}`;
}

function parseRecord(record, decimalSeparator) {
  const cellError = getCellError(record);
  if (cellError) {
    return { message: cellError };
  }
  const parsed = parseResultText(record, decimalSeparator);
  if (parsed.error) {
    return { message: describeParseError(record, parsed.error) };
  }
  const { finding, flagComment, error } = applyFlag(parsed.finding, record.flag);
  if (error) {
    return { message: error };
  }
  const { rowNumber, sampleCode } = record;
  const comment = joinParts([record.comment, flagComment]) || null;
  return { row: { rowNumber, sampleCode, disposition: parsed.disposition, ...finding, comment } };
}

function isRecordBlank({ text, analyte, layer, comment, flag, isMisaligned }) {
  return !isMisaligned && [text, analyte, layer, comment, flag].every((cell) => cell === "");
}

function buildFileFailure({ rowNumber = null, message }) {
  return { rows: [], errors: [{ rowNumber, sampleCode: null, message, isBlank: false }] };
}

/**
 * Parses a lab's results file without reference to an order or to the device's locale.
 *
 * @returns {{ rows: object[], errors: object[] }} A row is a finding plus `rowNumber` (as in a
 *   spreadsheet), `sampleCode`, `disposition` and `comment`. An error has `rowNumber`, `message`,
 *   the `sampleCode` that it affects (null for the whole file) and `isBlank` (a row of the starter
 *   file that was not filled in).
 */
export function parseResultsCsv(text) {
  const sizeError = getCsvSizeError(text.length) ?? getCsvSizeError(strToU8(text).length);
  if (sizeError) {
    return buildFileFailure({ message: sizeError });
  }
  const table = readCsvTable(text);
  if (table.error) {
    return buildFileFailure(table.error);
  }
  if (table.records.length === 0) {
    return buildFileFailure({ message: "This file has no rows below its header" });
  }

  const decimalSeparator = findDecimalSeparator(table);
  const rows = [];
  const errors = [];
  // A row without a code may be another layer of the sample above, so its error affects that one.
  let sampleCode = "";
  for (const record of table.records) {
    sampleCode = record.sampleCode || sampleCode;
    const { row, message } = parseRecord(record, decimalSeparator);
    if (row) {
      rows.push(row);
    } else {
      const isBlank = isRecordBlank(record);
      errors.push({ rowNumber: record.rowNumber, sampleCode, message, isBlank });
    }
  }
  return { rows, errors };
}
