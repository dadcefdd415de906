import { subDays } from "date-fns/subDays";
import union from "lodash/union";

import { PUMP_INDEX_KEY } from "../database/samples";
import { getCalendarDate } from "../utils/format";
import { useDatabase } from "./useDatabase";
import { useDraft } from "./useDraft";
import { useNow } from "./useNow";
import { useRecentRows } from "./useRows";

/**
 * Returns the IDs of the inspections in which the user can have a running pump: all in which this
 * device started one, and the user's own of today and yesterday, which covers another device.
 */
export function usePumpInspectionIds() {
  const { uid } = useDatabase();
  const { draft: indexedIds } = useDraft(PUMP_INDEX_KEY);
  const { rows: inspections } = useRecentRows("inspections");
  const now = useNow();

  const currentDates = [getCalendarDate(now), getCalendarDate(subDays(now, 1))];
  const currentIds = inspections
    .filter((inspection) => inspection.ownerId === uid && currentDates.includes(inspection.date))
    .map((inspection) => inspection.id);
  return union(indexedIds, currentIds);
}
