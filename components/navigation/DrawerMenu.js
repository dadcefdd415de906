import { useDrawerStatus } from "@react-navigation/drawer";
import { StatusBar } from "expo-status-bar";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSession } from "../../context/SessionContext";
import { ROLE_LABELS } from "../../domain/accounts";
import { useUnreadCount } from "../../hooks/useNotifications";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { createThemedStyles, SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import BrandMark from "../ui/BrandMark";
import DrawerMenuItem from "./DrawerMenuItem";

function NotificationsMenuItem(itemProps) {
  const counter = { count: useUnreadCount(), tone: "info", description: "unread" };
  return <DrawerMenuItem {...itemProps} counter={counter} />;
}

function SyncMenuItem(itemProps) {
  const { pendingCount, failedCount } = useSyncStatus();
  const counter = {
    count: pendingCount + failedCount,
    tone: failedCount > 0 ? "danger" : "warning",
    description: "not sent",
  };
  return <DrawerMenuItem {...itemProps} counter={counter} />;
}

// The menu stays mounted while it is closed. These items read their own counts, so that a saved
// edit re-renders one item instead of the whole menu.
const ITEM_COMPONENTS_BY_ROUTE_NAME = { Notifications: NotificationsMenuItem, Sync: SyncMenuItem };

export default function DrawerMenu({ routes, activeRouteName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const { member, organization } = useSession();

  return (
    <View testID="drawer-menu" aria-hidden={!isOpen} style={styles.menu}>
      {isOpen && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}>
        <BrandMark />
        <AppText variant="heading" color="onBrand" numberOfLines={2} style={styles.organization}>
          {organization.name}
        </AppText>
        <AppText variant="detail" color="onBrandMuted" numberOfLines={2}>
          {joinParts([member.displayName, ROLE_LABELS[member.role]])}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={[styles.items, { paddingBottom: insets.bottom }]}>
        {routes.map(({ name, title = name, icon }) => {
          const MenuItem = ITEM_COMPONENTS_BY_ROUTE_NAME[name] ?? DrawerMenuItem;
          return (
            <MenuItem
              key={name}
              title={title}
              icon={icon}
              isActive={name === activeRouteName}
              onPress={() => onSelect(name)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1 },
  header: { paddingHorizontal: 20, paddingBottom: 20, backgroundColor: colors.brand },
  organization: { marginTop: SPACING.md },
  items: { padding: SPACING.md },
}));
