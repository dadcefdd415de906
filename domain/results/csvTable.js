import minBy from "lodash/minBy";
import Papa from "papaparse";

import { formatNumber } from "../../utils/format";
import { findKnownUnit } from "./units";

export const CSV_COLUMN_TITLES = {
  sampleCode: "Sample ID",
  text: "Result",
  unit: "Unit",
  analyte: "Analyte",
  layer: "Layer",
  comment: "Comment",
};

const REQUIRED_FIELDS = ["sampleCode", "text", "unit"];
const UNTITLED_FIELD = "";
const NON_NUMERIC_FIELDS = ["analyte", "comment", "flag", UNTITLED_FIELD];
const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROW_COUNT = 50;
const MAX_ROW_COUNT = 10_000;

// Matched against the letters and digits of a header cell, lower-cased.
const HEADER_PATTERNS = {
  sampleCode: /^(client)?sample(id|code|no|number)?$/,
  text: /^results?$/,
  unit: /^units?$/,
  analyte: /^(analytes?|taxon)$/,
  layer: /^layers?$/,
  comment: /^comments?$/,
  flag: /^(lab|result)?(qualifiers?|qual|flags?)$/,
};
const FIELDS = Object.keys(HEADER_PATTERNS);

function getHeaderFields(cells) {
  return cells.map((cell) => {
    const key = cell.toLowerCase().replace(/[^a-z0-9]/g, "");
    return key ? FIELDS.find((field) => HEADER_PATTERNS[field].test(key)) : UNTITLED_FIELD;
  });
}

/** The header is the first row that names the most required columns under any delimiter. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse(text, {
      delimiter,
      newline: "\n",
      preview: MAX_TITLE_ROW_COUNT + 1,
    });
    return data.map((cells, rowIndex) => {
      const fields = getHeaderFields(cells);
      const missingFields = REQUIRED_FIELDS.filter((field) => !fields.includes(field));
      return { delimiter, rowIndex, fields, missingFields };
    });
  });
  return minBy(candidates, ({ missingFields }) => missingFields.length);
}

function getHeaderError(header) {
  if (!header || header.missingFields.length === REQUIRED_FIELDS.length) {
    return {
      rowNumber: null,
      message: "This isn't a CSV file with the columns Sample ID, Result and Unit",
    };
  }
  const { fields, missingFields, rowIndex } = header;
  if (missingFields.length > 0) {
    const titles = missingFields.map((field) => CSV_COLUMN_TITLES[field]).join(" or ");
    return { rowNumber: rowIndex + 1, message: `The header has no ${titles} column` };
  }
  const repeatedField = FIELDS.find((field) => fields.indexOf(field) !== fields.lastIndexOf(field));
  if (repeatedField) {
    const title = CSV_COLUMN_TITLES[repeatedField] ?? "Qualifier";
    return { rowNumber: rowIndex + 1, message: `The header has two ${title} columns. Remove one` };
  }
  return null;
}

/** Returns whether `cell`, in the column of `field`, is the end of a number: "400" or "400 ppm". */
function isNumberRemainder(cell, field) {
  const [, digits, unitText] = /^(\d[\d.]*)(.*)$/.exec(cell.trimEnd()) ?? [];
  if (!digits || (unitText && !findKnownUnit(unitText))) {
    return false;
  }
  // Layers can be numbered, but not with three digits.
  return field === "layer" ? /^\d{3}/.test(digits) : NON_NUMERIC_FIELDS.includes(field);
}

/** An unquoted "2,400" becomes two cells and shifts the rest of its row to the right. */
function isRowMisaligned(cells, { fields, delimiter }) {
  const nextIndex = fields.indexOf("text") + 1;
  const nextCell = delimiter === "," ? (cells[nextIndex] ?? "") : "";
  // A row without trailing commas gains no extra cell; the "400" fills an optional column.
  const endsWithInteger = /(^|[^\d.])\d+$/.test(cells[nextIndex - 1]);
  if (endsWithInteger && isNumberRemainder(nextCell, fields[nextIndex])) {
    return true;
  }
  return cells.slice(fields.length).some((cell) => cell.trim() !== "" || /^\d/.test(nextCell));
}

function buildRecord(cells, rowNumber, header) {
  const record = { rowNumber, isMisaligned: isRowMisaligned(cells, header) };
  for (const field of FIELDS) {
    record[field] = cells[header.fields.indexOf(field)]?.trim() ?? "";
  }
  return record;
}

function isRepeatedHeader({ sampleCode, text }) {
  const [firstField, secondField] = getHeaderFields([sampleCode, text]);
  return firstField === "sampleCode" && secondField === "text";
}

/**
 * Splits CSV text into records of trimmed text keyed by field, skipping title rows, empty rows and
 * repeated headers. Returns `{ delimiter, records }`, or `{ error }` when the file is invalid.
 */
export function readCsvTable(csvText) {
  // UTF-16 text and spreadsheet workbooks contain NUL characters when they are read as UTF-8.
  if (csvText.includes("\0")) {
    const message = "This file can't be read. Save it as CSV UTF-8";
    return { error: { rowNumber: null, message } };
  }
  const text = csvText.replace(/\r\n?/g, "\n").trimEnd();
  const header = findHeader(text);
  const headerError = getHeaderError(header);
  if (headerError) {
    return { error: headerError };
  }
  const { data, errors } = Papa.parse(text, {
    delimiter: header.delimiter,
    newline: "\n",
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) {
    const message = `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows`;
    return { error: { rowNumber: null, message } };
  }
  if (errors.length > 0) {
    const message = "A quotation mark is misplaced or never closed";
    return { error: { rowNumber: errors[0].row + 1, message } };
  }
  const records = data.flatMap((cells, rowIndex) => {
    const isDataRow = rowIndex > header.rowIndex && cells.some((cell) => cell.trim() !== "");
    return isDataRow ? [buildRecord(cells, rowIndex + 1, header)] : [];
  });
  return {
    delimiter: header.delimiter,
    records: records.filter((record) => !isRepeatedHeader(record)),
  };
}
