import { useState } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { formatCount } from "../../utils/format";

/** Speaks connection changes and failures. The pending count changes too often to announce. */
export default function SyncAnnouncer() {
  const { isOnline, failedCount } = useSyncStatus();
  const [hasBeenOffline, setHasBeenOffline] = useState(false);
  if (!isOnline && !hasBeenOffline) {
    setHasBeenOffline(true);
  }
  const connectionMessage = isOnline ? "Back online" : "You're offline";

  useAnnouncement(hasBeenOffline && connectionMessage);
  useAnnouncement(failedCount > 0 && `${formatCount(failedCount, "change")} not sent`);
  return null;
}
