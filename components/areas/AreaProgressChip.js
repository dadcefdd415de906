import { formatSamplingProgress } from "../../domain/homogeneousAreas";
import Chip from "../ui/Chip";

/** `progress` is an item of `getSamplingProgress`. */
export default function AreaProgressChip({ progress }) {
  const label = formatSamplingProgress(progress);
  if (progress.area.isAssumed) {
    return <Chip tone="asbestos" icon="flag-outline" label={label} />;
  }
  if (progress.isComplete) {
    return <Chip tone="success" icon="checkmark" label={label} />;
  }
  return <Chip tone="warning" icon="flask-outline" label={label} />;
}
