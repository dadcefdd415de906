import { useMemo } from "react";

import { useSession } from "../context/SessionContext";
import {
  assertInspectionDeletable,
  createInspection,
  deleteInspection,
  reopenInspection,
  updateInspectionSetup,
} from "../database/inspections";
import { filterInspections, sortInspectionsByDate } from "../domain/inspections";
import { isPumpRunning } from "../domain/samples/measurements";
import { searchSites } from "../domain/sites";
import { useDatabase } from "./useDatabase";
import { useReminderActions } from "./useReminderActions";
import { useChildRows, useRow, useRows } from "./useRows";

export function useInspection(inspectionId) {
  const database = useDatabase();
  const { row: inspection, isLoading } = useRow("inspections", inspectionId);
  const { row: site } = useRow("sites", inspection?.siteId ?? null);
  return {
    inspection,
    site,
    siteName: site?.name ?? inspection?.siteName,
    isOwner: inspection?.ownerId === database.uid,
    isLoading,
  };
}

export function useInspectionCounts(inspectionId) {
  return {
    sampleCount: useChildRows("samples", inspectionId).rows.length,
    photoCount: useChildRows("photos", inspectionId).rows.length,
    orderCount: useChildRows("orders", inspectionId).rows.length,
  };
}

/** Returns the inspections that match `{ query, status, specialty, ownerId }`, latest first. */
export function useFilteredInspections(filter) {
  const { rows, isLoading } = useRows("inspections");
  const { rows: sites } = useRows("sites");
  const sortedRows = useMemo(() => sortInspectionsByDate(rows), [rows]);
  const inspections = useMemo(() => {
    const siteIds = new Set(searchSites(sites, filter.query).map((site) => site.id));
    return filterInspections(sortedRows, { ...filter, siteIds });
  }, [sortedRows, sites, filter]);
  return { inspections, totalCount: rows.length, isLoading };
}

export function useSiteInspections(siteId) {
  const { rows, isLoading } = useRows("inspections");
  const inspections = useMemo(
    () => sortInspectionsByDate(rows.filter((inspection) => inspection.siteId === siteId)),
    [rows, siteId],
  );
  return { inspections, isLoading };
}

export function useInspectionActions() {
  const database = useDatabase();
  const { member } = useSession();
  const { cancelReminder } = useReminderActions();

  async function deleteInspectionAndReminders(inspectionId) {
    const samples = await database.loadChildRows("samples", inspectionId);
    await deleteInspection(database, inspectionId);
    samples.filter(isPumpRunning).forEach(cancelReminder);
  }

  return {
    createInspection: (setup) => createInspection(database, setup, member),
    updateInspectionSetup: (inspectionId, setup) =>
      updateInspectionSetup(database, inspectionId, setup),
    reopenInspection: (inspectionId) => reopenInspection(database, inspectionId),
    assertInspectionDeletable,
    deleteInspection: deleteInspectionAndReminders,
  };
}
