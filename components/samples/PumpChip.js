import minBy from "lodash/minBy";

import { isPumpRunning } from "../../domain/samples/measurements";
import { formatElapsedTime } from "../../domain/samples/pumps";
import { useNow } from "../../hooks/useNow";
import { useSamples } from "../../hooks/useSamples";
import Chip from "../ui/Chip";

function TimerChip({ title, startAt }) {
  const now = useNow(1000);
  const label = `${title} ${formatElapsedTime(startAt, now)}`;
  return <Chip tone="warning" icon="timer-outline" label={label} isTabular />;
}

/** Shows the time of the inspection's longest-running pump, or nothing when none runs. */
export default function PumpChip({ inspectionId }) {
  const { samples } = useSamples(inspectionId);
  const runningSamples = samples.filter(isPumpRunning);
  if (runningSamples.length === 0) {
    return null;
  }
  const title = runningSamples.length === 1 ? "Pump running" : `${runningSamples.length} pumps ·`;
  return <TimerChip title={title} startAt={minBy(runningSamples, "startAt").startAt} />;
}
