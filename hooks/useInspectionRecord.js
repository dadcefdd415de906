import { useCallback } from "react";

import { useSession } from "../context/SessionContext";
import { loadInspectionRecord } from "../database/inspectionRecord";
import { useDatabase } from "./useDatabase";
import { useQuery } from "./useQuery";
import { useSyncStatus } from "./useSyncStatus";

/** Returns a function that resolves to the current InspectionRecord. */
export function useInspectionRecordLoader(inspectionId) {
  const database = useDatabase();
  const { organization } = useSession();
  return useCallback(
    () => loadInspectionRecord(database, inspectionId, organization),
    [database, inspectionId, organization],
  );
}

/** `record` and `error` are both null while loading. The record reloads after each sync. */
export function useInspectionRecord(inspectionId) {
  const loadRecord = useInspectionRecordLoader(inspectionId);
  const { lastSyncAt } = useSyncStatus();
  const { value, error, reloadValue } = useQuery(loadRecord, lastSyncAt);
  return { record: error ? null : value, error, reloadRecord: reloadValue };
}
