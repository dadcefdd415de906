import { sortBySampleCode } from "../../domain/samples/codes";
import { isPumpRunning } from "../../domain/samples/measurements";
import { useInspection } from "../../hooks/useInspections";
import { usePumpInspectionIds } from "../../hooks/usePumpInspectionIds";
import { usePumpReminders } from "../../hooks/usePumpReminders";
import { useSamples } from "../../hooks/useSamples";
import PumpRow from "./PumpRow";

function InspectionPumpRow({ sample }) {
  const { inspection, siteName } = useInspection(sample.inspectionId);
  return inspection && <PumpRow sample={sample} siteName={siteName} />;
}

function InspectionPumps({ inspectionId }) {
  usePumpReminders(inspectionId);
  const { samples } = useSamples(inspectionId);
  const runningSamples = sortBySampleCode(samples.filter(isPumpRunning));
  return runningSamples.map((sample) => <InspectionPumpRow key={sample.id} sample={sample} />);
}

/** A row for each pump that the user has running, in any inspection. The parent spaces them. */
export default function RunningPumps() {
  const inspectionIds = usePumpInspectionIds();
  return inspectionIds.map((id) => <InspectionPumps key={id} inspectionId={id} />);
}
