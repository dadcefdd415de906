import { MAX_REPORT_FILE_BYTES, MAX_RESULTS_BYTES } from "../../../domain/limits";
import { validateResults } from "../../../domain/results/validateResults";
import { getJsonByteCount } from "../../../domain/validation";
import { buildTestOrder, buildTestSampleLines } from "../../support/factories/orders";
import {
  buildFinding,
  buildResultsPayload,
  buildSampleResult,
} from "../../support/factories/results";
import { buildOrderOfLines, BULK_ASBESTOS, parseTypedResult } from "../../support/resultFixtures";

function validatePayload(overrides, order = buildTestOrder()) {
  return validateResults(buildResultsPayload(order, overrides), order);
}

function getSampleError(overrides) {
  return validatePayload({ results: [buildSampleResult(overrides)] })["results.sample-1"];
}

function buildFindings(findingCount) {
  return Array(findingCount).fill(buildFinding());
}

test("accepts one result for each sample, without a PDF", () => {
  expect(validatePayload({})).toEqual({});
});

test("names the sample that has no result", () => {
  expect(validatePayload({ results: [] })).toEqual({
    "results.sample-1": "270108-A301-01: Enter a result",
  });
});

test.each([
  ["a non-array", "text"],
  ["a duplicate sample", [buildSampleResult(), buildSampleResult()]],
  ["a sample of another order", [buildSampleResult(), buildSampleResult({ sampleId: "sample-9" })]],
])("rejects %s in results", (_, results) => {
  expect(validatePayload({ results })).toEqual({
    results: "Enter one result for each sample of this order",
  });
});

test.each([
  [{ value: "5" }, "Enter a number of 0 or more"],
  [{ value: null }, "Enter a number of 0 or more"],
  [{ value: Infinity }, "Enter a number of 0 or more"],
  [{ unit: " " }, "Enter the unit"],
  [{ belowDetection: true }, "can't be read"],
  [{ qualifier: "constructor" }, "can't be read"],
  [{ fractionDigitCount: "3" }, "can't be read"],
  [{ fractionDigitCount: 0 }, "can't be read"],
  [{ fractionDigitCount: 21 }, "can't be read"],
  [{ unknownField: 1 }, "can't be read"],
  [{ qualifier: "rating", value: null }, "Enter a rating"],
])("rejects a finding with %j", (overrides, message) => {
  expect(getSampleError({ findings: [{ ...buildFinding(), ...overrides }] })).toContain(message);
});

test("rejects a value on an overloaded sample", () => {
  expect(getSampleError({ disposition: "overloaded", findings: buildFindings(1) })).toContain(
    "can't have a value",
  );
});

test("requires a reason for an amendment", () => {
  expect(validatePayload({ expectedRevision: 1, amendmentReason: " " })).toEqual({
    amendmentReason: "Enter the reason for this amendment",
  });
});

test.each([
  [true, "5", {}],
  [true, "1", { "results.sample-2": expect.stringContaining("needs a result above 1%") }],
  [false, "5", { "results.sample-2": expect.stringContaining("didn't ask for positive stop") }],
])(
  "validates a positive stop with isPositiveStop %s after %s percent",
  (isPositiveStop, text, expectedErrors) => {
    const order = buildOrderOfLines([BULK_ASBESTOS, BULK_ASBESTOS], { isPositiveStop });
    const [firstLine, secondLine] = order.sampleLines;
    const results = [
      parseTypedResult(firstLine, text),
      parseTypedResult(secondLine, "positive stop"),
    ];

    expect(validatePayload({ results }, order)).toEqual(expectedErrors);
  },
);

describe("limits", () => {
  test("a sample has at most 100 findings", () => {
    expect(getSampleError({ findings: buildFindings(100) })).toBeUndefined();
    expect(getSampleError({ findings: buildFindings(101) })).toContain("at most 100 findings");
  });

  test("an analyte has at most 200 characters", () => {
    const getError = (length) =>
      getSampleError({ findings: [buildFinding({ analyte: "a".repeat(length) })] });

    expect(getError(200)).toBeUndefined();
    expect(getError(201)).toContain("at most 200 characters for the analyte");
  });

  test("a comment has at most 5,000 characters", () => {
    expect(getSampleError({ comment: "a".repeat(5000) })).toBeUndefined();
    expect(getSampleError({ comment: "a".repeat(5001) })).toContain("at most 5,000 characters");
  });

  test("a report has at most 5,000 findings", () => {
    const order = buildTestOrder({ sampleLines: buildTestSampleLines(200) });
    const results = order.sampleLines.map(({ sampleId }) =>
      buildSampleResult({ sampleId, findings: buildFindings(25) }),
    );
    expect(validatePayload({ results }, order)).toEqual({});

    results[0].findings.push(buildFinding());

    expect(validatePayload({ results }, order).results).toContain("at most 5,000 findings");
  });

  test("results have at most 900 KB", () => {
    const order = buildTestOrder({ sampleLines: buildTestSampleLines(200) });
    const results = order.sampleLines.map(({ sampleId }) =>
      buildSampleResult({ sampleId, comment: "" }),
    );
    const padding = "a".repeat(MAX_RESULTS_BYTES - getJsonByteCount(results));
    results.forEach((result, index) => {
      result.comment = padding.slice(index * 5000, (index + 1) * 5000);
    });
    expect(validatePayload({ results }, order)).toEqual({});

    results[199].comment += "a";

    expect(validatePayload({ results }, order).results).toContain("at most 900 KB");
  });

  test("the PDF has at most 20 MB", () => {
    const file = { resultFileKey: "org-1/report/lab-staff-1/file-1", fileName: "report.pdf" };

    expect(validatePayload({ ...file, byteCount: MAX_REPORT_FILE_BYTES })).toEqual({});
    expect(validatePayload({ ...file, byteCount: MAX_REPORT_FILE_BYTES + 1 })).toEqual({
      resultFileKey: "Attach a PDF of at most 20 MB",
    });
  });
});
