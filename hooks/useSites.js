import { useMemo } from "react";

import { useSession } from "../context/SessionContext";
import { createSite, deleteSite, updateSite } from "../database/sites";
import { sortSites } from "../domain/sites";
import { useCurrentFix } from "./useCurrentFix";
import { useDatabase } from "./useDatabase";
import { useRow, useRows } from "./useRows";

/** Returns every site, nearest first once `fix` is known. */
export function useSites() {
  const { rows, isLoading } = useRows("sites");
  const fix = useCurrentFix();
  const sites = useMemo(() => sortSites(rows, fix), [rows, fix]);
  return { sites, fix, isLoading };
}

export function useSite(siteId) {
  const database = useDatabase();
  const { row: site, isLoading } = useRow("sites", siteId);
  return { site, isOwner: site?.ownerId === database.uid, isLoading };
}

export function useSiteActions() {
  const database = useDatabase();
  const { member } = useSession();
  return {
    createSite: (values) => createSite(database, values, member),
    updateSite: (siteId, values) => updateSite(database, siteId, values),
    deleteSite: (siteId) => deleteSite(database, siteId),
  };
}
