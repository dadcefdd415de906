import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useUnreadCount } from "../../hooks/useNotifications";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

export default function NotificationsButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="caption"
            weight="bold"
            color="onPrimary"
            isCentered
            allowFontScaling={false}
          >
            {unreadCount > 9 ? "9+" : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: 6,
    left: 25,
    minWidth: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
}));
