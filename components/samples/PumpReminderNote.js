import { useServices } from "../../context/ServicesContext";
import { calculateTargetTime, formatVolume } from "../../domain/samples/measurements";
import { useNow } from "../../hooks/useNow";
import { usePermission } from "../../hooks/usePermission";
import { formatTime } from "../../utils/format";
import Banner from "../ui/Banner";

/** A banner with the time at which `sample` reaches `targetVolumeL`, and its reminder status. */
export default function PumpReminderNote({ sample, isSaved }) {
  const { notifications, system } = useServices();
  const permission = usePermission(notifications);
  const now = useNow();
  const targetTime = calculateTargetTime(sample);
  if (targetTime === null || targetTime <= now) {
    return null;
  }

  const targetText = `Reaches ${formatVolume(sample.targetVolumeL)} at ${formatTime(targetTime)}.`;
  if (permission === "denied") {
    return (
      <Banner
        icon="notifications-off-outline"
        message={`${targetText} Turn on notifications to get a reminder.`}
        actionTitle="Open settings"
        onAction={system.openSettings}
      />
    );
  }
  const reminderText = isSaved ? "You'll get a reminder." : "Save to get a reminder.";
  return <Banner tone="info" icon="alarm-outline" message={`${targetText} ${reminderText}`} />;
}
