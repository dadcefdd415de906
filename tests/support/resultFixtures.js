import { combineFindings } from "../../domain/results/combineFindings";
import { interpretOrder } from "../../domain/results/interpretOrder";
import { parseResultText } from "../../domain/results/parseResultText";
import { buildTestOrder, buildTestSampleLines } from "./factories/orders";
import { buildResult } from "./factories/results";

// Sample line fields for each kind of analysis.
export const BULK_ASBESTOS = {
  type: "bulk",
  volumeL: null,
  analysisName: "PLM",
  method: "plm",
  defaultUnit: "%",
  homogeneousAreaId: "area-1",
  homogeneousAreaCode: "HA-01",
};
export const PCM_CLEARANCE = {
  method: "pcm",
  purpose: "clearance",
  defaultUnit: "f/cc",
  volumeL: 1200,
};
export const TEM_CLEARANCE = { method: "tem", purpose: "clearance", defaultUnit: "s/mm²" };
export const FLOOR_WIPE = {
  type: "dust-wipe",
  volumeL: null,
  areaCm2: 929.0304,
  surfaceType: "floor",
  analysisName: "Lead in dust",
  method: "lead_wipe",
  defaultUnit: "µg/ft²",
};
export const SPORE_TRAP = { method: "spore_trap", defaultUnit: "spores/m³" };
export const OUTDOOR_SPORE_TRAP = { ...SPORE_TRAP, purpose: "outdoor_reference" };

/** Returns an order in analysis with one sample line for each element of `lineOverrides`. */
export function buildOrderOfLines(lineOverrides, orderOverrides = {}) {
  const sampleLines = buildTestSampleLines(lineOverrides.length).map((line, index) => ({
    ...line,
    ...lineOverrides[index],
  }));
  return buildTestOrder({ status: "in_analysis", sampleLines, ...orderOverrides });
}

/** `typedResult` is the text of one result, or an array of `{ text, unit, analyte, layer }`. */
export function parseTypedResult(line, typedResult) {
  const inputs = Array.isArray(typedResult) ? typedResult : [{ text: typedResult }];
  const parsedResults = inputs.map((input) =>
    parseResultText({ unit: line.defaultUnit, ...input }, "."),
  );
  const { result, error } =
    parsedResults.find((parsed) => parsed.error) ?? combineFindings(line, parsedResults, null);
  if (error) {
    throw new Error(`typedResult ${JSON.stringify(typedResult)} is invalid: ${error}`);
  }
  return result;
}

/** Interprets a posted order that has one sample for each `[lineOverrides, typedResult]` pair. */
export function interpretTypedResults(pairs) {
  const lineOverrides = pairs.map(([overrides]) => overrides);
  const order = buildOrderOfLines(lineOverrides, { status: "results_posted", revision: 1 });
  const results = pairs.map(([, typedResult], index) =>
    buildResult(parseTypedResult(order.sampleLines[index], typedResult)),
  );
  return interpretOrder({ order, results });
}

export function interpretTypedResult(lineOverrides, typedResult) {
  return interpretTypedResults([[lineOverrides, typedResult]]).samples[0];
}
