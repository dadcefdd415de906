import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import Chip from "../ui/Chip";

const RUSH_APPEARANCE = { tone: "danger", icon: "flash" };
const APPEARANCES = {
  "same-day": RUSH_APPEARANCE,
  "24h": RUSH_APPEARANCE,
  "3-day": { tone: "warning" },
  standard: { tone: "neutral" },
};

export default function TurnaroundChip({ turnaround }) {
  return <Chip label={TURNAROUND_LABELS[turnaround]} {...APPEARANCES[turnaround]} />;
}
