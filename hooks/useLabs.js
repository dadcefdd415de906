import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { useMemo } from "react";

import { useServices } from "../context/ServicesContext";
import { saveLab } from "../database/labs";
import { useDatabase } from "./useDatabase";
import { useRow, useRows } from "./useRows";
import { useSyncNow } from "./useSyncStatus";

/** Returns the `labs` that take orders and the `archivedLabs`, each sorted by name. */
export function useLabs() {
  const { rows, isLoading } = useRows("labs");
  const [archivedLabs, labs] = useMemo(() => {
    const sortedLabs = sortBy(rows, (lab) => lab.name.toLowerCase());
    return partition(sortedLabs, "isArchived");
  }, [rows]);
  return { labs, archivedLabs, isLoading };
}

export function useLab(labId) {
  const { row: lab, isLoading } = useRow("labs", labId);
  return { lab, isLoading };
}

export function useLabActions() {
  const database = useDatabase();
  return { saveLab: (values) => saveLab(database, values) };
}

/** Returns a `callFunction` for payloads whose `labId` may name a lab that is still in the outbox. */
export function useCallAfterLabSync() {
  const { callFunction } = useServices();
  const database = useDatabase();
  const syncNow = useSyncNow();

  return async function callAfterLabSync(functionName, payload) {
    const lab = payload.labId && database.getRow("labs", payload.labId);
    if (lab && !lab.syncedAt) {
      await syncNow();
    }
    return callFunction(functionName, payload);
  };
}
