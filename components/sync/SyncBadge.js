import { useNavigation } from "@react-navigation/native";

import { useSyncStatus } from "../../hooks/useSyncStatus";
import Chip from "../ui/Chip";

function describeBadge({ state, pendingCount, failedCount, conflictCount, isFirstDownload }) {
  if (state === "failed") {
    return { label: `Failed ${failedCount}`, tone: "danger", icon: "warning-outline" };
  }
  if (state === "offline") {
    const label = pendingCount > 0 ? `Offline · pending ${pendingCount}` : "Offline";
    return { label, tone: "neutral", icon: "cloud-offline-outline" };
  }
  if (state === "pending") {
    return { label: `Pending ${pendingCount}`, tone: "warning", icon: "cloud-upload-outline" };
  }
  if (conflictCount > 0) {
    return { label: `Review ${conflictCount}`, tone: "warning", icon: "git-compare-outline" };
  }
  if (isFirstDownload) {
    return { label: "Downloading", tone: "info", icon: "cloud-download-outline" };
  }
  return { label: "Synced", tone: "success", icon: "cloud-done-outline" };
}

export default function SyncBadge() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  return (
    <Chip
      {...describeBadge(status)}
      accessibilityHint="Opens Sync"
      onPress={() => navigation.navigate("SyncDetail")}
    />
  );
}
