import {
  calculatePcmDetectionLimit,
  formatPumpRun,
  formatVolume,
  isPumpRunning,
} from "../../domain/samples/measurements";
import { formatElapsedTime } from "../../domain/samples/pumps";
import {
  getPumpPeers,
  isClearanceVolumeLow,
  LOW_VOLUME_MESSAGE,
} from "../../domain/samples/warnings";
import { useNow } from "../../hooks/useNow";
import { useSamples } from "../../hooks/useSamples";
import { formatNumber } from "../../utils/format";
import CalculatedRow from "../ui/CalculatedRow";

function ElapsedTimeRow({ startAt, isSaved }) {
  const now = useNow(1000);
  return (
    <CalculatedRow
      icon="timer-outline"
      label="Pump running"
      inputs={!isSaved && "Not saved yet"}
      value={formatElapsedTime(startAt, now)}
    />
  );
}

function DetectionLimitRow({ sample, inspectionId }) {
  const { samples } = useSamples(inspectionId);
  const isTooLow = isClearanceVolumeLow(sample, getPumpPeers(sample, samples));
  return (
    <CalculatedRow
      tone={isTooLow ? "warning" : "info"}
      label="PCM detection limit"
      inputs={isTooLow && LOW_VOLUME_MESSAGE}
      value={`${formatNumber(calculatePcmDetectionLimit(sample.volumeL), 4)} f/cc`}
    />
  );
}

/** The values calculated from a pump's flow and times, for a `sample` that may be incomplete. */
export default function PumpResults({ sample, inspection, isSaved = true }) {
  if (isPumpRunning(sample)) {
    return <ElapsedTimeRow startAt={sample.startAt} isSaved={isSaved} />;
  }
  if (sample.volumeL === null) {
    return null;
  }
  return (
    <>
      <CalculatedRow
        label="Volume"
        inputs={formatPumpRun(sample)}
        value={formatVolume(sample.volumeL)}
      />
      {inspection.specialty === "asbestos" && (
        <DetectionLimitRow sample={sample} inspectionId={inspection.id} />
      )}
    </>
  );
}
