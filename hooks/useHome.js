import maxBy from "lodash/maxBy";
import uniqBy from "lodash/uniqBy";
import { useMemo } from "react";

import { useSession } from "../context/SessionContext";
import { getFormProgress } from "../domain/forms/progress";
import { sortInspectionsByDate } from "../domain/inspections";
import { isAwaitingResults } from "../domain/orders/status";
import { useDatabase } from "./useDatabase";
import { useLabs } from "./useLabs";
import { useMyLicenses } from "./useLicenses";
import { useRecentRows } from "./useRows";
import { useTemplate } from "./useTemplates";

const MAX_HOME_ROWS = 4;

/** Returns the user's own rows first, so that MAX_HOME_ROWS truncates other members' rows. */
function selectHomeRows(rows, isOwn) {
  const otherRows = rows.filter((row) => !isOwn(row));
  return [...rows.filter(isOwn), ...otherRows].slice(0, MAX_HOME_ROWS);
}

export function useHome() {
  const { uid } = useDatabase();
  const inspections = useRecentRows("inspections");
  const orders = useRecentRows("orders");
  const notifications = useRecentRows("notifications");

  function isOwn(row) {
    return row.inspectorId === uid;
  }

  const ownDrafts = inspections.rows.filter((row) => isOwn(row) && row.status === "draft");
  const currentDraft = maxBy(ownDrafts, "updatedAt") ?? null;
  const otherInspections = inspections.rows.filter((row) => row !== currentDraft);
  const unreadResults = notifications.rows.filter(
    (row) => row.status === "results_posted" && !row.readAt,
  );

  return {
    currentDraft,
    resultNotifications: uniqBy(unreadResults, "orderId").slice(0, MAX_HOME_ROWS),
    awaitingOrders: selectHomeRows(orders.rows.filter(isAwaitingResults), isOwn),
    recentInspections: sortInspectionsByDate(selectHomeRows(otherInspections, isOwn)),
    isEmpty: inspections.rows.length === 0,
    isLoading: inspections.isLoading || orders.isLoading,
  };
}

/** Returns `{ answeredCount, requiredCount }`, or null while the template is not on the device. */
export function useFormProgress({ specialty, templateVersion, answers }) {
  const { template } = useTemplate(specialty, templateVersion);
  return useMemo(() => template && getFormProgress(template, answers), [template, answers]);
}

/** Returns which steps of the setup checklist are complete. */
export function useSetupProgress() {
  const { organization } = useSession();
  const { labs } = useLabs();
  const { licenses } = useMyLicenses();
  const { rows: sites } = useRecentRows("sites");
  const { rows: members } = useRecentRows("members");

  return {
    hasLab: labs.length > 0,
    hasSite: sites.length > 0,
    hasLicense: licenses.length > 0,
    hasOtherMembers: members.length > 1,
    hasContactDetails: Boolean(organization.address || organization.contactPhone),
  };
}
