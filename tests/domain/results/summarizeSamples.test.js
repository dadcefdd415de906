import { interpretOrder } from "../../../domain/results/interpretOrder";
import { summarizeSamples } from "../../../domain/results/summarizeSamples";
import { buildResult } from "../../support/factories/results";
import {
  buildOrderOfLines,
  BULK_ASBESTOS,
  FLOOR_WIPE,
  interpretTypedResults,
  parseTypedResult,
  PCM_CLEARANCE,
  TEM_CLEARANCE,
} from "../../support/resultFixtures";

test.each([
  [["7.2", "4", "<2.5", "<2.5"], "danger", "1 of 4 samples is at or above its action level."],
  [
    ["7.2", "9", "<10"],
    "danger",
    "2 of 3 samples are at or above their action level. 1 is indeterminate.",
  ],
  [["<2.5", "<10"], "warning", "1 of 2 samples is indeterminate."],
  [["4.9", "<10"], "warning", "1 of 2 samples is indeterminate. 1 has reportable lead."],
  [["<2.5", "4.9"], "warning", "No sample is at or above its action level. 1 has reportable lead."],
  [["<2.5"], "success", "No sample is at or above its action level."],
])("the summary of the floor wipes %j has the tone %s", (typedResults, tone, text) => {
  const { summary } = interpretTypedResults(
    typedResults.map((typedResult) => [FLOOR_WIPE, typedResult]),
  );

  expect(summary).toEqual({ tone, text });
});

test("has no success tone when a sample has no limit", () => {
  const { summary } = interpretTypedResults([
    [FLOOR_WIPE, "<2.5"],
    [{ ...FLOOR_WIPE, surfaceType: "other" }, "900"],
    [{ ...FLOOR_WIPE, purpose: "field_blank" }, "<2.5"],
  ]);

  expect(summary).toEqual({
    tone: "info",
    text: "No sample is at or above its action level. 1 has no reference limit.",
  });
});

test("has no success tone while a result has not downloaded", () => {
  const order = buildOrderOfLines([FLOOR_WIPE, FLOOR_WIPE], { revision: 1 });
  const results = [buildResult(parseTypedResult(order.sampleLines[0], "<2.5"))];

  expect(interpretOrder({ order, results }).summary).toEqual({
    tone: "neutral",
    text: "1 of 2 samples has no result yet.",
  });
});

test("has no success tone for a PCM clearance of four samples", () => {
  const { summary } = interpretTypedResults(Array(4).fill([PCM_CLEARANCE, "0.004"]));

  expect(summary).toEqual({
    tone: "warning",
    text: "No sample exceeds its limit. An AHERA clearance needs 5 samples.",
  });
});

test("has no success tone for negative bulk samples", () => {
  expect(interpretTypedResults([[BULK_ASBESTOS, "ND"]]).summary.tone).toBe("info");
});

test("counts positive stops, separately from negative samples", () => {
  const { summary } = interpretTypedResults([
    [BULK_ASBESTOS, "5"],
    [BULK_ASBESTOS, "positive stop"],
  ]);

  expect(summary.text).toBe(
    "1 of 2 samples contains more than 1% asbestos. 1 was skipped after a positive.",
  );
});

test.each([
  ["overloaded", "1 of 2 samples is indeterminate. An AHERA clearance needs 5 samples."],
  ["0.02", "1 of 2 samples exceeds its limit. An AHERA clearance needs 5 samples."],
])("warns about a PCM clearance of two samples when one is %s", (typedResult, expectedText) => {
  const { summary } = interpretTypedResults([
    [PCM_CLEARANCE, "0.004"],
    [PCM_CLEARANCE, typedResult],
  ]);

  expect(summary.text).toBe(expectedText);
});

describe("a limit on a mean", () => {
  const YARD_SOIL = { method: "lead_soil", surfaceType: "yard", defaultUnit: "mg/kg" };
  const LOW_YARD_RESULTS = [
    [YARD_SOIL, "2000"],
    [YARD_SOIL, "100"],
  ];

  test.each([
    [["ND", "ND", "ND", "ND", "400"], "danger", "The mean of 5 TEM samples exceeds its limit."],
    [["ND", "ND", "ND", "ND", "300"], "success", "The mean of 5 TEM samples is within its limit."],
    [["ND", "ND", "ND", "300"], "warning", "4 of 4 samples are indeterminate."],
  ])("the summary of the TEM results %j has the tone %s", (typedResults, tone, text) => {
    const { summary } = interpretTypedResults(
      typedResults.map((typedResult) => [TEM_CLEARANCE, typedResult]),
    );

    expect(summary).toEqual({ tone, text });
  });

  test.each([
    [
      "<2.5",
      "The mean of 2 yard samples is below its action level. No other sample is at or above its action level.",
    ],
    [
      "7.2",
      "1 of 3 samples is at or above its action level. The mean of 2 yard samples is below its action level.",
    ],
    [
      "<10",
      "1 of 3 samples is indeterminate. The mean of 2 yard samples is below its action level.",
    ],
  ])("a floor wipe of %s is counted apart from the yard mean", (typedResult, expectedText) => {
    const { summary } = interpretTypedResults([...LOW_YARD_RESULTS, [FLOOR_WIPE, typedResult]]);

    expect(summary.text).toBe(expectedText);
  });

  test("the mean of each order has its own sentence", () => {
    const { samples: lowSamples } = interpretTypedResults(LOW_YARD_RESULTS);
    const { samples: highSamples } = interpretTypedResults(Array(3).fill([YARD_SOIL, "1200"]));

    expect(summarizeSamples([...lowSamples, ...highSamples]).text).toBe(
      "The mean of 2 yard samples is below its action level. The mean of 3 yard samples is at or above its action level.",
    );
  });
});
