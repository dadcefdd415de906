import { AppError } from "../../domain/errors";
import { buildSampleLine, findChangedSampleCodes } from "../../domain/orders/buildOrder";
import { findDuplicateSampleIds, formatCodeList } from "../../domain/samples/codes";
import { isPumpRunning } from "../../domain/samples/measurements";

const MAX_LISTED_CODE_COUNT = 10;

const DESCRIPTIONS_BY_REASON = {
  samples_already_ordered: "Already in another order",
  samples_changed: "Changed or deleted after this order was signed",
  duplicate_sample_codes: "Another sample in this inspection has the same ID",
  pump_running: "The pump is still running",
};

function assertNoRejectedSamples(reason, sampleCodes) {
  if (sampleCodes.length === 0) {
    return;
  }
  const codesText = formatCodeList(sampleCodes, MAX_LISTED_CODE_COUNT);
  throw new AppError(`sampleLines were rejected with ${reason}: ${codesText}`, {
    reason,
    userMessage: `${DESCRIPTIONS_BY_REASON[reason]}: ${codesText}.`,
    details: { sampleCodes },
  });
}

// The area code and the analysis stay as printed on the chain of custody, even if renamed since.
function rebuildSampleLine(line, sample) {
  const { analysisCode: code, analysisName: name, method, defaultUnit } = line;
  return buildSampleLine({
    sample,
    analysis: { code, name, method, defaultUnit },
    homogeneousArea: { code: line.homogeneousAreaCode },
  });
}

/**
 * Compares signed `sampleLines` with all live `samples` of the inspection. Returns the lines to
 * store, or throws an AppError that names the rejected sample codes.
 */
export function verifySampleLines(sampleLines, samples) {
  const samplesById = new Map(samples.map((sample) => [sample.id, sample]));
  const duplicateIds = findDuplicateSampleIds(samples);
  const orderedSamples = sampleLines.flatMap((line) => samplesById.get(line.sampleId) ?? []);
  const findCodes = (predicate) => orderedSamples.filter(predicate).map((row) => row.sampleCode);

  const claimedCodes = findCodes((sample) => sample.orderId);
  const duplicateCodes = findCodes((sample) => duplicateIds.has(sample.id));
  assertNoRejectedSamples("samples_already_ordered", claimedCodes);
  assertNoRejectedSamples("samples_changed", findChangedSampleCodes(sampleLines, samples));
  assertNoRejectedSamples("duplicate_sample_codes", duplicateCodes);
  assertNoRejectedSamples("pump_running", findCodes(isPumpRunning));

  return sampleLines.map((line) => rebuildSampleLine(line, samplesById.get(line.sampleId)));
}
