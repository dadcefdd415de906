import { createFinding } from "../../../domain/results/findings";

const NON_NUMERIC_QUALIFIERS = ["none_detected", "trace", "rating"];

/** `belowDetection` is derived from the qualifier. */
export function buildFinding(overrides = {}) {
  const value = NON_NUMERIC_QUALIFIERS.includes(overrides.qualifier) ? null : 160;
  return createFinding({ qualifier: "measured", value, unit: "spores/m³", ...overrides });
}

/** An element of the `results` array of a `postOrderResults` payload. */
export function buildSampleResult(overrides = {}) {
  const isAnalyzed = (overrides.disposition ?? "analyzed") === "analyzed";
  return {
    sampleId: "sample-1",
    disposition: "analyzed",
    comment: null,
    findings: isAnalyzed ? [buildFinding()] : [],
    ...overrides,
  };
}

/** A stored result document. */
export function buildResult(overrides = {}) {
  const { orderId = "order-1", revision = 1, sampleId = "sample-1" } = overrides;
  return {
    id: `${orderId}_${revision}_${sampleId}`,
    orgId: "org-1",
    labId: "lab-1",
    inspectionId: "inspection-1",
    orderId,
    revision,
    resultFileKey: null,
    ...buildSampleResult(overrides),
  };
}

/** A valid `postOrderResults` payload for `order`, without a PDF. */
export function buildResultsPayload(order, overrides = {}) {
  return {
    orderId: order.id,
    commandId: "command-1",
    expectedRevision: 0,
    amendmentReason: null,
    resultFileKey: null,
    fileName: null,
    byteCount: null,
    results: order.sampleLines.map(({ sampleId }) => buildSampleResult({ sampleId })),
    ...overrides,
  };
}
