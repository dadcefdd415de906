import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import Chip from "../ui/Chip";
import { describeSyncStatus } from "./describeSyncStatus";

export default function SyncBadge() {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { needsSignIn } = useSession();
  const {
    label,
    shortLabel = label,
    tone,
    icon,
  } = describeSyncStatus(useSyncStatus(), needsSignIn);
  return (
    <Chip
      label={isNarrowLayout ? shortLabel : label}
      aria-label={label}
      tone={tone}
      icon={icon}
      accessibilityHint="Opens Sync"
      onPress={() => navigation.navigate("SyncDetail")}
    />
  );
}
