import { useMemo } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import { deleteSample, saveSample, stopPump } from "../database/samples";
import { AppError } from "../domain/errors";
import { buildPumpReminder, getPumpReminderId } from "../domain/samples/pumps";
import { useDatabase } from "./useDatabase";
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
  const { notifications, getTime, reportError } = useServices();
  const { showError } = useFeedback();

  async function scheduleReminder(reminder) {
    try {
      if ((await notifications.requestPermission()) === "granted") {
        await notifications.scheduleReminder(reminder);
      }
    } catch (cause) {
      const userMessage = "The sample is saved, but its reminder couldn't be set.";
      showError(new AppError(`Scheduling reminder ${reminder.id} failed`, { cause, userMessage }));
    }
  }

  function cancelReminder(sample) {
    notifications.cancelReminder(getPumpReminderId(sample)).catch(reportError);
  }

  // Reminder calls are not awaited, so that a permission dialog never delays a save.
  return {
    async saveSample(fields) {
      const sample = await saveSample(database, fields);
      const reminder = buildPumpReminder(sample, getTime());
      if (reminder) {
        scheduleReminder(reminder);
      } else {
        cancelReminder(sample);
      }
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
