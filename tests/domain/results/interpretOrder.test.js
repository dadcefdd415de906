import { formatResultLines } from "../../../domain/results/formatFinding";
import { interpretOrder } from "../../../domain/results/interpretOrder";
import { calculateArea } from "../../../domain/samples/measurements";
import { buildResult } from "../../support/factories/results";
import {
  buildOrderOfLines,
  BULK_ASBESTOS,
  FLOOR_WIPE,
  interpretTypedResult,
  interpretTypedResults,
  parseTypedResult,
  PCM_CLEARANCE,
  SPORE_TRAP,
  TEM_CLEARANCE,
} from "../../support/resultFixtures";

function getOutcomes(line, typedResults) {
  const { samples } = interpretTypedResults(typedResults.map((typedResult) => [line, typedResult]));
  return samples.map(({ outcome }) => outcome);
}

describe("bulk asbestos", () => {
  test.each([
    ["ND", "does_not_exceed"],
    ["trace", "does_not_exceed"],
    ["1", "does_not_exceed"],
    ["1.01", "exceeds"],
    [">1", "exceeds"],
    ["<2", "indeterminate"],
    ["insufficient", "indeterminate"],
  ])("%j is %s", (text, outcome) => {
    expect(interpretTypedResult(BULK_ASBESTOS, text).outcome).toBe(outcome);
  });

  test("<1% reads as trace, with a note about point counting", () => {
    const { result, note } = interpretTypedResult(BULK_ASBESTOS, "<1 %");

    expect(formatResultLines(result)).toEqual(["Trace (<1%)"]);
    expect(note).toContain("point count");
  });

  test.each([
    [
      "one positive layer",
      [
        { layer: "Tile", text: "ND" },
        { layer: "Mastic", text: "4" },
      ],
      "exceeds",
    ],
    [
      "minerals that add up in one layer",
      [{ text: "0.75 chrysotile" }, { text: "0.5 amosite" }],
      "exceeds",
    ],
    [
      "low values in separate layers",
      [
        { layer: "Tile", text: "0.75" },
        { layer: "Mastic", text: "0.5" },
      ],
      "does_not_exceed",
    ],
    [
      "a total beside its mineral",
      [{ text: "0.75 chrysotile" }, { analyte: "Total asbestos", text: "0.75" }],
      "does_not_exceed",
    ],
    [
      "cellulose beside no asbestos",
      [{ text: "ND" }, { analyte: "Cellulose", text: "40" }],
      "does_not_exceed",
    ],
    ["only a non-asbestos component", [{ analyte: "Non-asbestos", text: "95" }], "indeterminate"],
    ["a misspelled mineral", [{ analyte: "Crysotile", text: "5" }], "indeterminate"],
    [
      "a layer that was not analyzed",
      [
        { layer: "Tile", text: "ND" },
        { layer: "Mastic", text: "insufficient" },
      ],
      "indeterminate",
    ],
    [
      "a layer named __proto__",
      [
        { layer: "Tile", text: "ND" },
        { layer: "__proto__", text: "4" },
      ],
      "exceeds",
    ],
  ])("evaluates %s", (_, inputs, outcome) => {
    expect(interpretTypedResult(BULK_ASBESTOS, inputs).outcome).toBe(outcome);
  });
});

describe("PCM clearance", () => {
  test("values up to 0.010 f/cc do not exceed", () => {
    const outcomes = getOutcomes(PCM_CLEARANCE, ["<0.0022", "0.004", "0.005", "0.008", "0.010"]);

    expect(outcomes).toEqual(Array(5).fill("does_not_exceed"));
  });

  test("an amendment from 0.010 to 0.011 exceeds only in the new revision", () => {
    const order = buildOrderOfLines([PCM_CLEARANCE], { revision: 2 });
    const results = ["0.010", "0.011"].map((text, index) =>
      buildResult({ ...parseTypedResult(order.sampleLines[0], text), revision: index + 1 }),
    );

    expect(interpretOrder({ order, results }).samples[0].outcome).toBe("exceeds");
    expect(interpretOrder({ order, results, revision: 1 }).samples[0].outcome).toBe(
      "does_not_exceed",
    );
  });

  test("an overloaded filter is indeterminate", () => {
    expect(interpretTypedResult(PCM_CLEARANCE, "overloaded").outcome).toBe("indeterminate");
  });

  test.each([
    [269, "indeterminate"],
    [270, "does_not_exceed"],
  ])("none detected in %s L is %s", (volumeL, outcome) => {
    expect(interpretTypedResult({ ...PCM_CLEARANCE, volumeL }, "ND").outcome).toBe(outcome);
  });

  test.each(["field_blank", "personal"])("a %s sample is not compared", (purpose) => {
    const sample = interpretTypedResult({ ...PCM_CLEARANCE, purpose }, "0.5");

    expect(sample).toMatchObject({ outcome: "not_applicable", limit: null });
  });
});

describe("TEM clearance", () => {
  test.each([
    [["150", "50", "50", "50", "50"], "does_not_exceed"],
    [["151", "50", "50", "50", "50"], "exceeds"],
    [["10", "10", "10", "10"], "indeterminate"],
    [["10", "10", "10", "10", "overloaded"], "indeterminate"],
    [["340", "<15", "<15", "<15", "<15"], "indeterminate"],
  ])("the mean of %j is %s", (typedResults, outcome) => {
    expect(getOutcomes(TEM_CLEARANCE, typedResults)).toEqual(typedResults.map(() => outcome));
  });

  test("a mean above the limit defers to the Z-test", () => {
    const { samples } = interpretTypedResults(Array(5).fill([TEM_CLEARANCE, "80"]));

    expect(samples[0].note).toMatch(/^The mean is 80 s\/mm²\. A Z-test/);
  });
});

describe("lead dust", () => {
  test.each([
    ["floor", "2026-01-12", 5],
    ["sill", "2026-01-12", 40],
    ["trough", "2026-01-12", 100],
    ["floor", "2026-01-11", 10],
    ["sill", "2026-01-11", 100],
    ["trough", "2026-01-11", 400],
  ])("a %s wiped on %s exceeds from %s µg/ft²", (surfaceType, date, actionLevel) => {
    const line = { ...FLOOR_WIPE, surfaceType, collectedAt: `${date}T17:00:00.000Z` };

    expect(getOutcomes(line, [`${actionLevel - 0.1}`, `${actionLevel}`])).toEqual([
      "does_not_exceed",
      "exceeds",
    ]);
  });

  test.each([
    ["4.9", "Detected, below level"],
    ["5.0", "At or above"],
    ["<5", "Below level"],
    ["ND <5", "Below level"],
    ["<10", "Indeterminate"],
    [">4", "Indeterminate"],
    ["ND", "Indeterminate"],
    ["trace", "Indeterminate"],
  ])("%j on a floor in 2027 is labeled %j", (text, outcomeLabel) => {
    expect(interpretTypedResult(FLOOR_WIPE, text).outcomeLabel).toBe(outcomeLabel);
  });

  test.each([
    [{ surfaceType: "sill" }, true],
    [{ surfaceType: "trough" }, false],
    [{ collectedAt: "2026-01-11T17:00:00.000Z" }, false],
  ])("a detection with %j has isReportable %s", (overrides, isReportable) => {
    expect(interpretTypedResult({ ...FLOOR_WIPE, ...overrides }, "4").isReportable).toBe(
      isReportable,
    );
  });

  test("cites the action level", () => {
    expect(interpretTypedResult(FLOOR_WIPE, "7.2").limit).toMatchObject({
      text: "Action level 5 µg/ft²",
      citation: "40 CFR 745.227(e)(8)",
    });
  });

  test("20 µg on a 3 × 24 in sill is exactly the action level of 40 µg/ft²", () => {
    const areaCm2 = calculateArea({ length: 24, width: 3, dimensionUnit: "in" });
    const line = { ...FLOOR_WIPE, surfaceType: "sill", areaCm2, defaultUnit: "µg" };

    expect(getOutcomes(line, ["19.99", "20"])).toEqual(["does_not_exceed", "exceeds"]);
  });

  test("a low value for another metal is indeterminate for lead", () => {
    const sample = interpretTypedResult(FLOOR_WIPE, [{ analyte: "Cadmium", text: "1" }]);

    expect(sample.outcome).toBe("indeterminate");
  });

  test.each(["ppm", "constructor"])("a value in %s is indeterminate", (unit) => {
    expect(interpretTypedResult(FLOOR_WIPE, [{ text: "1", unit }]).outcome).toBe("indeterminate");
  });
});

test.each([
  [{ method: "lead_paint", defaultUnit: "%" }, "0.499", "0.5"],
  [{ method: "lead_paint", defaultUnit: "ppm" }, "4999", "5000"],
  [{ method: "lead_paint", defaultUnit: "mg/kg" }, "4999", "5000"],
  [{ method: "lead_paint", defaultUnit: "mg/cm²" }, "0.99", "1.0"],
  [{ method: "lead_soil", surfaceType: "play_area", defaultUnit: "mg/kg" }, "399", "400"],
  [{ method: "lead_water", defaultUnit: "mg/L" }, "0.015", "0.0151"],
  [
    { method: "lead_water", defaultUnit: "µg/L", collectedAt: "2027-10-31T17:00:00Z" },
    "15",
    "15.1",
  ],
  [
    { method: "lead_water", defaultUnit: "µg/L", collectedAt: "2027-11-01T17:00:00Z" },
    "10",
    "10.1",
  ],
])("for %j, %s does not exceed and %s does", (line, lowerText, higherText) => {
  expect(getOutcomes(line, [lowerText, higherText])).toEqual(["does_not_exceed", "exceeds"]);
});

test.each([
  [["2000", "399"], "does_not_exceed"],
  [["2000", "400"], "exceeds"],
])("the yard mean of %j mg/kg is %s", (typedResults, outcome) => {
  const line = { method: "lead_soil", surfaceType: "yard", defaultUnit: "mg/kg" };

  expect(getOutcomes(line, typedResults)).toEqual([outcome, outcome]);
});

test("mold has no limit and no outcome", () => {
  expect(interpretTypedResult(SPORE_TRAP, "240000")).toMatchObject({
    outcome: "not_applicable",
    outcomeLabel: "No federal limit",
    tone: "neutral",
  });
});

test("a duplicate of a PCM clearance sample is compared with the clearance limit", () => {
  const { samples } = interpretTypedResults([
    [PCM_CLEARANCE, "0.008"],
    [{ ...PCM_CLEARANCE, purpose: "duplicate" }, "0.02"],
  ]);

  expect(samples[1].outcome).toBe("exceeds");
});

test("a detection in a field blank is noted, but not compared", () => {
  expect(interpretTypedResult({ ...FLOOR_WIPE, purpose: "field_blank" }, "12")).toMatchObject({
    outcome: "not_applicable",
    note: "A detection in a field blank can mean contamination.",
  });
});
