import { rollUpAreas } from "../../../domain/results/areaRollup";
import { interpretPostedOrders } from "../../../domain/results/interpretOrder";
import { buildResult } from "../../support/factories/results";
import { buildBulkSample, buildHomogeneousArea } from "../../support/factories/samples";
import {
  buildOrderOfLines,
  BULK_ASBESTOS,
  interpretTypedResults,
  parseTypedResult,
} from "../../support/resultFixtures";

function buildAreaSamples(sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildBulkSample({ id: `sample-${index + 1}`, homogeneousAreaId: "area-1" }),
  );
}

/** Rolls up an area that requires 3 samples. */
function rollUpTypedResults(
  typedResults,
  { collectedCount = typedResults.length, isAssumed = false } = {},
) {
  const { samples } = interpretTypedResults(
    typedResults.map((typedResult) => [BULK_ASBESTOS, typedResult]),
  );
  const [rollup] = rollUpAreas({
    homogeneousAreas: [buildHomogeneousArea({ isAssumed })],
    samples: buildAreaSamples(collectedCount),
    interpretedSamples: samples,
  });
  return rollup;
}

test("5% chrysotile with the rest positive-stopped is asbestos-containing", () => {
  const rollup = rollUpTypedResults(["5% chrysotile", "positive stop", "positive stop"]);

  expect(rollup).toMatchObject({ status: "containing", label: "Asbestos-containing" });
});

test("tile with none detected over 4% mastic is asbestos-containing", () => {
  const layers = [
    { layer: "Tile", text: "ND" },
    { layer: "Mastic", text: "4" },
  ];

  expect(rollUpTypedResults([layers]).status).toBe("containing");
});

test("an unsampled assumed material is assumed asbestos-containing", () => {
  expect(rollUpTypedResults([], { isAssumed: true }).label).toBe("Assumed asbestos-containing");
});

test("negative samples do not clear an assumed material", () => {
  expect(rollUpTypedResults(["ND", "ND", "ND"], { isAssumed: true }).status).toBe("assumed");
});

test("an area is negative when its minimum is met and every sample is negative", () => {
  expect(rollUpTypedResults(["ND", "ND", "ND"])).toMatchObject({ status: "negative", note: null });
});

test("an area with trace has the trace label and the point count note", () => {
  expect(rollUpTypedResults(["ND", "<1", "ND"])).toMatchObject({
    status: "negative",
    label: "Trace, 1% or less",
    note: expect.stringContaining("point count"),
  });
});

test("an area below its minimum is undetermined", () => {
  expect(rollUpTypedResults(["ND", "ND"])).toMatchObject({
    status: "undetermined",
    note: "2 of 3 required samples collected.",
  });
});

test("a collected sample that was never ordered leaves the area undetermined", () => {
  expect(rollUpTypedResults(["ND", "ND", "ND"], { collectedCount: 4 })).toMatchObject({
    status: "undetermined",
    note: "No conclusive result for 1 sample.",
  });
});

test("a damaged sample leaves the area undetermined", () => {
  expect(rollUpTypedResults(["ND", "ND", "ND", "damaged"]).status).toBe("undetermined");
});

test("results from separate orders complete one area", () => {
  const samples = buildAreaSamples(3);
  const orders = samples.map(({ id }) =>
    buildOrderOfLines([{ ...BULK_ASBESTOS, sampleId: id }], {
      id: `order-${id}`,
      status: "results_posted",
      revision: 1,
    }),
  );
  const results = orders.map((order) =>
    buildResult({ ...parseTypedResult(order.sampleLines[0], "ND"), orderId: order.id }),
  );

  const [rollup] = rollUpAreas({
    homogeneousAreas: [buildHomogeneousArea()],
    samples,
    interpretedSamples: interpretPostedOrders(orders, results),
  });

  expect(rollup.status).toBe("negative");
});

test("a negative sample of an asbestos-containing area has the warning tone", () => {
  const { samples } = interpretTypedResults([
    [BULK_ASBESTOS, "ND"],
    [BULK_ASBESTOS, "5"],
    [{ ...BULK_ASBESTOS, homogeneousAreaId: "area-2" }, "ND"],
  ]);

  expect(samples).toMatchObject([
    { tone: "warning", note: "Another sample makes this whole area asbestos-containing." },
    { tone: "danger" },
    { tone: "success", note: null },
  ]);
});
