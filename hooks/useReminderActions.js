import { useMemo } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import { AppError } from "../domain/errors";
import { buildPumpReminder, getPumpReminderId } from "../domain/samples/pumps";

function buildSchedulingError(sample, cause) {
  return new AppError(`Scheduling the reminder of sample ${sample.id} failed: ${cause.message}`, {
    userMessage: "The sample is saved, but its reminder couldn't be set.",
    cause,
    isUnexpected: true,
  });
}

/**
 * Stable actions on the reminder for a sample's target volume. Each returns at once and handles its
 * own failure, so that a reminder never delays or fails an edit.
 *
 * - `updateReminder(sample)` follows a save. It may prompt for the permission, and shows a failure.
 * - `restoreReminder(sample)` and `cancelReminder(sample)` never prompt, and only report a failure.
 */
export function useReminderActions() {
  const { notifications, getTime, reportError } = useServices();
  const { showError } = useFeedback();

  return useMemo(() => {
    async function scheduleReminder(reminder, readPermission) {
      if ((await readPermission()) === "granted") {
        await notifications.scheduleReminder(reminder);
      }
    }

    function cancelReminder(sample) {
      notifications.cancelReminder(getPumpReminderId(sample)).catch(reportError);
    }

    function updateReminder(sample) {
      const reminder = buildPumpReminder(sample, getTime());
      if (!reminder) {
        cancelReminder(sample);
        return;
      }
      scheduleReminder(reminder, notifications.requestPermission).catch((cause) =>
        showError(buildSchedulingError(sample, cause)),
      );
    }

    function restoreReminder(sample) {
      const reminder = buildPumpReminder(sample, getTime());
      if (reminder) {
        scheduleReminder(reminder, notifications.getPermission).catch(reportError);
      }
    }

    return { updateReminder, restoreReminder, cancelReminder };
  }, [notifications, getTime, reportError, showError]);
}
