import { interpretOrder } from "../../../domain/results/interpretOrder";
import { buildResult } from "../../support/factories/results";
import {
  buildOrderOfLines,
  BULK_ASBESTOS,
  FLOOR_WIPE,
  interpretTypedResults,
  parseTypedResult,
  PCM_CLEARANCE,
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
