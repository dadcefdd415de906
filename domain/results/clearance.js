import { calculatePcmDetectionLimit } from "../samples/measurements";
import { PCM_CLEARANCE_FIBERS_PER_CC } from "./referenceLimits";

/** A duplicate is a clearance sample when `peerSamples`, which share its analysis, include one. */
export function isClearanceSample({ purpose }, peerSamples) {
  if (purpose === "duplicate") {
    return peerSamples.some((peer) => peer.purpose === "clearance");
  }
  return purpose === "clearance";
}

/** Returns whether the PCM detection limit for `volumeL` lies above the clearance limit. */
export function isPcmVolumeLow(volumeL) {
  return volumeL > 0 && calculatePcmDetectionLimit(volumeL) > PCM_CLEARANCE_FIBERS_PER_CC;
}
