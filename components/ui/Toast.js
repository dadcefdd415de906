import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HEADER_HEIGHT, RADIUS, SPACING, useTheme } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** Appears below the header, where neither the keyboard nor the main action is. Touches pass through. */
export default function Toast({ tone, message }) {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT + SPACING.sm }]}>
      <View accessible role="alert" style={[styles.toast, { backgroundColor: tones[tone].text }]}>
        <Icon name={tone === "success" ? "checkmark-circle" : "alert-circle"} color="onPrimary" />
        <AppText variant="label" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  },
  message: { flexShrink: 1 },
});
