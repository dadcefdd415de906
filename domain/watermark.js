import { format } from "date-fns/format";

import { formatCoordinates, formatNumber } from "../utils/format";

// An older fix may be from the previous site.
const MAX_FIX_AGE_MS = 2 * 60_000;

/** Returns `fix` when it is recent enough to describe a photo taken at `time`, otherwise null. */
export function getUsableFix(fix, time) {
  return fix && time - fix.time <= MAX_FIX_AGE_MS ? fix : null;
}

/** "±4 m", or null when the device reported no accuracy. */
export function formatAccuracy({ accuracyMeters }) {
  return accuracyMeters > 0 ? `±${formatNumber(Math.ceil(accuracyMeters))} m` : null;
}

function formatPosition(fix) {
  if (!fix) {
    return "GPS unavailable";
  }
  return [formatCoordinates(fix), formatAccuracy(fix)].filter(Boolean).join(" ");
}

/** Returns the lines to stamp on a photo. `fix` and `sampleCode` may be null. */
export function buildWatermarkLines({ time, fix, inspectionNumber, sampleCode }) {
  const lines = [
    format(time, "yyyy-MM-dd HH:mm:ss 'UTC'xxx"),
    formatPosition(getUsableFix(fix, time)),
    `Inspection ${inspectionNumber}`,
  ];
  return sampleCode ? [...lines, `Sample ${sampleCode}`] : lines;
}
