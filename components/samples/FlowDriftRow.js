import { calculateFlowDrift, MAX_FLOW_DRIFT_PERCENT } from "../../domain/samples/measurements";
import { hasExcessiveDrift } from "../../domain/samples/warnings";
import { formatNumber } from "../../utils/format";
import CalculatedRow from "../ui/CalculatedRow";

export default function FlowDriftRow({ sample }) {
  const driftPercent = calculateFlowDrift(sample);
  if (driftPercent === null) {
    return null;
  }
  const isExcessive = hasExcessiveDrift(sample);
  return (
    <CalculatedRow
      tone={isExcessive ? "warning" : "info"}
      label="Flow drift"
      inputs={
        isExcessive
          ? `Over ${MAX_FLOW_DRIFT_PERCENT}%. Check the pump and consider sampling again.`
          : `Within ${MAX_FLOW_DRIFT_PERCENT}%`
      }
      value={`${formatNumber(driftPercent)}%`}
    />
  );
}
