import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import Chip from "../ui/Chip";
import { describeSyncStatus } from "./describeSyncStatus";

export default function SyncBadge() {
  const navigation = useNavigation();
  const { needsSignIn } = useSession();
  const { label, tone, icon } = describeSyncStatus(useSyncStatus(), needsSignIn);
  return (
    <Chip
      label={label}
      tone={tone}
      icon={icon}
      accessibilityHint="Opens Sync"
      onPress={() => navigation.navigate("SyncDetail")}
    />
  );
}
