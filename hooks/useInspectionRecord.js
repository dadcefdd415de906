import { useCallback, useEffect, useState } from "react";

import { useSession } from "../context/SessionContext";
import { loadInspectionRecord } from "../database/inspectionRecord";
import { useDatabase } from "./useDatabase";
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
  const [state, setState] = useState({ record: null, error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadRecord().then(
      (record) => isCurrent && setState({ record, error: null }),
      (error) => isCurrent && setState({ record: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadRecord, lastSyncAt, attemptCount]);

  return { ...state, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
