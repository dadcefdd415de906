import { validateOrder } from "../../../domain/orders/validateOrder";
import { buildAnalysis, buildLab } from "../../support/factories/labs";
import {
  buildTestOrder,
  buildTestSampleLine,
  buildTestSampleLines,
} from "../../support/factories/orders";

const lab = buildLab();

function validateLines(sampleLines) {
  return validateOrder(buildTestOrder({ sampleLines }), lab);
}

test("accepts a signed order with an offered analysis", () => {
  expect(validateOrder(buildTestOrder(), lab)).toEqual({});
});

test("reports all missing choices together", () => {
  const order = buildTestOrder({ sampleLines: [], signatureImageKey: null });

  expect(validateOrder(order, null)).toEqual({
    labId: "Choose a lab",
    sampleLines: "Select at least 1 sample",
    signatureImageKey: "Sign to relinquish the samples",
  });
});

test("rejects an archived lab", () => {
  const errors = validateOrder(buildTestOrder(), buildLab({ isArchived: true }));

  expect(errors).toEqual({ labId: "Brookfield Analytical is archived. Choose another lab." });
});

test.each([
  ["no analysis", { analysisCode: null }],
  ["an analysis that the lab does not have", { analysisCode: "RADON" }],
  ["an analysis of another specialty", { analysisCode: "PCM" }],
  ["an analysis for another sample type", { type: "tape" }],
])("names the sample that has %s", (_, overrides) => {
  const errors = validateLines([buildTestSampleLine(overrides)]);

  expect(errors).toEqual({ sampleLines: "Choose an analysis for 270108-A301-01" });
});

test("counts the samples when several have no analysis", () => {
  const errors = validateLines(buildTestSampleLines(3, { analysisCode: null }));

  expect(errors).toEqual({ sampleLines: "Choose an analysis for 3 samples" });
});

test("accepts any sample type for an analysis that lists none", () => {
  const analyses = [buildAnalysis({ code: "ANY", specialty: "mold", sampleTypes: [] })];
  const sampleLines = [buildTestSampleLine({ type: "water", analysisCode: "ANY" })];

  expect(validateOrder(buildTestOrder({ sampleLines }), buildLab({ analyses }))).toEqual({});
});

test("rejects a sample that is listed twice", () => {
  const errors = validateLines([buildTestSampleLine(), buildTestSampleLine()]);

  expect(errors).toEqual({ sampleLines: "A sample can be in an order only once" });
});

test.each(["overnight", "constructor"])("rejects the turnaround %s", (turnaround) => {
  const errors = validateOrder(buildTestOrder({ turnaround }), lab);

  expect(errors).toEqual({ turnaround: "Choose a turnaround" });
});

test("accepts 200 samples", () => {
  expect(validateLines(buildTestSampleLines(200))).toEqual({});
});

test("rejects 201 samples", () => {
  expect(validateLines(buildTestSampleLines(201))).toEqual({
    sampleLines: "An order holds at most 200 samples. Send the rest in another order.",
  });
});

test("accepts notes of 5,000 characters", () => {
  expect(validateOrder(buildTestOrder({ notes: "n".repeat(5000) }), lab)).toEqual({});
});

test("rejects notes of 5,001 characters", () => {
  const errors = validateOrder(buildTestOrder({ notes: "n".repeat(5001) }), lab);

  expect(errors).toEqual({ notes: "Use at most 5,000 characters" });
});
