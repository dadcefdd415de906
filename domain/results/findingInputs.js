import { MAX_FINDINGS_PER_SAMPLE } from "../limits";
import { assertNoErrors } from "../validation";
import { getNameKey, getSuggestedAnalytes, isMoldMethod } from "./analytes";
import { isBulkAsbestosMethod } from "./findings";
import { parseResultText } from "./parseResultText";
import { FINDING_COUNT_MESSAGE } from "./validateResults";

/** Returns the typed form of one finding. */
export function createFindingInput(fields) {
  return { text: "", unit: "", analyte: "", layer: "", ...fields };
}

/** Includes a mineral typed in the result, as in "5% chrysotile". */
function getInputAnalyte(input) {
  return input.analyte.trim() || parseResultText(input, ".").finding?.analyte;
}

function appendInput(inputs, fields) {
  if (inputs.length >= MAX_FINDINGS_PER_SAMPLE) {
    assertNoErrors({ inputs: FINDING_COUNT_MESSAGE });
  }
  return [...inputs, createFindingInput({ unit: inputs.at(-1).unit, ...fields })];
}

/** For bulk asbestos this adds a layer. Layers get default names, since unnamed ones would add up. */
export function addBlankInput(inputs, method) {
  if (!isBulkAsbestosMethod(method)) {
    return appendInput(inputs, {});
  }
  const namedInputs = inputs.map((input) => ({ ...input, layer: input.layer.trim() || "Layer 1" }));
  const layers = new Set(namedInputs.map((input) => input.layer));
  let layerNumber = layers.size + 1;
  while (layers.has(`Layer ${layerNumber}`)) {
    layerNumber += 1;
  }
  return appendInput(namedInputs, { layer: `Layer ${layerNumber}` });
}

/** Names the last input if it has no analyte; otherwise adds an input to its layer. */
export function addAnalyteInput(inputs, analyte, method) {
  const lastInput = inputs.at(-1);
  const isSporeTotal = isMoldMethod(method) && lastInput.text !== "";
  if (getInputAnalyte(lastInput) || isSporeTotal) {
    return appendInput(inputs, { analyte, layer: lastInput.layer });
  }
  return [...inputs.slice(0, -1), { ...lastInput, analyte }];
}

/** Returns the suggested analytes that the last layer does not have yet. */
export function getUnusedAnalytes(inputs, method) {
  const layerInputs = inputs.filter((input) => input.layer === inputs.at(-1).layer);
  const usedKeys = new Set(layerInputs.map((input) => getNameKey(getInputAnalyte(input))));
  return getSuggestedAnalytes(method).filter((analyte) => !usedKeys.has(getNameKey(analyte)));
}
