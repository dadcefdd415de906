import difference from "lodash/difference";
import differenceBy from "lodash/differenceBy";
import { useEffect, useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { isPumpRunning } from "../domain/samples/measurements";
import { buildPumpReminder, getPumpReminderId } from "../domain/samples/pumps";
import { useSamples } from "./useSamples";

async function scheduleReminderIfPermitted(notifications, reminder) {
  if (reminder && (await notifications.getPermission()) === "granted") {
    await notifications.scheduleReminder(reminder);
  }
}

/**
 * Keeps this device's reminders equal to the running pumps of `inspectionId`, after a sign-out has
 * cancelled them and when another device starts, stops or deletes a pump.
 */
export function usePumpReminders(inspectionId) {
  const { notifications, getTime, reportError } = useServices();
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
    for (const sample of differenceBy(candidateSamples, runningSamples, "id")) {
      notifications.cancelReminder(getPumpReminderId(sample)).catch(reportError);
    }
    for (const sample of difference(runningSamples, previousSamples)) {
      const reminder = buildPumpReminder(sample, getTime());
      scheduleReminderIfPermitted(notifications, reminder).catch(reportError);
    }
  }, [samples, isLoading, notifications, getTime, reportError]);
}
