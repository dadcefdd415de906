import { joinParts } from "../../utils/format";
import { calculateTargetTime, formatVolume } from "./measurements";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function padTimePart(value) {
  return String(value).padStart(2, "0");
}

/** Returns the time from `startAt` to `now` as "03:12", or "2:03:12" from one hour. */
export function formatElapsedTime(startAt, now) {
  const totalSeconds = Math.max(Math.floor((now - Date.parse(startAt)) / 1000), 0);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const text = `${padTimePart(minutes)}:${padTimePart(totalSeconds % SECONDS_PER_MINUTE)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}

export function getPumpReminderId(sample) {
  return `pump-${sample.id}`;
}

/** Returns the local notification for the target volume, or null when none is due after `now`. */
export function buildPumpReminder(sample, now) {
  const targetTime = calculateTargetTime(sample);
  if (targetTime === null || targetTime <= now) {
    return null;
  }
  return {
    id: getPumpReminderId(sample),
    at: new Date(targetTime).toISOString(),
    title: "Time to stop the pump",
    body: `${joinParts([sample.locationDesc, sample.sampleCode])} has reached ${formatVolume(sample.targetVolumeL)}.`,
    data: { inspectionId: sample.inspectionId },
  };
}
