import { buildStarterRows, matchCsvRows } from "../../../domain/results/csvImport";
import { formatResultLines } from "../../../domain/results/formatFinding";
import { parseResultsCsv } from "../../../domain/results/parseResultsCsv";
import { buildCsv } from "../../../exports/csv";
import { buildOrderOfLines, BULK_ASBESTOS } from "../../support/resultFixtures";

function buildBulkOrder(sampleCodes) {
  return buildOrderOfLines(sampleCodes.map((sampleCode) => ({ ...BULK_ASBESTOS, sampleCode })));
}

function matchRows(rows, sampleCodes = ["01A", "01B"]) {
  const text = ["Sample ID,Result,Unit,Layer", ...rows].join("\n");
  return matchCsvRows(parseResultsCsv(text), buildBulkOrder(sampleCodes));
}

function getMatchedCodes({ matches }) {
  return matches.map(({ line }) => line.sampleCode);
}

test("combines the rows of a sample, ignoring case and spaces in its code", () => {
  const { matches } = matchRows(["01a,ND,%,Tile", "01B,ND,%,", "01 A,4,%,Mastic"]);

  expect(formatResultLines(matches[0].result)).toEqual(["Tile: None detected", "Mastic: 4%"]);
});

test("reads <1% as trace once it is matched to a bulk asbestos analysis", () => {
  const { matches } = matchRows(["01A,<1,%,"]);

  expect(matches[0].result.findings).toMatchObject([{ qualifier: "trace", belowDetection: false }]);
});

test("lists unmatched codes and the samples that the file omits", () => {
  expect(matchRows(["01A,ND,%,", "constructor,5,%,"])).toMatchObject({
    unmatchedRows: [{ rowNumber: 3, sampleCode: "constructor" }],
    missingLines: [{ sampleCode: "01B" }],
  });
});

test.each([
  ["an unreadable value", "01A,4x,%,Mastic"],
  ["no value", "01A,,%,Mastic"],
  ["no code", ",4,%,Mastic"],
])("omits a whole sample when one of its layers has %s", (_, invalidRow) => {
  expect(getMatchedCodes(matchRows(["01A,ND,%,Tile", invalidRow, "01B,ND,%,"]))).toEqual(["01B"]);
});

test("rejects two results for the same sample and layer", () => {
  expect(matchRows(["01A,ND,%,", "01A,5,%,"])).toMatchObject({
    matches: [],
    errors: [{ rowNumber: 2, message: expect.stringContaining("two results") }],
  });
});

test("matches a numeric code whose leading zeros a spreadsheet dropped", () => {
  expect(getMatchedCodes(matchRows(["7,ND,%,"], ["007"]))).toEqual(["007"]);
});

test("matches neither of two codes that differ only in leading zeros", () => {
  expect(matchRows(["7,ND,%,"], ["07", "007"]).unmatchedRows).toHaveLength(1);
});

test("imports the starter file once it is filled in, including a code like a formula", () => {
  const order = buildBulkOrder(["01A", "=1+1"]);
  const text = buildCsv(buildStarterRows(order)).replaceAll(",,%", ",ND,%");

  expect(getMatchedCodes(matchCsvRows(parseResultsCsv(text), order))).toEqual(["01A", "=1+1"]);
});

test("reports the rows of an unfilled starter file as missing, not as errors", () => {
  const order = buildBulkOrder(["01A", "01B"]);

  const preview = matchCsvRows(parseResultsCsv(buildCsv(buildStarterRows(order))), order);

  expect(preview).toMatchObject({ matches: [], errors: [], missingLines: order.sampleLines });
});
