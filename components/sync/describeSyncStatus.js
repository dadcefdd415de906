import { formatCount } from "../../utils/format";

function describeIdleStatus({ conflictCount, isFirstDownload, pullErrorMessage }, needsSignIn) {
  if (conflictCount > 0) {
    const headline = `${formatCount(conflictCount, "record")} to review`;
    return {
      label: `Review ${conflictCount}`,
      count: conflictCount,
      headline,
      tone: "warning",
      icon: "git-compare-outline",
    };
  }
  if (needsSignIn || pullErrorMessage) {
    return { label: "Paused", headline: "Sync is paused", tone: "neutral", icon: "pause-outline" };
  }
  if (isFirstDownload) {
    return {
      label: "Downloading",
      headline: "Downloading records",
      tone: "info",
      icon: "cloud-download-outline",
    };
  }
  return { label: "Synced", headline: "Up to date", tone: "success", icon: "cloud-done-outline" };
}

/** Returns the badge's `label`, the Sync screen's `headline`, and the `tone` and `icon` of both. */
export function describeSyncStatus(status, needsSignIn) {
  const { state, pendingCount, failedCount } = status;
  if (state === "failed") {
    const headline = `${formatCount(failedCount, "change")} not sent`;
    return {
      label: `Failed ${failedCount}`,
      count: failedCount,
      headline,
      tone: "danger",
      icon: "warning-outline",
    };
  }
  if (state === "offline") {
    const label = pendingCount > 0 ? `Offline · pending ${pendingCount}` : "Offline";
    const shortLabel = pendingCount > 0 ? `Offline · ${pendingCount}` : label;
    return {
      label,
      shortLabel,
      count: pendingCount,
      headline: "You're offline",
      tone: "neutral",
      icon: "cloud-offline-outline",
    };
  }
  if (state === "pending") {
    const headline = `${formatCount(pendingCount, "change")} to send`;
    return {
      label: `Pending ${pendingCount}`,
      count: pendingCount,
      headline,
      tone: "warning",
      icon: "cloud-upload-outline",
    };
  }
  return describeIdleStatus(status, needsSignIn);
}
