import { strToU8 } from "fflate";
import truncate from "lodash/truncate";

import { formatByteCount, joinParts } from "../../utils/format";
import { MAX_RESULTS_CSV_BYTES } from "../limits";
import { parseDecimal } from "../numbers";
import { readCsvTable } from "./csvTable";
import { isTextNoneDetected, parseResultText } from "./parseResultText";
import { normalizeUnit, RATING_UNIT } from "./units";

// A tab or a bar is used with either decimal separator.
const DECIMAL_SEPARATORS_BY_DELIMITER = { ",": ".", ";": "," };
const PREFIXES_BY_FLAG = new Map([
  ["<", "<"],
  ["U", "ND <"],
  ["UJ", "ND <"],
  ["ND", "ND <"],
  [">", ">"],
]);
// EPA's flag for a non-detect among other flags: "H,U" or "UJ*".
const UNDETECTED_FLAG_PATTERN = /\bUJ?\b/i;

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

function getCellError({ sampleCode, text, unit, analyte, layer, comment, isMisaligned }) {
  if (isMisaligned || /^\d[\d.]*%?$/.test(unit)) {
    return "The cells don't line up with the header. Put a value that contains a comma in quotes";
  }
  if ([sampleCode, text, unit, analyte, layer, comment].some((cell) => cell.includes("\uFFFD"))) {
    return "Some characters can't be read. Save the file as CSV UTF-8";
  }
  return sampleCode === "" ? "Enter the Sample ID" : null;
}

/**
 * Some labs export "<" or "U" in a column of its own, with the detection limit as the result. A
 * flag outside PREFIXES_BY_FLAG can say more than its prefix, so the comment preserves it.
 */
function applyFlag({ flag, ...record }) {
  const isPlainNumber = /^[\d.,]/.test(record.text);
  const prefix = PREFIXES_BY_FLAG.get(flag.toUpperCase());
  if (isPlainNumber && prefix) {
    return { ...record, text: prefix + record.text };
  }
  const isNoneDetected = isTextNoneDetected(flag) || UNDETECTED_FLAG_PATTERN.test(flag);
  return {
    ...record,
    text: isPlainNumber && isNoneDetected ? `ND <${record.text}` : record.text,
    comment: joinParts([record.comment, flag && `Lab flag ${flag}`]),
  };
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
  const { rowNumber, sampleCode, comment } = record;
  const { disposition, finding, error } = parseResultText(record, decimalSeparator);
  if (error) {
    return { message: describeParseError(record, error) };
  }
  return { row: { rowNumber, sampleCode, disposition, ...finding, comment: comment || null } };
}

function isRecordBlank({ text, analyte, layer, comment, isMisaligned }) {
  return !isMisaligned && [text, analyte, layer, comment].every((cell) => cell === "");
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
  for (const record of table.records.map(applyFlag)) {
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
