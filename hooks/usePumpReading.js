import { calculateVolume } from "../domain/samples/measurements";
import { formatElapsedTime } from "../domain/samples/pumps";
import { useNow } from "./useNow";

const READING_INTERVAL_MS = 1000;

/** Returns the current values of the running pump of `sample`, and re-renders each second. */
export function usePumpReading(sample) {
  const now = useNow(READING_INTERVAL_MS);
  const volumeL = calculateVolume({ ...sample, stopAt: now }) ?? 0;

  return {
    volumeL,
    elapsedTimeText: formatElapsedTime(sample.startAt, now),
    isTargetReached: Boolean(sample.targetVolumeL) && volumeL >= sample.targetVolumeL,
  };
}
