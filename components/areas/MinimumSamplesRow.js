import { getMinimumSampleCount, isSampledBySize } from "../../domain/homogeneousAreas";
import CalculatedRow from "../ui/CalculatedRow";

function isMinimumKnown(area) {
  if (isSampledBySize(area)) {
    return area.quantity > 0 && area.quantityUnit === "square_feet";
  }
  return area.isAssumed || (area.materialClass !== null && area.isFriable !== null);
}

/** The sample count that `area`, which may be incomplete, requires. */
export default function MinimumSamplesRow({ area }) {
  return (
    <CalculatedRow
      label="Samples needed"
      inputs="AHERA, 40 CFR 763.86"
      value={isMinimumKnown(area) ? String(getMinimumSampleCount(area)) : "—"}
    />
  );
}
