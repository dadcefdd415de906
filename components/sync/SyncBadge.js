import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import Chip from "../ui/Chip";
import { describeSyncStatus } from "./describeSyncStatus";

function getVisibleLabel({ label, shortLabel = label, count }, { isCompact, isNarrowLayout }) {
  if (isCompact && isNarrowLayout) {
    return count > 0 ? String(count) : null;
  }
  return isCompact || isNarrowLayout ? shortLabel : label;
}

/** `isCompact` leaves more of the header to a record's name. The accessible name stays complete. */
export default function SyncBadge({ isCompact = false }) {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { needsSignIn } = useSession();
  const description = describeSyncStatus(useSyncStatus(), needsSignIn);
  return (
    <Chip
      label={getVisibleLabel(description, { isCompact, isNarrowLayout })}
      aria-label={description.label}
      tone={description.tone}
      icon={description.icon}
      accessibilityHint="Opens Sync"
      onPress={() => navigation.navigate("SyncDetail")}
    />
  );
}
