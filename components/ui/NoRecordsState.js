import { useSyncStatus } from "../../hooks/useSyncStatus";
import { formatCount } from "../../utils/format";
import EmptyState from "./EmptyState";

/**
 * An EmptyState for synced records, followed by `children`. Until the first download has finished
 * it shows the download's progress instead, since there may be records after all.
 */
export default function NoRecordsState({ children, ...emptyStateProps }) {
  const { isFirstDownload, isOnline, downloadedRowCount } = useSyncStatus();

  if (!isFirstDownload) {
    return (
      <>
        <EmptyState {...emptyStateProps} />
        {children}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Waiting for a connection"
        message="Your organization's records will download when you're back online."
      />
    );
  }
  const progressText =
    downloadedRowCount > 0
      ? `${formatCount(downloadedRowCount, "record")} so far.`
      : "Starting now.";
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Downloading your records"
      message={`${progressText} Recent work comes first.`}
    />
  );
}
