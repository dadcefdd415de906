import difference from "lodash/difference";
import differenceBy from "lodash/differenceBy";
import { useEffect, useRef } from "react";

import { isPumpRunning } from "../domain/samples/measurements";
import { useReminderActions } from "./useReminderActions";
import { useSamples } from "./useSamples";

/**
 * Keeps this device's reminders equal to the running pumps of `inspectionId`, after a sign-out has
 * cancelled them and when another device starts, stops or deletes a pump.
 */
export function usePumpReminders(inspectionId) {
  const { restoreReminder, cancelReminder } = useReminderActions();
  const { samples, isLoading } = useSamples(inspectionId);
  const runningSamplesRef = useRef(null);

  useEffect(() => {
    if (isLoading) {
      return;
    }
    const previousSamples = runningSamplesRef.current;
    const runningSamples = samples.filter(isPumpRunning);
    runningSamplesRef.current = runningSamples;
    // A pull can precede the first render, so any sample with a target may have a reminder then.
    const candidateSamples = previousSamples ?? samples.filter((sample) => sample.targetVolumeL);
    differenceBy(candidateSamples, runningSamples, "id").forEach(cancelReminder);
    difference(runningSamples, previousSamples).forEach(restoreReminder);
  }, [samples, isLoading, restoreReminder, cancelReminder]);
}
