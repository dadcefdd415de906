import Papa from "papaparse";

// Excel reads a file as UTF-8, and so shows "µg/ft²", only when it starts with a byte order mark.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/**
 * Returns CSV text for `rows`, an array of cell arrays whose first row is the header. A string that
 * a spreadsheet would evaluate gets a leading apostrophe; numbers are unchanged; null is empty.
 */
export function buildCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
