import { LEAD_PAINT_MILLIGRAMS_PER_CM2 } from "../results/referenceLimits";

/** Returns whether an evaluated `row` is an XRF reading at or above the lead-based paint level. */
export function isPositiveXrfReading(row) {
  return row.states.get("leadLoading")?.value >= LEAD_PAINT_MILLIGRAMS_PER_CM2;
}
