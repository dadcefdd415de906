import { buildCsv } from "../../exports/csv";

function buildCell(value) {
  return buildCsv([[value]]).slice(1, -2);
}

test("starts with a byte order mark", () => {
  expect(buildCsv([["Result"]])).toMatch(/^\uFEFFResult/);
});

test("ends each row with CRLF", () => {
  const csv = buildCsv([
    ["Result", "Unit"],
    [4.9, "µg/ft²"],
  ]);

  expect(csv).toBe("\uFEFFResult,Unit\r\n4.9,µg/ft²\r\n");
});

test.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", "=1+1\nsecond line"])(
  "keeps %j as text in a spreadsheet",
  (text) => {
    expect(buildCell(text)).toBe(`"'${text}"`);
  },
);

test("leaves a negative number numeric", () => {
  expect(buildCell(-1.5)).toBe("-1.5");
});

test("quotes commas and doubles quotation marks", () => {
  expect(buildCell('9" tile, beige')).toBe('"9"" tile, beige"');
});

test("writes zero as 0 and null as an empty cell", () => {
  expect(buildCsv([[0, null, "a"]])).toBe("\uFEFF0,,a\r\n");
});
