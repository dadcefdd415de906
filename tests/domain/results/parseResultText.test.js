import * as fc from "fast-check";

import { formatFindingValue, formatResultLines } from "../../../domain/results/formatFinding";
import {
  formatResultText,
  isTextBelowDetection,
  parseResultText,
  setTextBelowDetection,
} from "../../../domain/results/parseResultText";
import { buildFinding } from "../../support/factories/results";

function parseText(text, unit = "µg/ft²") {
  return parseResultText({ text, unit }, ".");
}

test.each([
  ["7.2", "measured", 7.2, false],
  ["1,5", "measured", 1.5, false],
  ["0", "measured", 0, false],
  ["2.2E-03", "measured", 0.0022, false],
  ["7.2 ug/ft2", "measured", 7.2, false],
  ["<5", "below_detection_limit", 5, true],
  [" < 2.5 ", "below_detection_limit", 2.5, true],
  [">500", "greater_than", 500, false],
  ["ND", "none_detected", null, true],
  ["n.d.", "none_detected", null, true],
  ["None Detected", "none_detected", null, true],
  ["ND (<5)", "none_detected", 5, true],
  ["trace", "trace", null, false],
  ["Trace.", "trace", null, false],
])("parses %j as %s with value %s", (text, qualifier, value, belowDetection) => {
  expect(parseText(text).finding).toMatchObject({ qualifier, value, belowDetection });
});

test.each([
  ["", "Enter a result"],
  ["15abc", "Enter a number, <5, ND or trace"],
  ["5-10", "Enter a number, <5, ND or trace"],
  ["<", "Enter a number, <5, ND or trace"],
  ["<=5", "Enter a number, <5, ND or trace"],
  ["N/A", "Enter a number, <5, ND or trace"],
  ["ND 5", "Enter a number, <5, ND or trace"],
  ["constructor", "Enter a number, <5, ND or trace"],
  ["-3", "Enter a number of 0 or more"],
  ["<0", "A detection limit must be above 0"],
  ["5 ppm", "The result is in ppm but the unit is µg/ft²"],
])("rejects %j", (text, error) => {
  expect(parseText(text)).toEqual({ error });
});

test("requires a unit for a number", () => {
  expect(parseText("5", "")).toEqual({ error: "Enter the unit" });
});

test.each([
  [".", 6200],
  [",", 6.2],
])("reads 6,200 with the decimal separator %j as %s", (decimalSeparator, value) => {
  expect(parseResultText({ text: "6,200", unit: "ppm" }, decimalSeparator).finding.value).toBe(
    value,
  );
});

test.each([
  ["ug/ft2", "µg/ft²"],
  ["ΜG/FT²", "µg/ft²"],
  ["mcg / sq. ft.", "µg/ft²"],
  ["Spores/m^3", "spores/m³"],
  ["MG/KG", "mg/kg"],
  ["pCi/L", "pCi/L"],
  ["__proto__", "__proto__"],
])("normalizes the unit %j to %j", (unit, expectedUnit) => {
  expect(parseText("5", unit).finding.unit).toBe(expectedUnit);
});

test("moves a typed mineral to the analyte", () => {
  expect(parseText("5% chrysotile", "%").finding).toMatchObject({
    value: 5,
    unit: "%",
    analyte: "Chrysotile",
  });
});

test("rejects two minerals in one result", () => {
  expect(parseText("5% chrysotile, 2% amosite", "%").error).toBe("Enter a number, <5, ND or trace");
});

test.each(["3", "2+", "High"])("stores the rating %j as text", (text) => {
  expect(parseText(text, "Rating").finding).toMatchObject({
    qualifier: "rating",
    rating: text,
    value: null,
  });
});

test.each([
  ["Overloaded", "overloaded"],
  ["Positive Stop (Not Analyzed)", "positive_stop"],
  ["not received", "not_received"],
])("parses %j as the disposition %s", (text, disposition) => {
  expect(parseText(text).disposition).toBe(disposition);
});

test("formats zero, none detected, trace and not analyzed differently", () => {
  const texts = ["0", "ND", "trace"].map((text) =>
    formatFindingValue(parseText(text, "%").finding),
  );

  expect([...texts, ...formatResultLines({ disposition: "overloaded" })]).toEqual([
    "0%",
    "None detected",
    "Trace",
    "Not analyzed (overloaded)",
  ]);
});

test("does not round a displayed value to its limit", () => {
  expect(formatFindingValue(buildFinding({ value: 0.0100004, unit: "f/cc" }))).toBe(
    "0.0100004 f/cc",
  );
});

describe("trailing zeros", () => {
  test.each([
    ["0.010", "0.010 f/cc"],
    ["0,010", "0.010 f/cc"],
    ["1.0E-02", "0.010 f/cc"],
    ["<0.0020", "<0.0020 f/cc"],
    ["ND <5.0", "None detected (<5.0 f/cc)"],
    ["1,200.0", "1,200.0 f/cc"],
  ])("of %j are displayed as %j", (text, expectedText) => {
    expect(formatFindingValue(parseText(text, "f/cc").finding)).toBe(expectedText);
  });

  test.each(["0.01", "100", "2,400", "1.20E3"])("add no stored field to %j", (text) => {
    expect(parseText(text).finding).not.toHaveProperty("fractionDigitCount");
  });

  test.each([
    [".", "2.400"],
    [",", "2,400"],
  ])("return to the editor with the decimal separator %j as %j", (separator, expectedText) => {
    expect(formatResultText(parseText("2.400").finding, separator)).toBe(expectedText);
  });
});

test("reads a formatted finding back unchanged under either decimal separator", () => {
  const findingArbitrary = fc.record({
    qualifier: fc.constantFrom(
      "measured",
      "below_detection_limit",
      "greater_than",
      "none_detected",
      "trace",
    ),
    value: fc.oneof(
      fc.double({ min: 1e-9, max: 1e9, noNaN: true }),
      fc.integer({ min: 1, max: 999_999 }).map((value) => value / 1000),
    ),
  });

  fc.assert(
    fc.property(
      findingArbitrary.map(buildFinding),
      fc.constantFrom(".", ","),
      (finding, separator) => {
        const text = formatResultText(finding, separator);
        expect(parseResultText({ text, unit: finding.unit }, separator).finding).toEqual(finding);
      },
    ),
    { seed: 20270108 },
  );
});

test.each([
  ["5", "lead_wipe", true, "<5"],
  ["", "lead_wipe", true, "ND"],
  ["1", "plm", true, "ND <1"],
  ["< .5", "lead_wipe", false, ".5"],
  ["ND", "plm", false, ""],
])(
  "%j under %s with the detection flag set to %s becomes %j",
  (text, method, isSet, expectedText) => {
    expect(setTextBelowDetection(text, method, isSet)).toBe(expectedText);
    expect(isTextBelowDetection(expectedText, method)).toBe(isSet);
  },
);

test("reads a mineral before its percentage", () => {
  expect(parseText("Chrysotile 5%", "%").finding).toMatchObject({
    value: 5,
    analyte: "Chrysotile",
  });
});

test("does not read <LOQ, which can be a detection, as none detected", () => {
  expect(parseText("<LOQ", "%").error).toBe("Enter a number, <5, ND or trace");
});
