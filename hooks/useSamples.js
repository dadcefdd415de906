import { useMemo } from "react";

import { deleteSample, saveSample, stopPump } from "../database/samples";
import { useDatabase } from "./useDatabase";
import { useReminderActions } from "./useReminderActions";
import { useChildRows } from "./useRows";

export function useSamples(inspectionId) {
  const { rows, isLoading } = useChildRows("samples", inspectionId);
  return { samples: rows, isLoading };
}

/** Returns a Map from the ID of each of the inspection's samples to that sample. */
export function useSamplesById(inspectionId) {
  const { rows } = useChildRows("samples", inspectionId);
  return useMemo(() => new Map(rows.map((sample) => [sample.id, sample])), [rows]);
}

/** Each action also schedules or cancels the reminder for the sample's target volume. */
export function useSampleActions() {
  const database = useDatabase();
  const { updateReminder, cancelReminder } = useReminderActions();

  return {
    async saveSample(fields) {
      const sample = await saveSample(database, fields);
      updateReminder(sample);
      return sample;
    },

    async stopPump(sample) {
      const stoppedSample = await stopPump(database, sample.id);
      cancelReminder(sample);
      return stoppedSample;
    },

    async deleteSample(sample) {
      await deleteSample(database, sample.id);
      cancelReminder(sample);
    },
  };
}
