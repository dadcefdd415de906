import differenceBy from "lodash/differenceBy";
import { useEffect, useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { isPumpRunning } from "../domain/samples/measurements";
import { getPumpReminderId } from "../domain/samples/pumps";
import { useSamples } from "./useSamples";

/** Cancels this device's reminder for each pump that another device stops or deletes. */
export function usePumpReminderCleanup(inspectionId) {
  const { notifications, reportError } = useServices();
  const { samples, isLoading } = useSamples(inspectionId);
  const runningSamplesRef = useRef(null);

  useEffect(() => {
    if (isLoading) {
      return;
    }
    // A pull can precede the first render, so any sample with a target may have a reminder then.
    const candidateSamples =
      runningSamplesRef.current ?? samples.filter((sample) => sample.targetVolumeL);
    runningSamplesRef.current = samples.filter(isPumpRunning);
    for (const sample of differenceBy(candidateSamples, runningSamplesRef.current, "id")) {
      notifications.cancelReminder(getPumpReminderId(sample)).catch(reportError);
    }
  }, [samples, isLoading, notifications, reportError]);
}
