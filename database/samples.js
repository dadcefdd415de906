import without from "lodash/without";

import { AppError } from "../domain/errors";
import { MAX_SAMPLES_PER_INSPECTION } from "../domain/limits";
import { calculateVolume, isPumpRunning } from "../domain/samples/measurements";
import { getUsedSampleCodes, validateSample } from "../domain/samples/validateSample";
import { assertNoErrors } from "../domain/validation";
import { formatNumber } from "../utils/format";
import { getCurrentInstant } from "./currentInstant";

/** Device-only list of the inspections that can have a running pump, so Home loads no others. */
export const PUMP_INDEX_KEY = "pumpInspectionIds";

function assertBelowSampleLimit(samples) {
  if (samples.length >= MAX_SAMPLES_PER_INSPECTION) {
    throw new AppError(`samples.length must be below ${MAX_SAMPLES_PER_INSPECTION}`, {
      code: "resource-exhausted",
      reason: "too_many_samples",
      userMessage: `An inspection holds at most ${formatNumber(MAX_SAMPLES_PER_INSPECTION)} samples. Start another inspection for the rest.`,
    });
  }
}

// Entries whose pumps have all stopped are removed here, which keeps the index short.
async function addToPumpIndex(database, inspectionId) {
  const indexedIds = without(await database.readDraft(PUMP_INDEX_KEY), inspectionId);
  const sampleLists = await Promise.all(
    indexedIds.map((indexedId) => database.loadChildRows("samples", indexedId)),
  );
  const runningIds = indexedIds.filter((_, index) => sampleLists[index].some(isPumpRunning));
  await database.writeDraft(PUMP_INDEX_KEY, [inspectionId, ...runningIds]);
}

/** Creates or updates the sample `fields.id` of `fields.inspectionId`, and returns its row. */
export async function saveSample(database, fields) {
  const samples = await database.loadChildRows("samples", fields.inspectionId);
  assertNoErrors(validateSample(fields, getUsedSampleCodes(samples, fields.id)));
  // The index is written first, so that termination between the two writes hides no pump.
  if (isPumpRunning(fields)) {
    await addToPumpIndex(database, fields.inspectionId);
  }

  const sample = { ...fields, collectedAt: fields.collectedAt ?? getCurrentInstant(database) };
  if (samples.some((row) => row.id === sample.id)) {
    return database.updateRow("samples", sample.id, sample);
  }
  assertBelowSampleLimit(samples);
  return database.createRow("samples", sample);
}

/** Records the current time as `stopAt` and returns the row. A stopped pump keeps its `stopAt`. */
export function stopPump(database, sampleId) {
  const currentInstant = getCurrentInstant(database);
  return database.updateRow("samples", sampleId, (sample) => {
    const stoppedSample = { ...sample, stopAt: sample.stopAt ?? currentInstant };
    assertNoErrors(validateSample(stoppedSample));
    return { stopAt: stoppedSample.stopAt, volumeL: calculateVolume(stoppedSample) };
  });
}

export function deleteSample(database, sampleId) {
  return database.deleteRow("samples", sampleId);
}
